import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '../context/DeviceContext';

const createInMemoryIdStorage = () => {
  let storedId = null;
  return {
    getId: () => storedId,
    setId: (id) => {
      storedId = id;
    },
  };
};

/**
 * A mutation that creates one row. A failed request may still have been stored, so every attempt
 * sends the same id until one succeeds, and the server keeps the values of the last.
 *
 * @param {object} options
 * @param {(id: string, variables: unknown) => Promise<object>} options.createRow
 * @param {{ getId: Function, setId: Function }} [options.idStorage] For a form that outlasts its
 * component. By default the id is forgotten at unmount.
 */
export const useCreateMutation = ({ createRow, idStorage, onSuccess }) => {
  const { crypto } = useDevice();
  const [defaultIdStorage] = useState(createInMemoryIdStorage);
  const { getId, setId } = idStorage ?? defaultIdStorage;

  return useMutation({
    mutationFn: async (variables) => {
      const id = getId() ?? crypto.createUuid();
      await setId(id);
      const row = await createRow(id, variables);
      setId(null);
      return row;
    },
    onSuccess,
  });
};
