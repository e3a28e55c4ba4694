import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';

const ScrapbookCardSkeleton = () => (
  <Card style={styles.card}>
    <Skeleton width={104} height={124} radius={SPACING.xs} />
    <View style={styles.details}>
      <Skeleton width="80%" height={22} />
      <Skeleton width="55%" height={14} />
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.round} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.md },
});

export default ScrapbookCardSkeleton;
