import { eraseChildDrafts, eraseUserDrafts } from '../../src/stores/eraseDrafts';
import { addAnswerDraftPhoto, listStoredDrafts, writeCommentDraft } from '../support/drafts';
import { createFakeDevice } from '../support/fakes';

const writeBothDrafts = async (device, key) => {
  await addAnswerDraftPhoto(device, key);
  await writeCommentDraft(key);
};

test('erasing a user’s drafts keeps those of another user', async () => {
  const device = createFakeDevice();
  await writeBothDrafts(device, { userId: 'user-2' });

  await eraseUserDrafts(device, 'user-1');

  expect(listStoredDrafts()).toHaveLength(2);
});

test.each([{ userId: 'user-2' }, { childId: 'child-2' }])(
  'erasing a child’s drafts keeps those with %j',
  async (key) => {
    const device = createFakeDevice();
    await writeBothDrafts(device, key);

    await eraseChildDrafts(device, { userId: 'user-1', childId: 'child-1' });

    expect(listStoredDrafts()).toHaveLength(2);
  },
);
