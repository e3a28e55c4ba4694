/** Returns the first code point of `name` in upper case, so that a surrogate pair stays whole. */
export const getInitial = (name) => ([...name.trim()][0] ?? '').toUpperCase();

/** Keeps the words of both texts, without repeating one that the other only continues. */
export const mergeTexts = (savedText, draftText) => {
  if (draftText.startsWith(savedText)) {
    return draftText;
  }
  return savedText.startsWith(draftText) ? savedText : `${savedText}\n\n${draftText}`;
};
