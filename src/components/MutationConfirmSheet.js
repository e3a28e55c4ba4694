import { getErrorMessage } from '../utils/getErrorMessage';
import ConfirmSheet from './ConfirmSheet';

/** A `ConfirmSheet` that runs `mutation`, shows its progress and error, and closes on success. */
const MutationConfirmSheet = ({ mutation, variables, onSuccess, onDismiss, ...sheetProps }) => {
  const handleSuccess = () => {
    onDismiss();
    onSuccess?.();
  };

  const handleDismiss = () => {
    onDismiss();
    if (mutation.isError) {
      mutation.reset();
    }
  };

  return (
    <ConfirmSheet
      onDismiss={handleDismiss}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      loading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      {...sheetProps}
    />
  );
};

export default MutationConfirmSheet;
