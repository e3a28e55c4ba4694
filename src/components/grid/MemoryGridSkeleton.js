import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Skeleton from '../Skeleton';
import GridRow from './GridRow';

const renderCell = (_cellIndex, size) => <Skeleton width={size} height={size} radius={0} />;

const MemoryGridSkeleton = ({ hasMonthHeader }) => (
  <View accessible role="progressbar" aria-label="Loading memories" style={styles.container}>
    {hasMonthHeader && <Skeleton width={140} height={20} style={styles.monthHeader} />}
    <GridRow isFeatured renderCell={renderCell} />
    <GridRow renderCell={renderCell} />
    <GridRow renderCell={renderCell} />
    <GridRow renderCell={renderCell} />
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm, overflow: 'hidden' },
  monthHeader: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
});

export default MemoryGridSkeleton;
