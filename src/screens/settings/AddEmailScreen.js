import { useEffect } from 'react';

import { EmailField, NewPasswordField } from '../../components/auth/accountFields';
import AccountFormScreen from '../../components/auth/AccountFormScreen';
import CodeEntryScreen from '../../components/auth/CodeEntryScreen';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import {
  useAddCredentialsMutation,
  useNeedsEmailConfirmation,
  useRequestCredentialsCodeMutation,
} from '../../hooks/useAccount';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSteps } from '../../hooks/useSteps';
import { useCurrentUser } from '../../hooks/useUser';
import { newCredentialsSchema } from '../../schemas/accountSchemas';
import { showToast } from '../../stores/toastStore';

const CodeStep = ({ phone, credentials, onBack }) => {
  const addMutation = useAddCredentialsMutation(credentials);
  const resendMutation = useRequestCredentialsCodeMutation();

  return (
    <CodeEntryScreen
      illustration="textMessage"
      title="Check your texts"
      recipient={phone}
      mutation={addMutation}
      onBack={onBack}
    >
      <ResendCodeButton mutation={resendMutation} variables={credentials} />
    </CodeEntryScreen>
  );
};

/** Adds an email address and a password to an account that has only a phone number. */
const AddEmailScreen = ({ navigation }) => {
  const { email, phone } = useCurrentUser();
  const needsEmailConfirmation = useNeedsEmailConfirmation();
  const { stepIndex, goToNextStep, goToPreviousStep } = useSteps();
  const requestMutation = useRequestCredentialsCodeMutation();
  const { control, submitForm, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: newCredentialsSchema,
    defaultValues: { email: '', password: '' },
    mutation: requestMutation,
    fieldsByErrorCode: { email_taken: 'email' },
    onSuccess: goToNextStep,
  });

  // After a lost response the address arrives with the refetched user, not with the mutation.
  useEffect(() => {
    if (!email) {
      return;
    }
    showToast('You can now sign in with your email.');
    if (needsEmailConfirmation) {
      navigation.replace('ConfirmEmail');
    } else {
      navigation.goBack();
    }
  }, [email, needsEmailConfirmation, navigation]);

  if (stepIndex > 0) {
    return (
      <CodeStep phone={phone} credentials={requestMutation.variables} onBack={goToPreviousStep} />
    );
  }

  return (
    <AccountFormScreen
      illustration="permission"
      title="Add an email"
      message="A second way to sign in, in case you lose your number. We’ll text you first, to check that it’s you."
      submitLabel="Text me a code"
      mutation={requestMutation}
      onSubmit={submitForm}
    >
      <EmailField control={control} {...getNextFieldProps('password')} />
      <NewPasswordField control={control} name="password" label="Password" {...lastFieldProps} />
    </AccountFormScreen>
  );
};

export default AddEmailScreen;
