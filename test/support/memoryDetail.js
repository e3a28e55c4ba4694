import { screen } from '@testing-library/react-native';

import MemoryDetailScreen from '../../src/screens/memories/MemoryDetailScreen';
import { apiMock } from './apiMock';
import { buildMemory } from './builders/memories';
import { fillField, pressButton } from './interactions';
import { renderScreen } from './renderScreen';

export const MEMORY_PATH = '/memories/memory-1';
export const COMMENTS_PATH = `${MEMORY_PATH}/comments`;

export const mockComments = (comments) =>
  apiMock.onGet(COMMENTS_PATH).reply(200, { items: comments, next_cursor: null });

export const renderMemoryDetail = async (memoryFields, comments = []) => {
  apiMock.onGet(MEMORY_PATH).reply(200, buildMemory(memoryFields));
  mockComments(comments);
  const result = await renderScreen(MemoryDetailScreen, { params: { memoryId: 'memory-1' } });
  await screen.findByText(comments.at(-1)?.body ?? /No comments yet/);
  return result;
};

export const sendComment = async (text) => {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
};
