import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useOnForeground } from '@/context/useOnAppState';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { CachedFeed } from '@/lib/feed/feedCache';
import { syncSavedImages } from '@/lib/feed/savedImages';
import { logRejection } from '@/lib/logError';

import { CACHED_FEED_KEY } from './useFeed';
import { useFeedRefresh } from './useFeedRefresh';
import { SAVED_IMAGES_KEY } from './useSavedImages';

/** Revalidates the feed on launch, foreground and reconnect, and then saves its images. */
export function useFeedSync(): void {
  const { apiClient, fileStore } = useServices();
  const queryClient = useQueryClient();
  const { refreshedAt, refreshFeed } = useFeedRefresh();
  const [enqueueImageSync] = useState(createTaskQueue);

  useOnForeground(refreshFeed);
  useOnReconnect(refreshFeed);

  useEffect(() => {
    const cachedFeed = queryClient.getQueryData<CachedFeed | null>(CACHED_FEED_KEY);
    if (refreshedAt === 0 || !cachedFeed) {
      return;
    }
    const imageSync = enqueueImageSync(async () => {
      await syncSavedImages(apiClient, fileStore, cachedFeed.feed);
      await queryClient.invalidateQueries({ queryKey: SAVED_IMAGES_KEY });
    });
    logRejection('Saving the feed images', imageSync);
  }, [apiClient, enqueueImageSync, fileStore, queryClient, refreshedAt]);
}
