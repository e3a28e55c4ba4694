import AccountFormScreen from '../../components/auth/AccountFormScreen';
import CodeEntryScreen from '../../components/auth/CodeEntryScreen';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import Button from '../../components/Button';
import { useConfirmEmailMutation, useRequestEmailCodeMutation } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useUser';
import { showToast } from '../../stores/toastStore';

const EmailConfirmation = ({ email, navigation }) => {
  const requestMutation = useRequestEmailCodeMutation();
  const resendMutation = useRequestEmailCodeMutation();
  const confirmMutation = useConfirmEmailMutation();

  const handleConfirmed = () => {
    showToast('Your email is confirmed.');
    navigation.goBack();
  };

  const changeEmailButton = (
    <Button
      compact
      variant="plainText"
      icon="pencil-outline"
      label="Wrong address? Change it"
      onPress={() => navigation.navigate('ChangeEmail')}
    />
  );

  if (!requestMutation.isSuccess) {
    return (
      <AccountFormScreen
        illustration="invite"
        title="Confirm your email"
        message={`We’ll send a code to ${email}. Once it’s confirmed, you can use it to reset your password.`}
        submitLabel="Email me a code"
        mutation={requestMutation}
        onSubmit={() => requestMutation.mutate()}
      >
        {changeEmailButton}
      </AccountFormScreen>
    );
  }

  return (
    <CodeEntryScreen
      illustration="invite"
      title="Check your email"
      recipient={email}
      mutation={confirmMutation}
      onSuccess={handleConfirmed}
    >
      <ResendCodeButton mutation={resendMutation} />
      {changeEmailButton}
    </CodeEntryScreen>
  );
};

const ConfirmEmailScreen = ({ navigation }) => {
  const { email } = useCurrentUser();

  // A code belongs to one address, so a corrected address starts again.
  return <EmailConfirmation key={email} email={email} navigation={navigation} />;
};

export default ConfirmEmailScreen;
