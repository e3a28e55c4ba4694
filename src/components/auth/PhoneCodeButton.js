import { useNavigation } from '@react-navigation/native';

import { useAuthMethods } from '../../hooks/useAuth';
import Button from '../Button';

/** Starts a sign-in or sign-up by text message. Renders nothing unless the server offers that. */
const PhoneCodeButton = (buttonProps) => {
  const navigation = useNavigation();
  const methods = useAuthMethods();

  if (!methods.phone_code) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="cellphone-message"
      label="Use a phone code"
      onPress={() => navigation.navigate('PhoneNumber')}
      {...buttonProps}
    />
  );
};

export default PhoneCodeButton;
