import { getFullSizeCacheKey, getThumbnailCacheKey } from '../../utils/imageCacheKeys';
import RemoteImage from '../RemoteImage';

const getSourceProps = (media, isFullSize) => {
  const thumbnailKey = getThumbnailCacheKey(media);
  if (!media.thumbnail_url) {
    // A queued file is the original, which iOS would otherwise decode and cache at its full size.
    return { source: media.local_uri, cachePolicy: 'none', enforceEarlyResizing: true };
  }
  if (isFullSize && media.kind === 'image') {
    return {
      path: media.url,
      cacheKey: getFullSizeCacheKey(media),
      placeholderPath: media.thumbnail_url,
      placeholderCacheKey: thumbnailKey,
    };
  }
  return { path: media.thumbnail_url, cacheKey: thumbnailKey };
};

/**
 * A photo or a video's poster, from the server or from the upload queue. recyclingKey does not
 * change when the upload ends, so the local file stays on screen until the served one has loaded.
 */
const MediaImage = ({ media, isFullSize = false, ...imageProps }) => (
  <RemoteImage recyclingKey={media.id} {...getSourceProps(media, isFullSize)} {...imageProps} />
);

export default MediaImage;
