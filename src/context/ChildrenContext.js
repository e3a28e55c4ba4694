import { createContext } from 'react';

/** The cached list of children, or undefined until it has loaded. `ChildrenProvider` sets it. */
export const ChildrenContext = createContext(undefined);
