import type { ImageCache } from '@/lib/services/imageCache';

/** A page cannot query the HTTP cache, but an image that loads while offline came from it. */
export function createPreviewImageCache(): ImageCache {
  return {
    hasImage: (uri) =>
      new Promise((resolve) => {
        const image = new Image();
        image.onload = () => resolve(true);
        image.onerror = () => resolve(false);
        image.src = uri;
      }),
    // The HTTP cache belongs to the browser and does not count as the app's storage.
    getSizeBytes: async () => 0,
  };
}
