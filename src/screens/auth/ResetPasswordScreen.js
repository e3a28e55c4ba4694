import { NewPasswordField } from '../../components/auth/accountFields';
import AccountFormScreen from '../../components/auth/AccountFormScreen';
import CodeField from '../../components/auth/CodeField';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '../../hooks/useAuth';
import { useMutationForm } from '../../hooks/useMutationForm';
import { passwordResetSchema } from '../../schemas/accountSchemas';

const ResetPasswordScreen = ({ route }) => {
  const { email } = route.params;
  const requestMutation = useRequestPasswordResetMutation();
  const resetMutation = useResetPasswordMutation(email);
  const { control, setFocus, submitForm, lastFieldProps } = useMutationForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', new_password: '' },
    mutation: resetMutation,
    fieldsByErrorCode: { code_invalid: 'code' },
  });

  return (
    <AccountFormScreen
      illustration="invite"
      title="Check your email"
      message={`If ${email} is a confirmed address on Dandle, a code is on its way.`}
      submitLabel="Save and sign in"
      mutation={resetMutation}
      onSubmit={submitForm}
    >
      <CodeField control={control} onComplete={() => setFocus('new_password')} />
      <NewPasswordField control={control} {...lastFieldProps} />
      <ResendCodeButton mutation={requestMutation} variables={{ email }} />
    </AccountFormScreen>
  );
};

export default ResetPasswordScreen;
