import { createStackNavigator } from '@react-navigation/stack';

import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import PhoneCodeScreen from '../screens/auth/PhoneCodeScreen';
import PhoneNumberScreen from '../screens/auth/PhoneNumberScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const AuthNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
    <Stack.Screen name="PhoneCode" component={PhoneCodeScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Navigator>
);

export default AuthNavigator;
