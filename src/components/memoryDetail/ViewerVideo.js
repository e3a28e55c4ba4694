import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '../../api/client';
import { SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AlertText from '../AlertText';
import Button from '../Button';

/** Plays a video. `onError` should refetch `item`; a new signed URL makes a new attempt. */
const ViewerVideo = ({ item, label, onError }) => {
  const styles = useThemedStyles(createStyles);
  const { VideoPlayer } = useDevice();
  const isFocused = useIsFocused();
  const [failedUrl, setFailedUrl] = useState(null);

  const handleError = () => {
    setFailedUrl(item.url);
    onError();
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {failedUrl === item.url ? (
        <View style={styles.failure}>
          <AlertText color="onOverlay" align="center">
            This video didn’t play. Check your connection and try again.
          </AlertText>
          <Button variant="secondary" label="Try again" onPress={() => setFailedUrl(null)} />
        </View>
      ) : (
        <VideoPlayer
          uri={resolveMediaUrl(item.url)}
          isActive={isFocused}
          accessibilityLabel={label}
          onError={handleError}
          style={styles.player}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { justifyContent: 'center', backgroundColor: colors.mediaBackground },
    player: { width: '100%', height: '100%' },
    failure: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  });

export default ViewerVideo;
