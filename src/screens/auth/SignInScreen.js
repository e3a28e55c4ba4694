import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import { EmailField, PasswordField } from '../../components/auth/accountFields';
import BrandHeading from '../../components/auth/BrandHeading';
import PendingInviteCard from '../../components/auth/PendingInviteCard';
import PhoneCodeButton from '../../components/auth/PhoneCodeButton';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import Touchable from '../../components/Touchable';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useAuthMethods, useSignInMutation } from '../../hooks/useAuth';
import { useMutationForm } from '../../hooks/useMutationForm';
import { credentialsSchema } from '../../schemas/accountSchemas';
import { useHasPendingInvite } from '../../stores/pendingDestinationStore';
import { useSessionStore } from '../../stores/sessionStore';

/** From the password field's caret to the bottom of the Sign in button. */
const SUBMIT_BUTTON_CLEARANCE = 140;

const SignInScreen = ({ navigation }) => {
  const insets = useSafeAreaInsets();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const hasPendingInvite = useHasPendingInvite();
  const methods = useAuthMethods();
  const signInMutation = useSignInMutation();
  const { control, getValues, submitForm, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    mutation: signInMutation,
  });

  const handleSignUp = () => navigation.navigate('SignUp', { email: getValues('email') });
  const handleForgotPassword = () =>
    navigation.navigate('ForgotPassword', { email: getValues('email') });

  return (
    <Screen
      background="gradient"
      showHeader={false}
      caretClearance={SUBMIT_BUTTON_CLEARANCE}
      contentStyle={[styles.content, { paddingTop: insets.top + SPACING.sm }]}
    >
      <BrandHeading hasNotice={isSessionExpired || hasPendingInvite} />
      <OfflineBanner message={OFFLINE_MESSAGES.onlineOnly} style={styles.offlineBanner} />
      {isSessionExpired && (
        <Notice message="You’ve been signed out. Your drafts and unsent memories are safe." />
      )}
      {hasPendingInvite && <PendingInviteCard onSignUp={handleSignUp} />}
      <EmailField control={control} pill hideLabel {...getNextFieldProps('password')} />
      <PasswordField control={control} pill hideLabel {...lastFieldProps} />
      {methods.password_reset && (
        <Button
          compact
          variant="plainText"
          label="Forgot password?"
          onPress={handleForgotPassword}
          style={styles.forgotPassword}
        />
      )}
      <SubmitButton
        variant={hasPendingInvite ? 'outlined' : 'primary'}
        label="Sign in"
        mutation={signInMutation}
        onPress={submitForm}
      />
      <PhoneCodeButton />
      {!hasPendingInvite && (
        <Touchable onPress={handleSignUp} style={styles.signUp}>
          <AppText variant="bodyMedium" align="center">
            New here?{' '}
            <AppText variant="bodyStrong" style={styles.underlined}>
              Create an account
            </AppText>
          </AppText>
        </Touchable>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  offlineBanner: { marginHorizontal: 0, marginVertical: 0 },
  forgotPassword: { alignSelf: 'flex-end', marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  signUp: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

export default SignInScreen;
