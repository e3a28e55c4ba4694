import { useHasPendingInvite } from '../../stores/pendingDestinationStore';
import Notice from '../Notice';

const PendingInviteNotice = () =>
  useHasPendingInvite() && (
    <Notice
      tone="note"
      icon="email-heart-outline"
      message="You have an invite. Sign in or create an account to open it."
    />
  );

export default PendingInviteNotice;
