// A signed URL changes every hour, so an image is cached under the id of its media item or photo.

export const getThumbnailCacheKey = ({ id }) => `${id}:thumbnail`;

export const getFullSizeCacheKey = ({ id }) => `${id}:full`;
