import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { Album } from '@/lib/feed/types';
import { getCachedAlbum } from '@/lib/galleries/cachedAlbum';

interface AvailableAlbums {
  albums: Album[];
  /** True while the cache is being checked. `albums` then holds those found so far. */
  isChecking: boolean;
}

// Each photo costs a native call, so albums are checked one at a time and listed as they are found.
const enqueueCacheCheck = createTaskQueue();

/** An album whose check failed is left out, like one that has no cached photo. */
function combineResults(results: UseQueryResult<Album | null>[]): AvailableAlbums {
  return {
    albums: results.flatMap(({ data }) => data ?? []),
    isChecking: results.some(({ isPending }) => isPending),
  };
}

/** Those of `feedAlbums` that have photos to open: offline, only the photos in the image cache. */
export function useAlbums(feedAlbums: Album[], isOnline: boolean): AvailableAlbums {
  const services = useServices();
  const cachedAlbums = useQueries({
    queries: (isOnline ? [] : feedAlbums).map((album) => ({
      queryKey: ['cachedAlbum', album.id],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        enqueueCacheCheck(async () => (signal.aborted ? null : getCachedAlbum(services, album))),
      // The cache changes while online, so a result is dropped as soon as it is unused.
      gcTime: 0,
    })),
    combine: combineResults,
  });
  const albums = useMemo(() => feedAlbums.filter(({ photos }) => photos.length > 0), [feedAlbums]);

  return isOnline ? { albums, isChecking: false } : cachedAlbums;
}
