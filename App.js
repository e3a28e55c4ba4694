import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './src/api/queryClient';
import AppStartup from './src/components/app/AppStartup';
import ChildrenProvider from './src/components/app/ChildrenProvider';
import ToastHost from './src/components/ToastHost';
import { darkTheme, lightTheme } from './src/constants/theme';
import { DeviceContext } from './src/context/DeviceContext';
import AppNavigator from './src/navigation/AppNavigator';

export const AppProviders = ({ deviceAdapters, children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <DeviceContext value={deviceAdapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={theme}>
                <StatusBar style="auto" />
                <ChildrenProvider>{children}</ChildrenProvider>
                <ToastHost />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
};

const App = ({ deviceAdapters }) => (
  <AppProviders deviceAdapters={deviceAdapters}>
    <AppStartup>
      <AppNavigator />
    </AppStartup>
  </AppProviders>
);

export default App;
