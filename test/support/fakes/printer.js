export const createFakePrinter = () => ({});
