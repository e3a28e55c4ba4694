import { addCalendarDays } from '../../../src/utils/dates';

export const buildMediaItem = ({ id = 'media-1', ...overrides } = {}) => ({
  id,
  kind: 'image',
  duration_s: null,
  url: `/media/${id}`,
  thumbnail_url: `/media/${id}/thumbnail`,
  width: 1536,
  height: 2048,
  position: 0,
  ...overrides,
});

export const buildTile = ({ id = 'memory-1', ...overrides } = {}) => ({
  id,
  child_id: 'child-1',
  type: 'photo',
  taken_on: '2024-05-10',
  created_at: '2024-05-10T12:00:00Z',
  visibility: 'family',
  album_id: null,
  story_excerpt: null,
  media_count: 1,
  like_count: 0,
  comment_count: 0,
  cover_media: buildMediaItem({ id: `${id}-cover` }),
  ...overrides,
});

export const buildNoteTile = (story, overrides) =>
  buildTile({
    type: 'note',
    story_excerpt: story,
    media_count: 0,
    cover_media: null,
    ...overrides,
  });

/** Returns tiles in the API's order, one for each day back from 31 March 2025. */
export const buildDailyTiles = (tileCount) =>
  Array.from({ length: tileCount }, (_, index) =>
    buildTile({ id: `memory-${index}`, taken_on: addCalendarDays('2025-03-31', -index) }),
  );

export const buildAuthor = (overrides) => ({
  id: 'user-1',
  display_name: 'Mum',
  is_former_member: false,
  ...overrides,
});

export const buildMemory = (overrides) => {
  const tile = buildTile(overrides);
  return {
    story: '',
    album_title: null,
    upload_state: 'ready',
    updated_at: tile.created_at,
    author_id: 'user-1',
    author: buildAuthor(),
    can_edit: true,
    is_liked: false,
    liker_names: [],
    media: tile.cover_media ? [tile.cover_media] : [],
    ...tile,
  };
};

export const buildComment = (overrides) => ({
  id: 'comment-1',
  memory_id: 'memory-1',
  body: 'That little hat!',
  created_at: '2024-05-10T13:00:00Z',
  author: buildAuthor({ id: 'user-2', display_name: 'Grandma' }),
  can_delete: false,
  ...overrides,
});

export const buildAlbum = (overrides) => ({
  id: 'album-1',
  child_id: 'child-1',
  title: 'Days out',
  cover_memory_id: null,
  created_at: '2024-05-01T12:00:00Z',
  memory_count: 0,
  cover_media: null,
  ...overrides,
});
