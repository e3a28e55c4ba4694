import { useWritableChildren } from '../../hooks/useChildren';
import { useQueuedMemoryForm } from '../../hooks/useQueuedMemoryForm';
import { formatSaveLabel } from '../../utils/uploadMessages';
import Notice from '../Notice';
import EditFields from './EditFields';
import EditScreenFrame from './EditScreenFrame';

const UNPUBLISHED_MESSAGE = 'Not uploaded yet. It will wait until you’re done here.';
const MAY_BE_PUBLISHED_MESSAGE =
  'This may already be uploaded and shared. Your changes will follow once you save.';
const LEAVE_MESSAGE =
  'A draft keeps this memory’s upload on hold until you come back. Discarding uploads it as it was, and loses your changes and anything you took with the camera here.';

const QueuedMemoryForm = ({ title, entry, onSaved }) => {
  const form = useQueuedMemoryForm({ entry, onSaved });
  // A memory that was saved for several children has a separate entry for each.
  const hasSeveralChildren = useWritableChildren().length > 1;
  const statusMessage = entry.mayBePublished ? MAY_BE_PUBLISHED_MESSAGE : UNPUBLISHED_MESSAGE;

  return (
    <EditScreenFrame
      form={form}
      title={title}
      saveLabel={formatSaveLabel(form.values.visibility)}
      leaveMessage={LEAVE_MESSAGE}
      offlineMessage="You’re offline. This will upload later."
    >
      <Notice
        icon="clock-outline"
        message={
          hasSeveralChildren && !form.isMoved
            ? `${statusMessage} Changes are for ${form.child.name}’s album only.`
            : statusMessage
        }
      />
      <EditFields form={form} />
    </EditScreenFrame>
  );
};

export default QueuedMemoryForm;
