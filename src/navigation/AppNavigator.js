import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import AccessibilityLayer from '../components/AccessibilityLayer';
import { useDeepLinks } from '../hooks/useDeepLinks';
import { useSessionStore } from '../stores/sessionStore';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';
import { navigationRef } from './navigationRef';
import NewAccountNavigator from './NewAccountNavigator';

const buildNavigationTheme = ({ dark, colors }) => {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
};

const NAVIGATORS = {
  signedOut: AuthNavigator,
  unnamed: NewAccountNavigator,
  signedIn: MainNavigator,
};

const getAccountStage = ({ status, user }) => (user?.needs_display_name ? 'unnamed' : status);

const AppNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const accountStage = useSessionStore(getAccountStage);
  const Navigator = NAVIGATORS[accountStage];

  useDeepLinks();

  // The key removes a sheet of the previous session at once, before it can render without a user.
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <BottomSheetModalProvider key={accountStage}>
        <AccessibilityLayer>
          <Navigator />
        </AccessibilityLayer>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};

export default AppNavigator;
