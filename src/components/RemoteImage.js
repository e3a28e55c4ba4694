import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '../api/client';
import { queryClient } from '../api/queryClient';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsReconnecting } from '../hooks/useIsReconnecting';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Icon from './Icon';

const FADE_DURATION_MS = 120;

/** A signed URL that was fetched more recently than this cannot have expired. */
const FRESH_URL_AGE_MS = 60_000;

const refreshSignedUrls = () =>
  queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({ state }) =>
        Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt) > FRESH_URL_AGE_MS,
    },
    { cancelRefetch: false },
  );

/**
 * An image at a signed `path`, cached on disk by `cacheKey` because the path changes every hour.
 * A failed load refetches the active queries, which brings a new `path` if this one has expired.
 * The image at `placeholderPath` shows until then.
 */
const RemoteImage = ({
  path,
  cacheKey,
  placeholderPath,
  placeholderCacheKey,
  label,
  contentFit = 'cover',
  style,
  ...imageProps
}) => {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const isReconnecting = useIsReconnecting();
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  // A new path or a new connection makes a new attempt.
  const attemptKey = `${isOnline && !isReconnecting}:${path}`;
  const hasFailed = failedAttemptKey === attemptKey;
  const placeholder = placeholderPath && {
    uri: resolveMediaUrl(placeholderPath),
    cacheKey: placeholderCacheKey,
  };

  const handleError = () => {
    setFailedAttemptKey(attemptKey);
    if (isOnline) {
      refreshSignedUrls();
    }
  };

  if (hasFailed && !placeholder) {
    return (
      <View style={[styles.tinted, styles.fallback, style]}>
        <Icon name="image-outline" size={20} color="outlineStrong" />
      </View>
    );
  }

  return (
    <Image
      source={hasFailed ? placeholder : { uri: resolveMediaUrl(path), cacheKey }}
      placeholder={placeholder}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      transition={FADE_DURATION_MS}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      onError={handleError}
      style={[contentFit === 'cover' && styles.tinted, style]}
      {...imageProps}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tinted: { backgroundColor: colors.skeleton },
    fallback: { alignItems: 'center', justifyContent: 'center' },
  });

export default RemoteImage;
