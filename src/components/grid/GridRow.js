import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GRID_GAP, getTileSize } from '../../utils/gridRows';

/** Lays out up to three cells. `renderCell(cellIndex, size)` draws each one. */
const GridRow = ({ isFeatured = false, renderCell }) => {
  const size = getTileSize(useWindowDimensions().width);

  return (
    <View style={styles.row}>
      {renderCell(0, isFeatured ? 2 * size + GRID_GAP : size)}
      <View style={isFeatured ? styles.stackedCells : styles.inlineCells}>
        {renderCell(1, size)}
        {renderCell(2, size)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
  stackedCells: { gap: GRID_GAP },
  inlineCells: { flexDirection: 'row', gap: GRID_GAP },
});

export default GridRow;
