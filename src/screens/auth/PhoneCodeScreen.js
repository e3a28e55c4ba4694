import AccountFormScreen from '../../components/auth/AccountFormScreen';
import CodeField from '../../components/auth/CodeField';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import { useRequestPhoneCodeMutation, useVerifyPhoneCodeMutation } from '../../hooks/useAuth';
import { useMutationForm } from '../../hooks/useMutationForm';
import { codeSchema } from '../../schemas/accountSchemas';

const PhoneCodeScreen = ({ route }) => {
  const { phone } = route.params;
  const requestMutation = useRequestPhoneCodeMutation();
  const verifyMutation = useVerifyPhoneCodeMutation(phone);
  const { control, submitForm } = useMutationForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    mutation: verifyMutation,
    fieldsByErrorCode: { code_invalid: 'code' },
  });

  return (
    <AccountFormScreen
      illustration="textMessage"
      title="Check your texts"
      message={`We’ve sent a code to ${phone}. It works for 10 minutes.`}
      submitLabel="Continue"
      mutation={verifyMutation}
      onSubmit={submitForm}
    >
      <CodeField control={control} onComplete={submitForm} />
      <ResendCodeButton mutation={requestMutation} variables={{ phone }} />
    </AccountFormScreen>
  );
};

export default PhoneCodeScreen;
