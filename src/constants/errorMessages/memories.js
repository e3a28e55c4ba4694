export const MEMORY_ERROR_MESSAGES = {
  album_unavailable: 'That album has been deleted. Please choose another.',
};
