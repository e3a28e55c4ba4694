import { getThumbnailCacheKey } from '../utils/imageCacheKeys';
import Avatar from './Avatar';
import RemoteImage from './RemoteImage';

/** A child's photo in a circle, or the child's initial when there is no photo. */
const ChildAvatar = ({ child, size = 44 }) =>
  child.photo ? (
    <RemoteImage
      path={child.photo.thumbnail_url}
      cacheKey={getThumbnailCacheKey(child.photo)}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  ) : (
    <Avatar name={child.name} size={size} tone="accent" />
  );

export default ChildAvatar;
