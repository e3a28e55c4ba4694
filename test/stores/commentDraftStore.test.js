import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getCommentDraft,
  setCommentDraftId,
  useCommentDraftStore,
} from '../../src/stores/commentDraftStore';
import { endSession } from '../../src/stores/sessionStore';
import storedDraftsV1 from '../fixtures/commentDrafts.v1.json';
import { COMMENT_DRAFT_KEY, writeCommentDraft } from '../support/drafts';
import { createFakeDevice } from '../support/fakes';

const STORAGE_KEY = 'dandle.commentDrafts';

test('reads the drafts that format version 1 stored', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedDraftsV1));

  await useCommentDraftStore.persist.rehydrate();

  expect(getCommentDraft(COMMENT_DRAFT_KEY)).toMatchObject({
    text: 'May I have a copy',
    commentId: 'comment-1',
  });
});

test('writes drafts in the format of the newest fixture', async () => {
  await writeCommentDraft({ text: 'May I have a copy' });
  await setCommentDraftId(COMMENT_DRAFT_KEY, 'comment-1');

  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual(storedDraftsV1);
});

test('a draft survives an expired session', async () => {
  await writeCommentDraft({ text: 'Half a thought' });

  await endSession(createFakeDevice(), { isExpired: true });

  expect(getCommentDraft(COMMENT_DRAFT_KEY).text).toBe('Half a thought');
});
