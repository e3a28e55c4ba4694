import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import ListCard from './ListCard';
import Skeleton from './Skeleton';

/** The loading shape of a `ListCard` with `rowCount` rows. */
const ListSkeleton = ({ rowCount = 3, style }) => (
  <ListCard accessible role="progressbar" aria-label="Loading" style={style}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={44} height={44} />
        <View style={styles.lines}>
          <Skeleton width="55%" height={14} />
          <Skeleton width="35%" height={12} />
        </View>
      </View>
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  lines: { flex: 1, gap: SPACING.sm },
});

export default ListSkeleton;
