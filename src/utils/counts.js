/** formatCount(1, 'day') is '1 day'; formatCount(1200, 'memory', 'memories') is '1,200 memories'. */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;

export const formatMemoryCount = (count) => formatCount(count, 'memory', 'memories');

export const formatUnsentMemoryCount = (count) =>
  formatCount(count, 'unsent memory', 'unsent memories');

/** Names the first two of totalCount people: 'Dad', 'Dad and Nan', 'Dad, Nan and 2 others'. */
export const formatNameList = (names, totalCount = names.length) => {
  const shownNames = names.slice(0, 2);
  const otherCount = totalCount - shownNames.length;
  return otherCount > 0
    ? `${shownNames.join(', ')} and ${formatCount(otherCount, 'other')}`
    : shownNames.join(' and ');
};

/** '2 photos and 1 video'. A count of zero is omitted, so two give an empty string. */
export const formatMediaCounts = (photoCount, videoCount) =>
  [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    videoCount > 0 && formatCount(videoCount, 'video'),
  ]
    .filter(Boolean)
    .join(' and ');
