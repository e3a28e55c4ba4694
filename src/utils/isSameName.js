// iOS types a curly apostrophe where Android types a straight one.
const normalizeName = (name) =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();

/** Compares a typed name with a stored one, ignoring case, spacing and Unicode form. */
export const isSameName = (typedName, storedName) =>
  normalizeName(typedName) === normalizeName(storedName);
