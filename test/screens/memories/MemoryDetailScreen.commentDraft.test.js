import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshMemory } from '../../../src/hooks/memoryCache';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { killApp } from '../../support/appLifecycle';
import { buildComment, buildMemory } from '../../support/builders/memories';
import { listStoredDrafts, writeCommentDraft } from '../../support/drafts';
import { fillField, pressButton } from '../../support/interactions';
import {
  COMMENTS_PATH,
  MEMORY_PATH,
  mockComments,
  renderMemoryDetail,
  sendComment,
} from '../../support/memoryDetail';
import { waitUntilClosed } from '../../support/renderScreen';

const getCommentInput = () => screen.getByLabelText('Add a comment');

const getSentIds = () => getRequestBodies('post', COMMENTS_PATH).map(({ id }) => id);

test('an unsent comment is restored after the app is killed', async () => {
  await renderMemoryDetail();
  await fillField('Add a comment', 'Half a thought');

  await killApp();
  await renderMemoryDetail();

  expect(getCommentInput()).toHaveDisplayValue('Half a thought');
});

test('going back keeps an unsent comment', async () => {
  await renderMemoryDetail();
  await fillField('Add a comment', 'Half a thought');

  await pressButton('Back');

  await waitUntilClosed();
  expect(listStoredDrafts()).toMatchObject([{ childId: 'child-1', text: 'Half a thought' }]);
});

describe('a draft follows its memory to another child', () => {
  beforeEach(() => writeCommentDraft({ childId: 'previous-child' }));

  test('when the memory is opened', async () => {
    await renderMemoryDetail({ child_id: 'child-1' });

    expect(listStoredDrafts()).toMatchObject([{ childId: 'child-1' }]);
  });

  test('on a live update', async () => {
    apiMock.onGet(MEMORY_PATH).reply(200, buildMemory({ child_id: 'child-1' }));

    await refreshMemory({ memoryId: 'memory-1', childId: 'child-1' });

    expect(listStoredDrafts()).toMatchObject([{ childId: 'child-1' }]);
  });
});

test.each([{ userId: 'user-2' }, { memoryId: 'memory-2' }])(
  'a draft with %j is not shown',
  async (key) => {
    await writeCommentDraft(key);

    await renderMemoryDetail();

    expect(getCommentInput()).toHaveDisplayValue('');
  },
);

describe('after a lost response', () => {
  let firstId;

  beforeEach(async () => {
    await renderMemoryDetail();
    apiMock.onPost(COMMENTS_PATH).timeout();
    await sendComment('Best day yet.');
    await screen.findByText(/That took too long/);
    [firstId] = getSentIds();
  });

  test('an edited comment is sent with the same id', async () => {
    await sendComment('Best day yet!');

    expect(getSentIds()).toEqual([firstId, firstId]);
  });

  test('the id survives a restart', async () => {
    await killApp();
    await renderMemoryDetail();
    apiMock.onPost(COMMENTS_PATH).timeout();

    await pressButton('Send comment');

    expect(getSentIds()).toEqual([firstId]);
  });

  test('a comment that is typed into the emptied input gets a new id', async () => {
    await fillField('Add a comment', '');

    await sendComment('And that hat!');

    expect(new Set(getSentIds()).size).toBe(2);
  });

  test('other text gets a new id once the first comment appears in the list', async () => {
    await fillField('Add a comment', 'And that hat!');
    mockComments([buildComment({ id: firstId, body: 'Best day yet.' })]);
    await act(() => refreshMemory({ memoryId: 'memory-1', childId: 'child-1' }));
    await screen.findByText('Best day yet.');

    await pressButton('Send comment');

    expect(new Set(getSentIds()).size).toBe(2);
  });

  test('the draft and its error are cleared when the comment appears in the list', async () => {
    mockComments([buildComment({ id: firstId, body: 'Best day yet.' })]);

    await act(() => refreshMemory({ memoryId: 'memory-1', childId: 'child-1' }));

    await waitFor(() => expect(getCommentInput()).toHaveDisplayValue(''));
    expect(screen.queryByText(/That took too long/)).toBeNull();
  });
});

describe('while a comment is being sent', () => {
  let respond;

  beforeEach(async () => {
    const response = new Promise((resolve) => {
      respond = () => act(async () => resolve([201, buildComment({ body: 'Best day yet.' })]));
    });
    apiMock.onPost(COMMENTS_PATH).reply(() => response);
    await renderMemoryDetail();
    await sendComment('Best day yet.');
  });

  test('newly typed text becomes the draft of another comment', async () => {
    await fillField('Add a comment', 'And that hat!');

    await respond();

    expect(listStoredDrafts()).toMatchObject([{ text: 'And that hat!', commentId: null }]);
  });

  test('going back leaves no draft once it has been sent', async () => {
    await pressButton('Back');
    await waitUntilClosed();

    await respond();

    expect(listStoredDrafts()).toEqual([]);
  });
});
