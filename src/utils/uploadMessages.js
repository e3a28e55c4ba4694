import { VISIBILITIES } from '../constants/visibility';
import { formatCount, formatMediaCounts } from './counts';

/** '3 photos', '1 video' or '3 photos and 1 video' */
export const formatItemCounts = (items) => {
  const videoCount = items.filter((item) => item.kind === 'video').length;
  return formatMediaCounts(items.length - videoCount, videoCount);
};

export const formatSaveLabel = (visibility) =>
  visibility === 'parents'
    ? 'Save for parents only'
    : `Save and share with ${VISIBILITIES[visibility].label}`;

const REFUSAL_FORMATTERS = {
  tooLong: (count) =>
    `${formatCount(count, 'video was', 'videos were')} left out. Videos can be up to 3 minutes long, so trim a longer one first.`,
  movedToLibrary: () =>
    'Videos can be up to 3 minutes long, so we saved that one to your phone’s library. Trim it there, then add it.',
  unsupported: (count) =>
    `${formatCount(count, 'file was', 'files were')} left out. Only photos and videos can be added.`,
  duplicate: (count) => `We skipped ${count} that you’d already chosen.`,
  overLimit: (count) =>
    `There wasn’t room for the last ${count === 1 ? 'one' : count}. Add the rest after saving these.`,
};

/** Explains why picked assets were left out of a draft. Returns '' when there is no reason. */
export const formatRefusals = (reasons) =>
  [...new Set(reasons)]
    .map((reason) => REFUSAL_FORMATTERS[reason](reasons.filter((other) => other === reason).length))
    .join('\n');
