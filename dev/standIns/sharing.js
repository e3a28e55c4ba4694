/** Text is logged and kept in `window.sharedMessages`. A file is downloaded. */
export const sharing = {
  shareText: async ({ message }) => {
    window.sharedMessages = [...(window.sharedMessages ?? []), message];
    console.info(`Share sheet: ${message}`);
  },
  shareFile: async (uri, { title }) => {
    Object.assign(document.createElement('a'), { href: uri, download: title }).click();
  },
};
