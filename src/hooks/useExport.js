import { useMutation, useQuery } from '@tanstack/react-query';

import { resolveMediaUrl } from '../api/client';
import { createExportLink, getExportSummary } from '../services/exportService';
import { childKeys } from './useChildren';

export const useExportSummaryQuery = (childId) =>
  useQuery({
    queryKey: [...childKeys.detail(childId), 'export'],
    queryFn: () => getExportSummary(childId),
    staleTime: 0,
  });

/** Creates a download link and passes its absolute URL to `consumeUrl`. */
export const useExportLinkMutation = (childId, consumeUrl) =>
  useMutation({
    mutationFn: async () => {
      const link = await createExportLink(childId);
      await consumeUrl(resolveMediaUrl(link.url));
    },
  });
