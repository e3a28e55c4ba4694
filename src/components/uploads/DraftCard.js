import { useNavigation } from '@react-navigation/native';

import { useUploadQueue } from '../../hooks/useUploadQueue';
import { FORM_KEYS } from '../../uploads/drafts';
import Button from '../Button';
import UnsentCard from './UnsentCard';

const DRAFT_BADGE = { label: 'Draft', tone: 'note', icon: 'pencil-outline' };

const getForm = ({ formKey, memoryId }) => {
  if (formKey === FORM_KEYS.add) {
    return { title: 'New memory', routeName: 'AddMemory' };
  }
  if (formKey === FORM_KEYS.import) {
    return { title: 'Camera roll import', routeName: 'ImportByDay' };
  }
  return { title: 'Changes to a memory', routeName: 'EditMemory', params: { memoryId } };
};

const DraftCard = ({ draft }) => {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const { title, routeName, params } = getForm(draft);

  return (
    <UnsentCard
      title={title}
      badge={DRAFT_BADGE}
      story={draft.story ?? draft.changes.story}
      items={draft.items}
      onDiscard={() => queue.discardDraft(draft.formKey)}
    >
      <Button
        compact
        variant="tonal"
        label="Continue"
        onPress={() => navigation.navigate(routeName, params)}
      />
    </UnsentCard>
  );
};

export default DraftCard;
