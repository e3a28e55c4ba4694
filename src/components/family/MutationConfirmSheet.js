import { getErrorMessage } from '../../utils/getErrorMessage';
import ConfirmSheet from '../ConfirmSheet';

/** A `ConfirmSheet` that runs `mutation`, shows its progress and error, and closes on success. */
const MutationConfirmSheet = ({ mutation, disclosure, onSuccess, ...sheetProps }) => {
  const handleSuccess = () => {
    disclosure.close();
    onSuccess();
  };

  const handleDismiss = () => {
    disclosure.close();
    if (mutation.isError) {
      mutation.reset();
    }
  };

  return (
    <ConfirmSheet
      visible={disclosure.visible}
      onDismiss={handleDismiss}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      loading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      {...sheetProps}
    />
  );
};

export default MutationConfirmSheet;
