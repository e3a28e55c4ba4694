import Notice from '../Notice';
import AnswerVersionCard from './AnswerVersionCard';

/** The saved `answer` beside the user's draft, after a save was refused because they diverged. */
const AnswerConflict = ({ answer, editor: { draft, photo }, onKeepSaved, onKeepDraft }) => {
  // The saved version can be the user's own, from another phone.
  const coParentName = answer.updated_by === draft.userId ? null : answer.updated_by_name;

  return (
    <>
      <Notice
        tone="warning"
        icon="account-edit-outline"
        title={
          coParentName
            ? `${coParentName} changed this while you were writing`
            : 'This answer changed while you were writing'
        }
        message={
          draft.photoPath && answer.photo
            ? 'A page holds one photo. Keep both sets of words with your photo, or choose one version.'
            : 'Nothing is lost. Keep both, or choose one.'
        }
      />
      <AnswerVersionCard
        title={coParentName ? `${coParentName}’s version` : 'Saved version'}
        text={answer.text}
        date={answer.answered_on}
        photo={answer.photo}
        label={coParentName ? `Keep only ${coParentName}’s` : 'Keep only the saved one'}
        onPress={onKeepSaved}
      />
      <AnswerVersionCard
        title="Your version"
        text={draft.text}
        date={draft.answeredOn}
        photo={photo}
        label="Keep only mine"
        onPress={onKeepDraft}
      />
    </>
  );
};

export default AnswerConflict;
