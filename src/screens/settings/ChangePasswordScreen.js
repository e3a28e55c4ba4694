import { NewPasswordField, PasswordField } from '../../components/auth/accountFields';
import EditFormScreen from '../../components/EditFormScreen';
import Notice from '../../components/Notice';
import { useChangePasswordMutation } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { passwordChangeSchema } from '../../schemas/accountSchemas';

const ChangePasswordScreen = () => {
  const form = useEditForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', new_password: '' },
    mutation: useChangePasswordMutation(),
    fieldsByErrorCode: { wrong_password: 'current_password' },
    successMessage: 'Your password is changed.',
  });

  return (
    <EditFormScreen title="Change password" form={form}>
      <PasswordField
        control={form.control}
        name="current_password"
        label="Current password"
        {...form.getNextFieldProps('new_password')}
      />
      <NewPasswordField control={form.control} {...form.lastFieldProps} />
      <Notice message="You’ll stay signed in here, and be signed out on any other phone." />
    </EditFormScreen>
  );
};

export default ChangePasswordScreen;
