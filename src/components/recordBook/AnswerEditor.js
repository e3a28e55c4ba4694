import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useAnswerDraft, useSaveAnswerMutation } from '../../hooks/useAnswerDraft';
import { isAnswerConflict } from '../../hooks/useRecordBook';
import { recordAnswerSchema } from '../../schemas/recordAnswerSchema';
import { hasUnsavedChanges } from '../../stores/answerDraftStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { mergeDraftWithAnswer } from '../../utils/recordBook';
import AppText from '../AppText';
import Button from '../Button';
import HeaderTitle from '../HeaderTitle';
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
  const { draft, photo, hasStorageFailed, updateDraft } = editor;
  const validation = recordAnswerSchema.safeParse({ ...draft, photo });
  const hasConflict = isAnswerConflict(saveMutation.error) && answer !== null;

  const handleSaved = () => {
    haptics.playSuccess();
    showToast('Saved to the scrapbook');
    onDone();
  };

  const saveOverRevision = (baseRevision) => {
    setIsSubmitted(true);
    if (!validation.success) {
      return;
    }
    const finalDraft = { ...draft, text: validation.data.text, baseRevision };
    updateDraft(finalDraft);
    if (hasUnsavedChanges(finalDraft, answer)) {
      saveMutation.mutate(finalDraft, { onSuccess: handleSaved });
    } else {
      handleSaved();
    }
  };

  const handleDiscard = () => {
    editor.discardDraft();
    saveMutation.reset();
    setIsSubmitted(false);
  };

  const handleDiscardAndLeave = () => {
    handleDiscard();
    onDone();
  };

  const handleKeepBoth = () => {
    updateDraft(mergeDraftWithAnswer(draft, answer));
    saveMutation.reset();
  };

  const menu = (
    <AnswerMenu
      answer={answer}
      hasDraft={editor.isDirty}
      onDiscard={handleDiscard}
      onDeleted={handleDiscardAndLeave}
    />
  );

  const footer = hasConflict ? (
    <Button label="Keep both" onPress={handleKeepBoth} />
  ) : (
    <>
      {/* Under the field, a long answer would push this message out of view. */}
      {isSubmitted && validation.error && (
        <Notice tone="error" message={validation.error.issues[0].message} />
      )}
      {hasStorageFailed && <Notice tone="error" message={STORAGE_FAILURE_MESSAGE} />}
      {saveMutation.error && (
        <Notice
          tone="error"
          title={hasStorageFailed ? 'Not saved yet' : 'Not saved yet, but your draft is safe'}
          message={getErrorMessage(saveMutation.error)}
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
      headerLeft={<HeaderTitle title={entry.section} subtitle={child.name} />}
      headerRight={!hasConflict && menu}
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
          onKeepSaved={handleDiscardAndLeave}
          onKeepDraft={() => saveOverRevision(answer.revision)}
        />
      ) : (
        <AnswerFields child={child} editor={editor} />
      )}
    </Screen>
  );
};

export default AnswerEditor;
