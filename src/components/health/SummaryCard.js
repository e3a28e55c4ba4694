import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import Skeleton from '../Skeleton';

/** A link card with a one-line summary, which is undefined while it loads. */
const SummaryCard = ({ title, icon, tone, summary, emphasisColor, onPress }) => {
  const isCompact = useIsCompactLayout();
  const isFullWidth = useIsLargeText();

  return (
    <Card
      label={summary ? `${title}, ${summary}` : title}
      onPress={onPress}
      style={[styles.card, isFullWidth ? styles.fullWidth : styles.halfWidth]}
    >
      <View style={[styles.header, (isFullWidth || !isCompact) && styles.inlineHeader]}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
      {summary ? (
        <AppText
          variant={emphasisColor ? 'label' : 'bodySmall'}
          color={emphasisColor ?? 'textSecondary'}
        >
          {summary}
        </AppText>
      ) : (
        <Skeleton width={100} height={20} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
  header: { gap: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
});

export default SummaryCard;
