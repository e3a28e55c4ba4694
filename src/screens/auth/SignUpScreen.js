import { StyleSheet } from 'react-native';

import {
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '../../components/auth/accountFields';
import AccountFormScreen from '../../components/auth/AccountFormScreen';
import PhoneCodeButton from '../../components/auth/PhoneCodeButton';
import { useSignUpMutation } from '../../hooks/useAuth';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMutationForm } from '../../hooks/useMutationForm';
import { signUpSchema } from '../../schemas/accountSchemas';
import { useHasPendingInvite } from '../../stores/pendingDestinationStore';

const SignUpScreen = ({ route }) => {
  const isShortWindow = useIsShortWindow();
  const message = useHasPendingInvite()
    ? 'Your invite will open as soon as you’re in.'
    : 'Only the people you invite will see your family’s memories.';
  const signUpMutation = useSignUpMutation();
  const { control, submitForm, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: signUpSchema,
    defaultValues: { display_name: '', email: route.params.email, password: '' },
    mutation: signUpMutation,
    fieldsByErrorCode: { email_taken: 'email' },
  });

  return (
    <AccountFormScreen
      illustration="family"
      title="Create your account"
      message={isShortWindow ? null : message}
      submitLabel="Create account"
      mutation={signUpMutation}
      onSubmit={submitForm}
      headerRight={<PhoneCodeButton compact style={styles.phoneCodeButton} />}
    >
      <DisplayNameField control={control} {...getNextFieldProps('email')} />
      <EmailField control={control} {...getNextFieldProps('password')} />
      <NewPasswordField control={control} name="password" label="Password" {...lastFieldProps} />
    </AccountFormScreen>
  );
};

const styles = StyleSheet.create({
  phoneCodeButton: { flexShrink: 1 },
});

export default SignUpScreen;
