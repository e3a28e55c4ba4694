import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNearbyPageQuery } from '../../hooks/useMemoryList';
import { useToday } from '../../hooks/useToday';
import { formatAgeInMonth } from '../../utils/ages';
import { buildGridRows, GRID_COLUMN_COUNT } from '../../utils/gridRows';
import PagedListFooter from '../PagedListFooter';
import GridRow from './GridRow';
import MemoryTile from './MemoryTile';
import MonthHeader from './MonthHeader';
import StickyHeaderBackground from './StickyHeaderBackground';

// A page is fetched when it comes within this many rows of the first visible row.
const NEARBY_ROW_COUNT = 15;
const VIEWABILITY_CONFIG = { minimumViewTime: 50 };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

const getNearbyTiles = (rows, rowIndex) =>
  rows
    .slice(Math.max(rowIndex - NEARBY_ROW_COUNT, 0), rowIndex + NEARBY_ROW_COUNT)
    .flatMap((row) => row.tiles);

/** The recycling list of a MemoryGrid that has tiles. */
const TileList = ({
  list,
  child,
  banner,
  hasMonthHeaders,
  getTileProps,
  onTilePress,
  onMonthPress,
  ...flashListProps
}) => {
  const today = useToday();
  const containerRef = useRef(null);
  const listRef = useRef(null);
  const [screenOffset, setScreenOffset] = useState(0);
  const [visibleRowIndex, setVisibleRowIndex] = useState(0);

  const hasBanner = Boolean(banner);
  const rows = useMemo(
    () => buildGridRows(list.tiles, { hasMonthHeaders, hasBanner }),
    [list.tiles, hasMonthHeaders, hasBanner],
  );
  const headerIndices = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'month' ? [rowIndex] : [])),
    [rows],
  );
  const pageQuery = useNearbyPageQuery(list, getNearbyTiles(rows, visibleRowIndex));
  useScrollToTop(listRef);

  const handleLayout = () => containerRef.current.measureInWindow((_x, y) => setScreenOffset(y));

  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.length > 0) {
      setVisibleRowIndex(viewableItems[0].index);
    }
  }, []);

  const renderHeader = (month, isSticky) => {
    const age = child && formatAgeInMonth(child, month, today);
    const header = <MonthHeader month={month} age={age} onPress={onMonthPress} />;
    if (!isSticky) {
      return header;
    }
    return <StickyHeaderBackground screenOffset={screenOffset}>{header}</StickyHeaderBackground>;
  };

  const renderTiles = ({ type, tiles }) => (
    <GridRow
      isFeatured={type === 'featured'}
      columnCount={type === 'wide' ? tiles.length : GRID_COLUMN_COUNT}
      renderCell={(cellIndex, size) =>
        cellIndex < tiles.length && (
          <MemoryTile
            tile={tiles[cellIndex]}
            size={size}
            isLarge={type === 'wide' || (type === 'featured' && cellIndex === 0)}
            onPress={onTilePress}
            {...getTileProps?.(tiles[cellIndex])}
          />
        )
      }
    />
  );

  // The banner is a row because the sticky header would cover a ListHeaderComponent that loads late.
  const renderRow = ({ item: row, target }) => {
    if (row.type === 'banner') {
      return banner;
    }
    if (row.type === 'month') {
      return renderHeader(row.month, target === 'StickyHeader');
    }
    return renderTiles(row);
  };

  return (
    <View
      ref={containerRef}
      onLayout={handleLayout}
      style={[styles.container, !hasMonthHeaders && styles.topMargin]}
    >
      <FlashList
        ref={listRef}
        testID="memory-grid"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={headerIndices}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        ListFooterComponent={
          <PagedListFooter
            isLoading={pageQuery.isFetching}
            error={pageQuery.error}
            onRetry={pageQuery.refetch}
          />
        }
        {...flashListProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  topMargin: { marginTop: SPACING.sm },
});

export default TileList;
