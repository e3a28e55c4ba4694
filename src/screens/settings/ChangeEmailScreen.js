import { EmailField, PasswordField } from '../../components/auth/accountFields';
import EditFormScreen from '../../components/EditFormScreen';
import { useChangeEmailMutation } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useCurrentUser } from '../../hooks/useUser';
import { credentialsSchema } from '../../schemas/accountSchemas';

const ChangeEmailScreen = () => {
  const user = useCurrentUser();
  const form = useEditForm({
    schema: credentialsSchema,
    defaultValues: { email: user.email, password: '' },
    mutation: useChangeEmailMutation(),
    fieldsByErrorCode: { email_taken: 'email', wrong_password: 'password' },
    successMessage: 'Your email is changed.',
  });

  return (
    <EditFormScreen title="Change email" form={form}>
      <EmailField
        control={form.control}
        hint="Enter the address you’ll sign in with from now on."
        {...form.getNextFieldProps('password')}
      />
      <PasswordField
        control={form.control}
        hint="So that we know it’s you."
        {...form.lastFieldProps}
      />
    </EditFormScreen>
  );
};

export default ChangeEmailScreen;
