import { Image } from 'expo-image';

import RemoteImage from '../RemoteImage';

/** A photo from the server, or a draft's local `{ uri }`. Other props go to the image. */
const AnswerPhoto = ({ photo, isThumbnail = false, label, ...imageProps }) => {
  if (photo.uri) {
    return (
      <Image
        source={{ uri: photo.uri }}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        {...imageProps}
      />
    );
  }

  const thumbnailCacheKey = `${photo.id}:thumbnail`;
  const sourceProps = isThumbnail
    ? { path: photo.thumbnail_url, cacheKey: thumbnailCacheKey }
    : {
        path: photo.url,
        cacheKey: photo.id,
        placeholderPath: photo.thumbnail_url,
        placeholderCacheKey: thumbnailCacheKey,
      };

  return <RemoteImage label={label} {...sourceProps} {...imageProps} />;
};

export default AnswerPhoto;
