import type { Album } from '@/lib/feed/types';
import type { Services } from '@/lib/services/services';

/**
 * Reduces `album` to the photos whose full image is cached; null when there are none. The full
 * images also serve as cover and thumbnails, because those may have been evicted separately.
 */
export async function getCachedAlbum(
  { apiClient, imageCache }: Pick<Services, 'apiClient' | 'imageCache'>,
  album: Album,
): Promise<Album | null> {
  const cachedFlags = await Promise.all(
    album.photos.map((photo) => imageCache.hasImage(apiClient.resolveMediaUrl(photo.url))),
  );
  const photos = album.photos
    .filter((_, index) => cachedFlags[index])
    .map((photo) => ({ ...photo, thumbUrl: photo.url }));

  return photos[0] ? { ...album, coverUrl: photos[0].url, photos } : null;
}
