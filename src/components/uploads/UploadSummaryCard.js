import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useUploadSummary } from '../../hooks/useUploadSummary';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';

/** The state of the whole upload queue in one line. It renders nothing while the queue is empty. */
const UploadSummaryCard = ({ progressHint, onPress, style }) => {
  const summary = useUploadSummary();
  if (!summary) {
    return null;
  }
  const isUploading = summary.progress !== undefined;

  return (
    <Card label={summary.title} onPress={onPress} style={[styles.card, style]}>
      <Icon name={summary.icon} size={20} color={summary.tone} />
      <View style={styles.content}>
        <AppText variant="label">{summary.title}</AppText>
        {isUploading && (
          <ProgressBar tone="primary" label="Overall progress" progress={summary.progress} />
        )}
        {isUploading && Boolean(progressHint) && (
          <AppText variant="caption" color="textSecondary">
            {progressHint}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={22} color="outlineStrong" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, gap: SPACING.xs },
});

export default UploadSummaryCard;
