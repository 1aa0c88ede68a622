import { Image } from 'expo-image';

import type { ImageCache } from '@/lib/services/imageCache';

export function createImageCache(): ImageCache {
  return { hasImage: async (uri) => (await Image.getCachePathAsync(uri)) !== null };
}
