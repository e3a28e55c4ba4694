import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';

/** The loading shape of a card with a headline and a caption above `children`. */
const HeadlineCardSkeleton = ({ children }) => (
  <Card style={styles.card}>
    <Skeleton width="45%" height={28} />
    <Skeleton width="65%" height={14} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

export default HeadlineCardSkeleton;
