import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {{ userId: string, childId: string, questionId: string }} DraftKey
 *
 * @typedef {DraftKey & {
 *   baseRevision: string | null,
 *   text: string,
 *   isTextEdited: boolean,
 *   answeredOn: string | null,
 *   photoPath: string | null,
 *   removesPhoto: boolean,
 * }} AnswerDraft An unsaved change to one answer. `photoPath` is a new photo, relative to the
 * document directory. `baseRevision` is the revision of the answer when the editing began.
 */

export const useAnswerDraftStore = createPersistedStore({
  name: 'answerDrafts',
  version: 1,
  initialState: { drafts: [] },
});

const hasKey = (draft, { userId, childId, questionId }) =>
  draft.userId === userId && draft.childId === childId && draft.questionId === questionId;

const getPhotoDirectory = (userId) => `answer-drafts/${userId}`;

const deleteDraftPhoto = ({ files }, photoPath) =>
  files.deleteFile(files.getDocumentUri(photoPath));

export const selectAnswerDraft = ({ drafts }, key) => drafts.find((draft) => hasKey(draft, key));

export const getAnswerDraft = (key) => selectAnswerDraft(useAnswerDraftStore.getState(), key);

/** @returns {AnswerDraft} A draft with no change from `answer`, which can be null. */
export const buildAnswerDraft = (key, answer) => ({
  ...key,
  baseRevision: answer?.revision ?? null,
  text: answer?.text ?? '',
  isTextEdited: false,
  answeredOn: answer?.answered_on ?? null,
  photoPath: null,
  removesPhoto: false,
});

const hasTextChange = (draft, answer) => draft.text !== (answer?.text ?? '');

export const hasUnsavedChanges = (draft, answer) =>
  hasTextChange(draft, answer) ||
  draft.answeredOn !== (answer?.answered_on ?? null) ||
  draft.photoPath !== null ||
  (draft.removesPhoto && Boolean(answer?.photo));

// A photo's file is deleted only after the stored drafts have stopped referring to it.
const replaceDraft = async (device, key, nextDraft) => {
  const previousPhotoPath = getAnswerDraft(key)?.photoPath;
  await useAnswerDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => !hasKey(draft, key)).concat(nextDraft ?? []),
  }));
  if (previousPhotoPath && previousPhotoPath !== nextDraft?.photoPath) {
    await deleteDraftPhoto(device, previousPhotoPath);
  }
};

/** Applies `changes` to the draft of `answer`. A draft that no longer differs from it is removed. */
export const updateAnswerDraft = (device, { key, answer, changes }) => {
  const draft = { ...(getAnswerDraft(key) ?? buildAnswerDraft(key, answer)), ...changes };
  draft.isTextEdited = hasTextChange(draft, answer);
  return replaceDraft(device, key, hasUnsavedChanges(draft, answer) ? draft : null);
};

export const discardAnswerDraft = (device, key) => replaceDraft(device, key, null);

/** Moves a picked photo out of the cache, which the system can empty. Returns its `photoPath`. */
export const storeDraftPhoto = async (device, userId, uri) => {
  const photoPath = `${getPhotoDirectory(userId)}/${device.crypto.createUuid()}.jpg`;
  await device.files.moveToDocuments(uri, photoPath);
  return photoPath;
};

/** Whether `draft` belongs to `userId`, who is no longer a parent of its child. */
export const isOrphanedAnswerDraft = (draft, { userId, children }) =>
  draft.userId === userId &&
  !children.some(({ id, role }) => id === draft.childId && role === 'parent');

/** Returns `draft` without what it copied from the saved answer, or null if nothing is left. */
const omitSavedContent = (draft) => {
  const { isTextEdited, photoPath } = draft;
  const text = isTextEdited ? draft.text : '';
  return text || photoPath
    ? { ...buildAnswerDraft(draft, null), text, isTextEdited, photoPath }
    : null;
};

/** Reduces each orphaned draft of `access.userId` to the user's own text and photo. */
export const redactOrphanedAnswerDrafts = async (access) => {
  const { drafts } = useAnswerDraftStore.getState();
  const isOrphaned = (draft) => isOrphanedAnswerDraft(draft, access);
  if (drafts.some(isOrphaned)) {
    await useAnswerDraftStore.setState({
      drafts: drafts
        .map((draft) => (isOrphaned(draft) ? omitSavedContent(draft) : draft))
        .filter(Boolean),
    });
  }
};

export const eraseAnswerDrafts = async (device, userId) => {
  await useAnswerDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.userId !== userId),
  }));
  const photoPaths = await device.files.listDocuments(getPhotoDirectory(userId));
  await Promise.all(photoPaths.map((photoPath) => deleteDraftPhoto(device, photoPath)));
};
