import { createContext } from 'react';

/** `{ scrollToEnd }` inside a `Sheet`, and null elsewhere. */
export const SheetContext = createContext(null);
