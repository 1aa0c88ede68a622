import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { revalidateFeed } from '@/lib/feed/feedCache';

import { CACHED_FEED_KEY, getCachedFeedOptions } from './useFeed';

interface FeedRefresh {
  /** The time of the last successful revalidation, or 0. */
  refreshedAt: number;
  isRefreshing: boolean;
  /** True from the first failure on, also while a retry runs. */
  hasFailed: boolean;
  /** Resolves to false when the server gave no valid feed. */
  refreshFeed: () => Promise<boolean>;
}

/** Revalidates the feed when first used, and again on each `refreshFeed` call. */
export function useFeedRefresh(): FeedRefresh {
  const { apiClient, fileStore } = useServices();
  const queryClient = useQueryClient();
  const { dataUpdatedAt, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: ['feedRefresh'],
    meta: { needsNetwork: true },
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
    hasFailed: errorUpdateCount > 0,
    refreshFeed: async () => (await refetch({ cancelRefetch: false })).isSuccess,
  };
}
