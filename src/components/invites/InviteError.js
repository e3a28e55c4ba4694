import { useOpenTimeline } from '../../hooks/useOpenTimeline';
import { getErrorMessage } from '../../utils/getErrorMessage';
import Button from '../Button';
import InvitePanel from './InvitePanel';

/** Says why an invite cannot be opened, and offers the next step. */
const InviteError = ({ error, onRetry, onChangeCode }) => {
  const openTimeline = useOpenTimeline();

  if (error.code === 'already_member') {
    return (
      <InvitePanel
        illustration="family"
        title="You’re already a member"
        message={`You don’t need an invite to see ${error.body.child_name}’s album.`}
      >
        <Button label="Open the album" onPress={() => openTimeline(error.body.child_id)} />
      </InvitePanel>
    );
  }

  if (error.isRetryable) {
    return (
      <InvitePanel
        illustration={error.status === null ? 'offline' : 'error'}
        title="We couldn’t open your invite"
        message={getErrorMessage(error)}
      >
        <Button label="Try again" onPress={() => onRetry()} />
      </InvitePanel>
    );
  }

  return (
    <InvitePanel
      illustration="unavailable"
      title="This invite is no longer valid"
      message="An invite works once and lasts 7 days. Check the code, or ask for a new one."
    >
      <Button label="Enter another code" onPress={onChangeCode} />
    </InvitePanel>
  );
};

export default InviteError;
