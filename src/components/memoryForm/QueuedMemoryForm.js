import { useWritableChildren } from '../../hooks/useChildren';
import { useQueuedMemoryForm } from '../../hooks/useQueuedMemoryForm';
import { formatSaveLabel } from '../../utils/uploadMessages';
import Notice from '../Notice';
import EditFields from './EditFields';
import EditScreenFrame from './EditScreenFrame';

const HOLD_MESSAGE = 'Not uploaded yet. It will wait until you’re done here.';

const QueuedMemoryForm = ({ title, entry, onSaved }) => {
  const form = useQueuedMemoryForm({ entry, onSaved });
  // A memory that was saved for several children has a separate entry for each.
  const hasSeveralChildren = useWritableChildren().length > 1;

  return (
    <EditScreenFrame
      form={form}
      title={title}
      saveLabel={formatSaveLabel(form.values.visibility)}
      offlineMessage="You’re offline. This will upload later."
    >
      <Notice
        icon="clock-outline"
        message={
          hasSeveralChildren && !form.isMoved
            ? `${HOLD_MESSAGE} Changes are for ${form.child.name}’s album only.`
            : HOLD_MESSAGE
        }
      />
      <EditFields form={form} />
    </EditScreenFrame>
  );
};

export default QueuedMemoryForm;
