import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { useDeepLinks } from '../hooks/useDeepLinks';
import { useSessionStore } from '../stores/sessionStore';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';
import { navigationRef } from './navigationRef';

const buildNavigationTheme = ({ dark, colors }) => {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
};

const AppNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');

  useDeepLinks();

  // The key removes a sheet of the previous session at once, before it can render without a user.
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <BottomSheetModalProvider key={isSignedIn}>
        {isSignedIn ? <MainNavigator /> : <AuthNavigator />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};

export default AppNavigator;
