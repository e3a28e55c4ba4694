import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useRetryUpload, useUploadProgress } from '../../hooks/useUploadQueue';
import Icon from '../Icon';
import MediaPill from '../media/MediaPill';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';

const PENDING_MARKS = [{ icon: 'clock-outline', text: 'Pending' }];
const HELD_MARKS = [{ icon: 'pencil-outline', text: 'On hold' }];

const PendingMark = () => {
  const styles = useThemedStyles(createStyles);
  return <MediaPill marks={PENDING_MARKS} style={styles.pill} />;
};

const HeldMark = () => {
  const styles = useThemedStyles(createStyles);
  return <MediaPill marks={HELD_MARKS} style={styles.pill} />;
};

const UploadProgress = ({ memoryId }) => {
  const styles = useThemedStyles(createStyles);
  const progress = useUploadProgress(memoryId) ?? 0;

  return (
    <View style={styles.progress}>
      <Icon name="cloud-upload-outline" size={16} color="primary" />
      <View style={styles.progressBar}>
        <ProgressBar tone="primary" progress={progress} label="Upload progress" />
      </View>
    </View>
  );
};

const RetryButton = ({ memoryId }) => {
  const styles = useThemedStyles(createStyles);
  const retryUpload = useRetryUpload();

  return (
    <Touchable aria-label="Retry upload" onPress={() => retryUpload(memoryId)} style={styles.retry}>
      <View style={styles.retryDisc}>
        <Icon name="refresh" size={22} color="onError" />
      </View>
    </Touchable>
  );
};

const STATE_COMPONENTS = {
  pending: PendingMark,
  held: HeldMark,
  uploading: UploadProgress,
  failed: RetryButton,
};

/** The state of a queued memory, centred on its tile. It fits between the smallest tile's marks. */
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
    pill: { position: 'relative', minHeight: 28, paddingHorizontal: 10 },
    progress: {
      width: 84,
      height: 28,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 10,
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    progressBar: { flex: 1 },
    retry: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
    retryDisc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.error,
    },
  });

export default UploadOverlay;
