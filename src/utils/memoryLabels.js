import { formatCount, formatMemoryCount, formatNameList } from './counts';
import {
  countDaysBetween,
  countMonthsBetween,
  formatDate,
  getDateOfTimestamp,
  MONTHS_PER_YEAR,
} from './dates';

const TYPE_LABELS = { photo: 'Photo', video: 'Video', note: 'Note' };
const UPLOAD_STATE_LABELS = {
  pending: 'waiting to upload',
  held: 'upload on hold until you finish editing',
  uploading: 'uploading',
  failed: 'upload failed',
};

/** Everything that a tile shows, for screen readers: 'Photo, 10 May 2024, 5 items, parents only'. */
export const formatTileLabel = (tile, childName) =>
  [
    TYPE_LABELS[tile.type],
    formatDate(tile.taken_on),
    childName,
    tile.story_excerpt,
    tile.media_count > 1 && formatCount(tile.media_count, 'item'),
    tile.visibility === 'parents' && 'parents only',
    UPLOAD_STATE_LABELS[tile.upload_state],
  ]
    .filter(Boolean)
    .join(', ');

/** display_name is null once the author's account is deleted. */
export const formatAuthorName = (author) => {
  if (author.display_name === null) {
    return 'Former member';
  }
  return author.is_former_member ? `${author.display_name} (former member)` : author.display_name;
};

export const formatAddedBy = (author) =>
  `added by ${author.display_name === null ? 'a former member' : formatAuthorName(author)}`;

/** 'You, Grandma and 4 others' */
export const formatLikers = (memory) => {
  const names = memory.is_liked ? ['You', ...memory.liker_names] : memory.liker_names;
  return names.length > 0
    ? formatNameList(names, memory.like_count)
    : formatCount(memory.like_count, 'like');
};

/** '3 months ago' or '2 years ago' */
export const formatAnniversary = (date, today) => {
  const monthCount = countMonthsBetween(date, today);
  return monthCount < MONTHS_PER_YEAR
    ? `${formatCount(monthCount, 'month')} ago`
    : `${formatCount(Math.floor(monthCount / MONTHS_PER_YEAR), 'year')} ago`;
};

/** '10 May 2024, 2 memories' */
export const formatDayLabel = (date, memoryCount) =>
  `${formatDate(date)}, ${formatMemoryCount(memoryCount)}`;

/** 'Photo 2 of 5' */
export const formatMediaLabel = (media, index) =>
  `${media[index].kind === 'video' ? 'Video' : 'Photo'} ${index + 1} of ${media.length}`;

/** '28 days left' */
export const formatTimeUntilErased = (deletedTile, today) => {
  const dayCount = countDaysBetween(today, getDateOfTimestamp(deletedTile.erases_at));
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last day';
};
