export const linking = { prefixes: ['dandle://'] };
