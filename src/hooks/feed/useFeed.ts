import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { type CachedFeed, readCachedFeed } from '@/lib/feed/feedCache';
import type { CalendarStyle, ContentFeed } from '@/lib/feed/types';
import type { FileStore } from '@/lib/services/fileStore';

import { getSavedImagesOptions } from './useSavedImages';

export const CACHED_FEED_KEY = ['cachedFeed'];

export function getCachedFeedOptions(fileStore: FileStore): UseQueryOptions<CachedFeed | null> {
  return queryOptions<CachedFeed | null>({
    queryKey: CACHED_FEED_KEY,
    async queryFn({ client }) {
      // Without the list of saved images, the first render would request them from the server.
      const [cachedFeed] = await Promise.all([
        readCachedFeed(fileStore),
        client.prefetchQuery(getSavedImagesOptions(fileStore)),
      ]);
      return cachedFeed;
    },
    // A deep comparison of a large feed costs more than the renders that it would save.
    structuralSharing: false,
  });
}

/** The last valid feed: undefined while the cache is read, null before the first download. */
export function useFeed(): ContentFeed | null | undefined {
  const { fileStore } = useServices();
  const { data } = useQuery(getCachedFeedOptions(fileStore));
  return data && data.feed;
}

export function useCalendarStyle(): CalendarStyle {
  return useFeed()?.calendarStyle ?? 'julian';
}
