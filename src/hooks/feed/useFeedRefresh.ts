import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { revalidateFeed } from '@/lib/feed/feedCache';

import { CACHED_FEED_KEY, getCachedFeedOptions } from './useFeed';

interface FeedRefresh {
  /** The time of the last successful revalidation, or 0. */
  refreshedAt: number;
  isRefreshing: boolean;
  hasFailed: boolean;
  /** Resolves to false when the server gave no valid feed. */
  refreshFeed: () => Promise<boolean>;
}

/** Revalidates the feed when first used, and again on each `refreshFeed` call. */
export function useFeedRefresh(): FeedRefresh {
  const { apiClient, fileStore } = useServices();
  const queryClient = useQueryClient();
  const { dataUpdatedAt, isFetching, isError, refetch } = useQuery({
    queryKey: ['feedRefresh'],
    retryOnMount: false,
    async queryFn() {
      const cachedFeed = await queryClient.ensureQueryData(getCachedFeedOptions(fileStore));
      const currentFeed = await revalidateFeed(apiClient, fileStore, cachedFeed);
      queryClient.setQueryData(CACHED_FEED_KEY, currentFeed);
      return null;
    },
  });

  return {
    refreshedAt: dataUpdatedAt,
    isRefreshing: isFetching,
    hasFailed: isError,
    refreshFeed: async () => (await refetch({ cancelRefetch: false })).isSuccess,
  };
}
