import { useCallback, useState } from 'react';

/** Holds the visibility of a sheet or a picker. */
export const useDisclosure = () => {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return { visible, open, close };
};
