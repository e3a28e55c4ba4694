import { useMutationForm } from '../../hooks/useMutationForm';
import { codeSchema } from '../../schemas/accountSchemas';
import AccountFormScreen from './AccountFormScreen';
import CodeField from './CodeField';

/** Asks for the code that was sent to `recipient`, and passes it to `mutation` once it is complete. */
const CodeEntryScreen = ({ recipient, mutation, onSuccess, children, ...headingProps }) => {
  const { control, submitForm } = useMutationForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    // Validating each keystroke would report the code as incomplete while it is being retyped.
    reValidateMode: 'onSubmit',
    mutation,
    fieldsByErrorCode: { code_invalid: 'code' },
    onSuccess,
  });

  return (
    <AccountFormScreen
      {...headingProps}
      message={`We’ve sent a code to ${recipient}.\nIt works for 10 minutes.`}
      submitLabel="Continue"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <CodeField control={control} onComplete={submitForm} />
      {children}
    </AccountFormScreen>
  );
};

export default CodeEntryScreen;
