import { formatNameList } from './counts';
import { formatDate, formatShortDate } from './dates';

/** An empty `childIds` selects every child, as it does in the API. */
export const getSearchedChildren = (children, childIds) =>
  childIds.length === 0 ? children : children.filter((child) => childIds.includes(child.id));

const formatDateBounds = ({ from, to }) => {
  if (from && from === to) {
    return formatDate(from);
  }
  if (from && to) {
    return `${formatShortDate(from)} – ${formatShortDate(to)}`;
  }
  if (from) {
    return `From ${formatShortDate(from)}`;
  }
  return to && `Until ${formatShortDate(to)}`;
};

/** '“duck” · Mia and Leo · 1 Jan 2024 – 30 Jun 2024 · Bath time' */
export const formatSearchSummary = (filters, searchedChildren, album) =>
  [
    filters.search_text && `“${filters.search_text}”`,
    formatNameList(searchedChildren.map((child) => child.name)),
    formatDateBounds(filters),
    album?.title,
  ]
    .filter(Boolean)
    .join(' · ');

/** Suggests a change to the narrowest filter of a search that found nothing. */
export const getEmptySearchHint = ({ search_text: text, album_id: albumId, from, to }) => {
  if (text) {
    return 'Check the spelling, or try fewer words.';
  }
  if (from || to) {
    return 'Try a wider range of dates.';
  }
  return albumId ? 'Try another album, or any album.' : 'There are no memories to search yet.';
};
