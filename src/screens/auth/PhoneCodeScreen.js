import CodeEntryScreen from '../../components/auth/CodeEntryScreen';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import { useRequestPhoneCodeMutation, useVerifyPhoneCodeMutation } from '../../hooks/useAuth';

const PhoneCodeScreen = ({ route }) => {
  const { phone } = route.params;
  const requestMutation = useRequestPhoneCodeMutation();
  const verifyMutation = useVerifyPhoneCodeMutation(phone);

  return (
    <CodeEntryScreen
      illustration="textMessage"
      title="Check your texts"
      recipient={phone}
      mutation={verifyMutation}
    >
      <ResendCodeButton mutation={requestMutation} variables={{ phone }} />
    </CodeEntryScreen>
  );
};

export default PhoneCodeScreen;
