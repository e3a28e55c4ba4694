import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GRID_COLUMN_COUNT } from '../../utils/gridRows';

const GAP = 2;

/** Lays out up to three square cells. `renderCell(cellIndex, size)` draws each one. */
const GridRow = ({ isFeatured = false, columnCount = GRID_COLUMN_COUNT, renderCell }) => {
  const { width } = useWindowDimensions();
  const size = (width - GAP * (columnCount - 1)) / columnCount;

  return (
    <View style={styles.row}>
      {renderCell(0, isFeatured ? 2 * size + GAP : size)}
      <View style={isFeatured ? styles.stackedCells : styles.inlineCells}>
        {renderCell(1, size)}
        {renderCell(2, size)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  stackedCells: { gap: GAP },
  inlineCells: { flexDirection: 'row', gap: GAP },
});

export default GridRow;
