import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useRetryUpload, useUploadProgress } from '../../hooks/useUploadQueue';
import AppText from '../AppText';
import Icon from '../Icon';
import MediaPill from '../media/MediaPill';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';

const PENDING_MARKS = [{ icon: 'clock-outline', text: 'Pending' }];

const PendingMark = () => {
  const styles = useThemedStyles(createStyles);
  return <MediaPill marks={PENDING_MARKS} style={styles.pending} />;
};

const UploadProgress = ({ memoryId }) => {
  const styles = useThemedStyles(createStyles);
  const progress = useUploadProgress(memoryId) ?? 0;

  return (
    <View style={styles.progress}>
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {`${Math.round(progress * 100)}%`}
      </AppText>
      <ProgressBar progress={progress} label="Upload progress" />
    </View>
  );
};

const RetryButton = ({ memoryId }) => {
  const styles = useThemedStyles(createStyles);
  const retryUpload = useRetryUpload();

  return (
    <Touchable aria-label="Retry upload" onPress={() => retryUpload(memoryId)} style={styles.retry}>
      <Icon name="refresh" color="onError" />
    </Touchable>
  );
};

const STATE_COMPONENTS = { pending: PendingMark, uploading: UploadProgress, failed: RetryButton };

/** The state of a queued memory, centred on its tile. */
const UploadOverlay = ({ tile }) => {
  const styles = useThemedStyles(createStyles);
  const StateComponent = STATE_COMPONENTS[tile.upload_state];

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StateComponent memoryId={tile.id} />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    pending: { position: 'relative', minHeight: 28, paddingHorizontal: 10 },
    progress: {
      width: 80,
      gap: SPACING.xs,
      padding: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    retry: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.error,
    },
  });

export default UploadOverlay;
