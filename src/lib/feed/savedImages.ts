import { downloadWholeFile, getFileNameForUrl } from '@/lib/files/downloadWholeFile';
import { logError } from '@/lib/logError';
import type { ApiClient } from '@/lib/services/apiClient';
import type { FileStore } from '@/lib/services/fileStore';

import type { ContentFeed } from './types';

export const IMAGE_DIRECTORY = 'images';

/** Local URIs by file name; see `getFileNameForUrl`. */
export type SavedImageUris = Record<string, string>;

/** The images that must open offline. The system may evict the image cache, so they are files. */
function listImageUrlsToSave(feed: ContentFeed): string[] {
  const urls = [
    feed.monastery.imageUrl,
    ...feed.articles.flatMap((article) => article.images),
    ...feed.puzzlePhotos.map((photo) => photo.url),
  ];
  return [...new Set(urls.filter((url) => url !== null))];
}

export async function listSavedImageUris(fileStore: FileStore): Promise<SavedImageUris> {
  const files = await fileStore.listFiles(IMAGE_DIRECTORY);
  const entries = await Promise.all(
    files.map(async ({ name }) => [name, await fileStore.getFileUri(`${IMAGE_DIRECTORY}/${name}`)]),
  );
  return Object.fromEntries(entries);
}

/** Deletes the images that `feed` no longer uses and downloads the missing ones. */
export async function syncSavedImages(
  apiClient: ApiClient,
  fileStore: FileStore,
  feed: ContentFeed,
): Promise<void> {
  const urlsByName = new Map(listImageUrlsToSave(feed).map((url) => [getFileNameForUrl(url), url]));

  for (const { name } of await fileStore.listFiles(IMAGE_DIRECTORY)) {
    const isInUse = urlsByName.delete(name);
    if (!isInUse) {
      await fileStore.deleteFile(`${IMAGE_DIRECTORY}/${name}`);
    }
  }

  for (const [name, url] of urlsByName) {
    try {
      await downloadWholeFile(
        fileStore,
        apiClient.resolveMediaUrl(url),
        `${IMAGE_DIRECTORY}/${name}`,
      );
    } catch (error) {
      // The other images are still saved, and the next refresh retries this one.
      logError(`Saving image ${url}`, error);
    }
  }
}
