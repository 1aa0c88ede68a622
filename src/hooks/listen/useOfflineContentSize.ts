import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { FEED_CACHE_PATH } from '@/lib/feed/feedCache';
import { IMAGE_DIRECTORY } from '@/lib/feed/savedImages';
import { sumSizeBytes } from '@/lib/listen/tracks';
import type { Services } from '@/lib/services/services';

const FEED_DIRECTORY = FEED_CACHE_PATH.slice(0, FEED_CACHE_PATH.indexOf('/'));

async function measureOfflineContent({ fileStore, imageCache }: Services): Promise<number> {
  const feedFiles = await fileStore.listFiles(FEED_DIRECTORY);
  const imageFiles = await fileStore.listFiles(IMAGE_DIRECTORY);
  return sumSizeBytes([...feedFiles, ...imageFiles]) + (await imageCache.getSizeBytes());
}

/** The bytes of the cached feed, the saved images and the image cache, measured on each mount. */
export function useOfflineContentSize(): number | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['offlineContentSize'],
    queryFn: () => measureOfflineContent(services),
    staleTime: 0,
  }).data;
}
