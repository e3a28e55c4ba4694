import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { inviteCodeSchema } from '../../schemas/inviteCodeSchema';
import Button from '../Button';
import FormTextField from '../FormTextField';
import InvitePanel from './InvitePanel';

/** Calls `onSubmit` with the normalized code. */
const InviteCodeForm = ({ initialCode, onSubmit }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteCodeSchema),
    defaultValues: { code: initialCode },
  });
  const handleContinue = handleSubmit(({ code }) => onSubmit(code));

  return (
    <InvitePanel title="Got an invite?" message="Type the code, or paste the link you were sent.">
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        placeholder="ABCD-1234"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handleContinue}
      />
      <Button label="Continue" onPress={handleContinue} />
    </InvitePanel>
  );
};

export default InviteCodeForm;
