import * as SplashScreen from 'expo-splash-screen';

// This call has no effect once the first view has rendered, so it is made on import.
SplashScreen.preventAutoHideAsync();

export const splashScreen = {
  hide: () => SplashScreen.hide(),
};
