import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { fetchAddedItems } from '../uploads/addedItems';

const getAddedItemsQueryOptions = (queue, items) => {
  const fingerprints = items.flatMap((item) => item.fingerprint ?? []);
  return queryOptions({
    queryKey: ['added-items', fingerprints],
    queryFn: () => fetchAddedItems(queue, fingerprints),
    staleTime: 0,
    gcTime: 0,
  });
};

/** Returns the latest result of `fetchAddedItems` for `items`, which is only for display. */
export const useAddedItems = (queue, items, { enabled }) =>
  useQuery({
    ...getAddedItemsQueryOptions(queue, items),
    enabled,
    placeholderData: keepPreviousData,
  }).data ?? [];

export const refetchAddedItems = (queue, items) =>
  queryClient.fetchQuery(getAddedItemsQueryOptions(queue, items));
