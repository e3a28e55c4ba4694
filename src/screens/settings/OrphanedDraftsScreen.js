import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import UnsentCard from '../../components/uploads/UnsentCard';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useDevice } from '../../context/DeviceContext';
import { useOrphanedDrafts } from '../../hooks/useOrphanedDrafts';
import { discardAnswerDraft } from '../../stores/answerDraftStore';
import { discardCommentDraft } from '../../stores/commentDraftStore';

const TITLE = 'Unsent drafts';
const BADGE = { label: 'Not sent', tone: 'warning', icon: 'cloud-off-outline' };

const AnswerDraftCard = ({ draft }) => {
  const device = useDevice();
  const { text, photoPath } = draft;

  return (
    <UnsentCard
      title="Baby book answer"
      badge={BADGE}
      story={text}
      items={photoPath ? [{ id: photoPath, kind: 'image', originalPath: photoPath }] : []}
      onDiscard={() => discardAnswerDraft(device, draft)}
    >
      {Boolean(photoPath && text) && (
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {text}
        </AppText>
      )}
    </UnsentCard>
  );
};

const OrphanedDraftsScreen = ({ navigation }) => {
  const { answerDrafts, commentDrafts, draftCount } = useOrphanedDrafts();

  if (draftCount === 0) {
    return (
      <Screen offlineMessage={OFFLINE_MESSAGES.local} title={TITLE} scroll={false}>
        <EmptyState
          illustration="uploads"
          title="Nothing left here"
          message="This phone holds no drafts for albums that you’re no longer in."
          actionLabel="Done"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <Screen offlineMessage={OFFLINE_MESSAGES.local} title={TITLE}>
      <Notice message="These were for an album that you’re no longer in. Copy or save what you’d like to keep." />
      {answerDrafts.map((draft) => (
        <AnswerDraftCard key={`${draft.childId}/${draft.questionId}`} draft={draft} />
      ))}
      {commentDrafts.map((draft) => (
        <UnsentCard
          key={draft.memoryId}
          title="Comment"
          badge={BADGE}
          story={draft.text}
          items={[]}
          onDiscard={() => discardCommentDraft(draft)}
        />
      ))}
    </Screen>
  );
};

export default OrphanedDraftsScreen;
