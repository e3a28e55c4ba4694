import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { exportScrapbook } from '../scrapbook/exportScrapbook';
import { getAnsweredEntries } from '../utils/recordBook';
import { childrenQueryOptions } from './useChildren';
import { fetchRecordBook } from './useRecordBook';

/** Builds and shares the PDF. `progress` is `{ preparedCount, photoCount }`, or null at the start. */
export const useScrapbookExport = (childId) => {
  const device = useDevice();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  const exportMutation = useMutation({
    mutationFn: async (signal) => {
      // The signed photo URLs in the cache may have expired.
      const [children, entries] = await Promise.all([
        queryClient.fetchQuery({ ...childrenQueryOptions, staleTime: 0 }),
        fetchRecordBook(childId),
      ]);
      await exportScrapbook(device, {
        child: children.find(({ id }) => id === childId),
        entries: getAnsweredEntries(entries),
        onProgress: setProgress,
        signal,
      });
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const startExport = () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setProgress(null);
    exportMutation.mutate(abortControllerRef.current.signal);
  };

  const cancelExport = () => {
    abortControllerRef.current?.abort();
    exportMutation.reset();
  };

  return {
    startExport,
    cancelExport,
    progress,
    isExporting: exportMutation.isPending,
    error: exportMutation.error,
  };
};
