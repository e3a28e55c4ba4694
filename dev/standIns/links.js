// The path of the preview's address stands in for a link: /invite/CODE is dandle://invite/CODE.
const initialPath = window.location.pathname.slice(1);

export const links = {
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
  getInitialUrl: async () => (initialPath ? `dandle://${initialPath}` : null),
  subscribe: () => () => {},
};
