import { DisplayNameField } from '../../components/auth/accountFields';
import AccountFormScreen from '../../components/auth/AccountFormScreen';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSignOut } from '../../hooks/useSession';
import { useUpdateUserMutation } from '../../hooks/useUser';
import { displayNameSchema } from '../../schemas/accountSchemas';

/** Names an account that a phone code has just created. Going back signs out. */
const DisplayNameScreen = () => {
  const signOut = useSignOut();
  const updateMutation = useUpdateUserMutation();
  const { control, submitForm, lastFieldProps } = useMutationForm({
    schema: displayNameSchema,
    defaultValues: { display_name: '' },
    mutation: updateMutation,
  });

  return (
    <AccountFormScreen
      illustration="family"
      title="What should we call you?"
      message="Your name appears beside your memories and comments. Your number never does."
      submitLabel="Continue"
      mutation={updateMutation}
      onSubmit={submitForm}
      onBack={signOut}
    >
      <DisplayNameField control={control} {...lastFieldProps} />
    </AccountFormScreen>
  );
};

export default DisplayNameScreen;
