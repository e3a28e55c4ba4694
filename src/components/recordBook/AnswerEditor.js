import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useAnswerDraft, useSaveAnswerMutation } from '../../hooks/useAnswerDraft';
import { isAnswerConflict } from '../../hooks/useRecordBook';
import { recordAnswerSchema } from '../../schemas/recordAnswerSchema';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { mergeDraftWithAnswer } from '../../utils/recordBook';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Screen from '../Screen';
import AnswerConflict from './AnswerConflict';
import AnswerFields from './AnswerFields';
import AnswerMenu from './AnswerMenu';

const STORAGE_FAILURE_MESSAGE =
  'Your latest change couldn’t be kept on this phone. Check that it has free space.';

/** The whole answer screen for a loaded `entry`: the form, or both versions after a conflict. */
const AnswerEditor = ({ child, entry, onDone }) => {
  const { haptics } = useDevice();
  const editor = useAnswerDraft(child.id, entry);
  const saveMutation = useSaveAnswerMutation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { answer } = entry;
  const { draft, photo, isDirty, updateDraft } = editor;
  const validation = recordAnswerSchema.safeParse({ ...draft, photo });
  const saveError = isDirty ? saveMutation.error : null;
  const hasConflict = isAnswerConflict(saveError) && answer !== null;

  const handleSaved = () => {
    haptics.playSuccess();
    showToast('Saved to the scrapbook');
    onDone();
  };

  const saveOverRevision = (baseRevision) => {
    setIsSubmitted(true);
    if (validation.success) {
      const changes = { text: validation.data.text, baseRevision };
      updateDraft(changes);
      saveMutation.mutate({ ...draft, ...changes }, { onSuccess: handleSaved });
    }
  };

  const handleKeepBoth = () => {
    updateDraft(mergeDraftWithAnswer(draft, answer));
    saveMutation.reset();
  };

  const handleKeepSaved = () => {
    editor.discardDraft();
    onDone();
  };

  const footer = hasConflict ? (
    <Button label="Keep both" onPress={handleKeepBoth} />
  ) : (
    <>
      {editor.hasStorageFailed && <Notice tone="error" message={STORAGE_FAILURE_MESSAGE} />}
      {saveError && (
        <Notice
          tone="error"
          title="Not saved yet, but your draft is safe"
          message={getErrorMessage(saveError)}
        />
      )}
      <Button
        label="Save answer"
        loading={saveMutation.isPending}
        onPress={() => saveOverRevision(draft.baseRevision)}
      />
    </>
  );

  return (
    <Screen
      // The form and the conflict view each start at the top of the scroll view.
      key={hasConflict ? 'conflict' : 'form'}
      title={entry.section}
      headerRight={
        !hasConflict && <AnswerMenu answer={answer} editor={editor} onDeleted={onDone} />
      }
      offlineMessage="You’re offline. Your draft stays on this phone."
      footer={footer}
    >
      <AppText role="heading" variant="titleSmall">
        {entry.prompt}
      </AppText>
      {hasConflict ? (
        <AnswerConflict
          answer={answer}
          editor={editor}
          onKeepSaved={handleKeepSaved}
          onKeepDraft={() => saveOverRevision(answer.revision)}
        />
      ) : (
        <AnswerFields
          child={child}
          editor={editor}
          textError={isSubmitted ? validation.error?.issues[0].message : undefined}
        />
      )}
    </Screen>
  );
};

export default AnswerEditor;
