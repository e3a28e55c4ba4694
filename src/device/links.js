import * as Linking from 'expo-linking';

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Resolves to the URL that started the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener` with each URL that opens the running app. Returns the unsubscribe function. */
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
