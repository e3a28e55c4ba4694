import Button from '../../components/Button';
import MutationConfirmSheet from '../../components/MutationConfirmSheet';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import DeletionSummary from '../../components/settings/DeletionSummary';
import LastParentList from '../../components/settings/LastParentList';
import {
  useDeleteAccountMutation,
  useLastParentChildrenQuery,
} from '../../hooks/useAccountDeletion';
import { useDisclosure } from '../../hooks/useDisclosure';

const DeleteAccountScreen = () => {
  const lastParentQuery = useLastParentChildrenQuery();
  const deleteMutation = useDeleteAccountMutation();
  const confirmation = useDisclosure();
  const canDelete = lastParentQuery.data?.length === 0;

  return (
    <Screen
      title="Delete account"
      footer={
        canDelete && (
          <Button variant="danger" label="Delete my account" onPress={confirmation.open} />
        )
      }
    >
      <QueryBoundary query={lastParentQuery}>
        {(lastParentChildren) =>
          canDelete ? (
            <DeletionSummary />
          ) : (
            <LastParentList lastParentChildren={lastParentChildren} />
          )
        }
      </QueryBoundary>
      <MutationConfirmSheet
        mutation={deleteMutation}
        visible={confirmation.visible && canDelete}
        onDismiss={confirmation.close}
        title="Delete your account?"
        message="You’ll lose your sign-in, your place in every album, and anything on this phone that hasn’t been sent. This can’t be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
