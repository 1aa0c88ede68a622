import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageCache } from '@/lib/services/imageCache';

export function createImageCache(): ImageCache {
  return {
    hasImage: async (uri) => (await Image.getCachePathAsync(uri)) !== null,
    // expo-image reports no size. Its files are in the app's cache directory, with little else.
    getSizeBytes: async () => Paths.cache.size ?? 0,
  };
}
