import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const NARROW_WINDOW_WIDTH = 360;

/** Whether a header has to use smaller text to fit beside its buttons. */
export const useIsNarrowWindow = () => {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH || isLargeText;
};
