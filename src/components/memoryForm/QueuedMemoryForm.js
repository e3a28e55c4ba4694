import { useWritableChildren } from '../../hooks/useChildren';
import { useQueuedMemoryForm } from '../../hooks/useQueuedMemoryForm';
import { formatSaveLabel } from '../../utils/uploadMessages';
import Notice from '../Notice';
import DraftScreen from './DraftScreen';
import EditFields from './EditFields';

const HOLD_MESSAGE = 'Not uploaded yet. It will wait until you’re done here.';

const QueuedMemoryForm = ({ title, entry, child, onSaved }) => {
  const form = useQueuedMemoryForm({ entry, onSaved });
  // A memory that was saved for several children has a separate entry for each.
  const hasSeveralChildren = useWritableChildren().length > 1;

  return (
    <DraftScreen
      form={form}
      title={title}
      saveLabel={formatSaveLabel(form.values.visibility)}
      validationMessage={form.errors.items}
      offlineMessage="You’re offline. This will upload later."
    >
      <Notice
        icon="clock-outline"
        message={
          hasSeveralChildren
            ? `${HOLD_MESSAGE} Changes are for ${child.name}’s album only.`
            : HOLD_MESSAGE
        }
      />
      <EditFields form={form} child={child} />
    </DraftScreen>
  );
};

export default QueuedMemoryForm;
