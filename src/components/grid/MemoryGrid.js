import { hashKey } from '@tanstack/react-query';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { refreshChildren } from '../../hooks/useChildren';
import { useOpenTile } from '../../hooks/useOpenTile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import QueryBoundary from '../QueryBoundary';
import MemoryGridSkeleton from './MemoryGridSkeleton';
import TileList from './TileList';

/**
 * The grid of the timeline, the date view, search results and albums, in all of its states.
 *
 * @param {object} props
 * @param {object} props.list The result of useChildMemoryList or useSearchResultList.
 * @param {object} [props.child] Adds this child's age to each month header.
 * @param {React.ReactNode} [props.banner] Scrolls with the tiles, above the first month.
 * @param {(tile: object) => object} [props.getTileProps] Returns further props of a MemoryTile.
 * @param {(tile: object) => void} [props.onTilePress] Replaces opening the memory.
 */
const MemoryGrid = ({
  list,
  emptyState,
  errorAction,
  hasMonthHeaders = true,
  onTilePress,
  ...tileListProps
}) => {
  const openTile = useOpenTile();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([list.query.refetch(), refreshChildren()]),
  );

  if (list.tiles.length === 0) {
    return (
      <QueryBoundary
        query={list.query}
        errorAction={errorAction}
        skeleton={<MemoryGridSkeleton hasMonthHeader={hasMonthHeaders} />}
      >
        {() => (
          <ScrollView
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.emptyContent}
          >
            {emptyState}
          </ScrollView>
        )}
      </QueryBoundary>
    );
  }

  // The key makes another child's list, or another month's, start at its top.
  return (
    <TileList
      key={hashKey(list.queryKey)}
      list={list}
      hasMonthHeaders={hasMonthHeaders}
      onTilePress={onTilePress ?? openTile}
      {...refreshProps}
      {...tileListProps}
    />
  );
};

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});

export default MemoryGrid;
