import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDevice } from '../context/DeviceContext';
import {
  deleteRecordPhoto,
  updateRecordAnswer,
  uploadRecordPhoto,
} from '../services/recordBookService';
import {
  buildAnswerDraft,
  discardAnswerDraft,
  getAnswerDraft,
  hasUnsavedChanges,
  selectAnswerDraft,
  storeDraftPhoto,
  updateAnswerDraft,
  useAnswerDraftStore,
} from '../stores/answerDraftStore';
import { applyAnswerChange, applyAnswerConflict, isAnswerConflict } from './useRecordBook';
import { useCurrentUser } from './useUser';

/** Returns a function that tells whether the signed-in user has a draft for an entry. */
export const useHasAnswerDraft = (childId) => {
  const userId = useCurrentUser()?.id;
  const questionIds = useAnswerDraftStore(
    useShallow(({ drafts }) =>
      drafts
        .filter((draft) => draft.userId === userId && draft.childId === childId)
        .map(({ questionId }) => questionId),
    ),
  );
  return (entry) => questionIds.includes(entry.id);
};

/** The signed-in user's working copy of an entry's answer. Each change is written to disk. */
export const useAnswerDraft = (childId, { id: questionId, answer }) => {
  const device = useDevice();
  const key = { userId: useCurrentUser()?.id, childId, questionId };
  const storedDraft = useAnswerDraftStore((state) => selectAnswerDraft(state, key));
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  const draft = storedDraft ?? buildAnswerDraft(key, answer);
  const savedPhoto = draft.removesPhoto ? null : (answer?.photo ?? null);

  const trackWrite = (write) =>
    write.then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );

  const writeChanges = (changes) => updateAnswerDraft(device, { key, answer, changes });

  const writePhoto = async (uri) => {
    const photoPath = await storeDraftPhoto(device, key.userId, uri);
    await writeChanges({ photoPath, removesPhoto: false });
  };

  return {
    draft,
    /** `{ id, local_uri }` for a new photo, the server's photo, or null. */
    photo: draft.photoPath
      ? { id: draft.photoPath, local_uri: device.files.getDocumentUri(draft.photoPath) }
      : savedPhoto,
    isDirty: storedDraft !== undefined,
    hasStorageFailed,
    updateDraft: (changes) => trackWrite(writeChanges(changes)),
    setPhoto: ({ uri }) => trackWrite(writePhoto(uri)),
    removePhoto: () =>
      trackWrite(writeChanges({ photoPath: null, removesPhoto: Boolean(answer?.photo) })),
    discardDraft: () => trackWrite(discardAnswerDraft(device, key)),
  };
};

// The stored draft follows each acknowledged request, so that a retry resumes after it and any
// edit made during the save stays in the draft.
const acknowledgeAnswer = async (device, draft, answer) => {
  applyAnswerChange(answer);
  const isPhotoSent = getAnswerDraft(draft)?.photoPath === draft.photoPath;
  const changes = { baseRevision: answer.revision, ...(isPhotoSent && { photoPath: null }) };
  await updateAnswerDraft(device, { key: draft, answer, changes });
  return { ...draft, baseRevision: answer.revision };
};

// The server refuses an empty answer, so a photo is added before the text and removed after it.
const sendDraft = async (device, draft) => {
  let target = draft;
  if (draft.photoPath) {
    const uri = device.files.getDocumentUri(draft.photoPath);
    target = await acknowledgeAnswer(device, draft, await uploadRecordPhoto(device, target, uri));
  }
  const fields = { text: draft.text, answered_on: draft.answeredOn };
  target = await acknowledgeAnswer(device, draft, await updateRecordAnswer(target, fields));
  if (draft.removesPhoto) {
    await acknowledgeAnswer(device, draft, await deleteRecordPhoto(target));
  }
};

const saveDraft = async (device, draft) => {
  try {
    await sendDraft(device, draft);
  } catch (error) {
    // After a lost response, the retry conflicts with this draft's own earlier save.
    if (!isAnswerConflict(error) || hasUnsavedChanges(draft, error.body.current_answer)) {
      throw error;
    }
    await acknowledgeAnswer(device, draft, error.body.current_answer);
  }
};

export const useSaveAnswerMutation = () => {
  const device = useDevice();
  return useMutation({
    mutationFn: (draft) => saveDraft(device, draft),
    onError: applyAnswerConflict,
  });
};
