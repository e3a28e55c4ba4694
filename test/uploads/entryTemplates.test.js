import { buildDailyTemplates, buildMemoryTemplates } from '../../src/uploads/entryTemplates';
import { buildChild } from '../support/builders/accounts';

const buildItems = (itemCount, capturedOn) =>
  Array.from({ length: itemCount }, () => ({ kind: 'image', capturedOn }));

const buildDraft = (overrides) => ({
  story: '',
  items: [],
  albumIdByChildId: {},
  visibility: 'parents',
  ...overrides,
});

test('splits a day of 45 items into memories of at most 20', () => {
  const draft = buildDraft({ items: buildItems(45, '2024-05-10') });

  const templates = buildDailyTemplates(draft, [buildChild()]);

  expect(templates.map(({ items }) => items.length)).toEqual([20, 20, 5]);
});

test('keeps the story with the day of the first item', () => {
  const items = [...buildItems(1, '2024-05-10'), ...buildItems(1, '2024-06-01')];

  const templates = buildDailyTemplates(buildDraft({ items, story: 'Picnic' }), [buildChild()]);

  expect(templates.map(({ memory }) => memory)).toMatchObject([
    { taken_on: '2024-06-01', story: '' },
    { taken_on: '2024-05-10', story: 'Picnic' },
  ]);
});

test('puts each child’s memory only in that child’s album', () => {
  const draft = buildDraft({ albumIdByChildId: { mia: 'album-1' } });

  const templates = buildMemoryTemplates(draft, [
    buildChild({ id: 'mia' }),
    buildChild({ id: 'leo' }),
  ]);

  expect(templates.map(({ memory }) => memory.album_id)).toEqual(['album-1', null]);
});

test('creates a follower’s memory with visibility all', () => {
  const [template] = buildMemoryTemplates(buildDraft(), [buildChild({ role: 'family' })]);

  expect(template.memory.visibility).toBe('all');
});
