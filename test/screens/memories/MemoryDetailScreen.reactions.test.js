import { screen } from '@testing-library/react-native';

import { queryClient } from '../../../src/api/queryClient';
import { memoryKeys } from '../../../src/hooks/useMemories';
import { apiMock, createPendingResponse, getRequestBodies } from '../../support/apiMock';
import { buildAuthor, buildComment } from '../../support/builders/memories';
import { fillField, pressButton } from '../../support/interactions';
import {
  COMMENTS_PATH,
  MEMORY_PATH,
  mockComments,
  renderMemoryDetail,
  sendComment,
} from '../../support/memoryDetail';

const LIKE_PATH = `${MEMORY_PATH}/like`;

describe('likes', () => {
  test('a like shows before the server answers', async () => {
    apiMock.onPut(LIKE_PATH).reply(createPendingResponse);
    await renderMemoryDetail({ like_count: 5, liker_names: ['Grandma', 'Dad', 'Alex'] });

    await pressButton('Like, 5 likes');

    expect(await screen.findByRole('button', { name: 'Unlike, 6 likes' })).toBeOnTheScreen();
    expect(screen.getByText('You, Grandma and 4 others')).toBeOnTheScreen();
  });

  test('a failed like is rolled back, with the cause', async () => {
    apiMock.onPut(LIKE_PATH).networkError();
    await renderMemoryDetail();
    apiMock.onGet(MEMORY_PATH).networkError();

    await pressButton('Like, 0 likes');

    await screen.findByText(/We can’t reach Dandle/);
    expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  });

  test('a like and an unlike that both fail leave the memory unliked', async () => {
    let failLike;
    apiMock
      .onPut(LIKE_PATH)
      .reply(() => new Promise((resolve) => (failLike = () => resolve([500]))));
    apiMock.onDelete(LIKE_PATH).networkError();
    await renderMemoryDetail();
    apiMock.onGet(MEMORY_PATH).networkError();
    await pressButton('Like, 0 likes');
    await pressButton('Unlike, 1 like');

    failLike();

    await screen.findByText(/We can’t reach Dandle/);
    expect(queryClient.getQueryData(memoryKeys.detail('memory-1')).is_liked).toBe(false);
  });

  test('the names open the list of everyone who liked it', async () => {
    const liker = buildAuthor({ id: 'user-3', display_name: 'Uncle Theo' });
    apiMock.onGet(`${MEMORY_PATH}/likes`).reply(200, { items: [liker] });
    await renderMemoryDetail({ like_count: 4, liker_names: ['Grandma', 'Dad', 'Alex'] });

    await pressButton(/^Liked by/);

    expect(await screen.findByText('Uncle Theo')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  describe('a sent comment', () => {
    beforeEach(async () => {
      const comment = buildComment({ body: 'Best day yet.' });
      await renderMemoryDetail();
      apiMock.onPost(COMMENTS_PATH).reply(201, comment);
      mockComments([comment]);
      await sendComment('  Best day yet. ');
    });

    test('is trimmed', () => {
      expect(getRequestBodies('post', COMMENTS_PATH)).toMatchObject([{ body: 'Best day yet.' }]);
    });

    test('is shown', async () => {
      expect(await screen.findByText('Best day yet.')).toBeOnTheScreen();
    });

    test('is cleared from the input', () => {
      expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
    });
  });

  test.each([
    ['whitespace', '  \n'],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('%s cannot be sent', async (_description, text) => {
    await renderMemoryDetail();

    await fillField('Add a comment', text);

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  test('every page of comments is shown', async () => {
    const firstComment = buildComment({ id: 'comment-0', body: 'First!' });
    apiMock.onGet(COMMENTS_PATH).replyOnce(200, { items: [firstComment], next_cursor: 'next' });

    await renderMemoryDetail({}, [buildComment()]);

    expect(screen.getByText('First!')).toBeOnTheScreen();
  });

  test.each([
    ['Alex', 'Alex (former member)'],
    [null, 'Former member'],
  ])('a former member with display_name=%s is labelled "%s"', async (displayName, label) => {
    const author = buildAuthor({ display_name: displayName, is_former_member: true });

    await renderMemoryDetail({}, [buildComment({ author })]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('a comment with can_delete=false has no delete button', async () => {
    await renderMemoryDetail({}, [buildComment()]);

    expect(screen.queryByRole('button', { name: /^Delete comment/ })).toBeNull();
  });

  test('a deleted comment disappears', async () => {
    await renderMemoryDetail({}, [buildComment({ can_delete: true })]);
    apiMock.onDelete('/comments/comment-1').reply(204);
    mockComments([]);

    await pressButton('Delete comment by Grandma');
    await pressButton('Delete comment');

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });
});
