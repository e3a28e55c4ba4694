import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ROLES } from '../../constants/roles';
import { RADIUS, SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useAcceptInviteMutation,
  useDeclineInviteMutation,
  useInvitePreviewQuery,
} from '../../hooks/useInvites';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useOpenTimeline } from '../../hooks/useOpenTimeline';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import MutationConfirmSheet from '../MutationConfirmSheet';
import Skeleton from '../Skeleton';
import InviteError from './InviteError';
import InvitePanel from './InvitePanel';

const InviteSkeleton = () => {
  const isShortWindow = useIsShortWindow();

  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {!isShortWindow && <Skeleton width={160} height={130} />}
      <Skeleton width="80%" height={24} />
      <Skeleton width="60%" height={16} />
      <Skeleton width="100%" height={52} radius={RADIUS.round} />
    </Card>
  );
};

/** Shows who sent the invite `code` and for which child, with Accept and Decline. */
const InvitePreview = ({ code, onChangeCode }) => {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const openTimeline = useOpenTimeline();
  const permission = useNotificationPermission();
  const declineConfirmation = useDisclosure();
  const previewQuery = useInvitePreviewQuery(code);
  const acceptMutation = useAcceptInviteMutation();
  const declineMutation = useDeclineInviteMutation(code);

  const handleAccepted = (child) => {
    haptics.playSuccess();
    openTimeline(child.id);
    // Someone who has just chosen to follow a child knows what the notifications are for.
    if (permission.status === 'undetermined') {
      permission.requestPermission();
    }
  };

  const isAcceptRefused = acceptMutation.isError && !acceptMutation.error.isRetryable;
  const error = isAcceptRefused ? acceptMutation.error : previewQuery.error;
  if (error) {
    return <InviteError error={error} onRetry={previewQuery.refetch} onChangeCode={onChangeCode} />;
  }
  if (previewQuery.isPending) {
    return <InviteSkeleton />;
  }

  const { inviter_display_name: inviterName, child_name: childName, role } = previewQuery.data;
  const purpose = role === 'parent' ? `share ${childName}’s album` : `follow ${childName}`;

  return (
    <InvitePanel
      title={`${inviterName} invited you to ${purpose}`}
      message={ROLES[role].inviteeDescription}
    >
      <ErrorNotice error={acceptMutation.error} />
      <Button
        label="Accept"
        loading={acceptMutation.isPending || acceptMutation.isSuccess}
        onPress={() => acceptMutation.mutate(code, { onSuccess: handleAccepted })}
      />
      <Button variant="secondary" label="Decline" onPress={declineConfirmation.open} />
      <MutationConfirmSheet
        mutation={declineMutation}
        visible={declineConfirmation.visible}
        onDismiss={declineConfirmation.close}
        title="Decline this invite?"
        message={`It will stop working. If you change your mind, ask ${inviterName} for a new one.`}
        confirmLabel="Decline invite"
        onSuccess={() => navigation.goBack()}
      />
    </InvitePanel>
  );
};

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
});

export default InvitePreview;
