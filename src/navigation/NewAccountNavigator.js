import { createStackNavigator } from '@react-navigation/stack';

import DisplayNameScreen from '../screens/auth/DisplayNameScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** Has no other route, so that a pending invite waits until the new account has a name. */
const NewAccountNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
  </Stack.Navigator>
);

export default NewAccountNavigator;
