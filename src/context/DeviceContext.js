import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** @returns {typeof import('../device').phoneAdapters} The adapters that the entry point passed in. */
export const useDevice = () => useContext(DeviceContext);
