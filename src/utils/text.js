/** Returns the first code point of `name` in upper case, so that a surrogate pair stays whole. */
export const getInitial = (name) => ([...name.trim()][0] ?? '').toUpperCase();
