/** The offline banner's text, by what a screen is for. */
export const OFFLINE_MESSAGES = {
  editing: 'You’re offline. Changes need a connection.',
  viewing: 'You’re offline. Anything new will load later.',
  local: 'You’re offline.',
  searching: 'You’re offline. Searching needs a connection.',
  onlineOnly: 'You’re offline. Connect to carry on.',
};
