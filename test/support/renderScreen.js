import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync, renderHookAsync, waitFor } from '@testing-library/react-native';

import { AppProviders } from '../../App';
import { setAccessToken } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { childKeys } from '../../src/hooks/useChildren';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useSessionStore } from '../../src/stores/sessionStore';
import { apiMock } from './apiMock';
import { buildChild, buildUser } from './builders/accounts';
import { createFakeDevice } from './fakes';

// Only the providers of App.js are used here. Its navigator would load every screen.
jest.mock('../../src/navigation/AppNavigator', () => () => null);

const Stack = createStackNavigator();
const PreviousScreen = () => null;

/** Sets the session of `user` (null for none) and the cached list of `children`. */
const arrangeSession = ({ user = buildUser(), children = [buildChild()] } = {}) => {
  if (!user) {
    useSessionStore.setState({ status: 'signedOut' });
    return;
  }
  setAccessToken('test-token');
  useSessionStore.setState({ status: 'signedIn', accessToken: 'test-token', user });
  queryClient.setQueryData(childKeys.list, children);
  apiMock.onGet('/children').reply(200, { items: children });
};

/**
 * Renders one screen in a real stack, above a route named 'Previous', with the app's providers.
 *
 * `onNavigate(name, params)` records each navigation to another screen. After going back,
 * `getCurrentRouteName()` returns 'Previous'.
 */
export const renderScreen = async (
  ScreenComponent,
  { params, device = createFakeDevice(), ...session } = {},
) => {
  arrangeSession(session);
  const onNavigate = jest.fn();
  await renderAsync(
    <AppProviders deviceAdapters={device}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Current" component={ScreenComponent} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { device, onNavigate };
};

export const getCurrentRouteName = () => navigationRef.getCurrentRoute().name;

export const waitUntilClosed = () => waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));

export const renderAppHook = async (useHook, { device = createFakeDevice(), ...session } = {}) => {
  arrangeSession(session);
  const wrapper = ({ children }) => <AppProviders deviceAdapters={device}>{children}</AppProviders>;
  return { device, ...(await renderHookAsync(useHook, { wrapper })) };
};
