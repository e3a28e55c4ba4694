import { EmailField } from '../../components/auth/accountFields';
import AccountFormScreen from '../../components/auth/AccountFormScreen';
import { useRequestPasswordResetMutation } from '../../hooks/useAuth';
import { useMutationForm } from '../../hooks/useMutationForm';
import { emailSchema } from '../../schemas/accountSchemas';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const requestMutation = useRequestPasswordResetMutation();
  const { control, submitForm, lastFieldProps } = useMutationForm({
    schema: emailSchema,
    defaultValues: { email: route.params.email },
    mutation: requestMutation,
    onSuccess: (_response, { email }) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <AccountFormScreen
      illustration="permission"
      title="Forgot your password?"
      message="It happens, especially on little sleep. We’ll email you a code to set a new one."
      submitLabel="Email me a code"
      mutation={requestMutation}
      onSubmit={submitForm}
    >
      <EmailField control={control} {...lastFieldProps} />
    </AccountFormScreen>
  );
};

export default ForgotPasswordScreen;
