import { useState } from 'react';

/** Returns `RefreshControl` props whose spinner follows a pull, never a background refetch. */
export const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, onRefresh };
};
