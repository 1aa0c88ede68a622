import { PARTIAL_FILE_SUFFIX } from '@/lib/files/downloadWholeFile';
import { logError } from '@/lib/logError';
import type { ApiClient } from '@/lib/services/apiClient';
import type { FileStore } from '@/lib/services/fileStore';

import { parseFeed } from './parseFeed';
import type { ContentFeed } from './types';

export const FEED_CACHE_PATH = 'feed/feed.json';

export interface CachedFeed {
  feed: ContentFeed;
  etag: string | null;
}

/** Resolves to null when there is no usable cache; the next refresh then replaces the file. */
export async function readCachedFeed(fileStore: FileStore): Promise<CachedFeed | null> {
  try {
    const text = await fileStore.readText(FEED_CACHE_PATH);
    if (text === null) {
      return null;
    }
    const { feed, etag } = JSON.parse(text);
    return { feed: parseFeed(feed), etag };
  } catch (error) {
    logError('Reading the feed cache', error);
    return null;
  }
}

/** Stores the body as received, so that a later app version can read the items this one skips. */
async function writeCachedFeed(
  fileStore: FileStore,
  body: unknown,
  etag: string | null,
): Promise<void> {
  const partialPath = FEED_CACHE_PATH + PARTIAL_FILE_SUFFIX;
  try {
    await fileStore.writeText(partialPath, JSON.stringify({ feed: body, etag }));
    await fileStore.moveFile(partialPath, FEED_CACHE_PATH);
  } catch (error) {
    // With a full disk the new feed is still shown, and the previous cache file stays whole.
    logError('Writing the feed cache', error);
  }
}

/** Revalidates `cachedFeed`. Rejects, leaving the cache as it is, unless a valid feed arrives. */
export async function revalidateFeed(
  apiClient: ApiClient,
  fileStore: FileStore,
  cachedFeed: CachedFeed | null,
): Promise<CachedFeed | null> {
  const response = await apiClient.fetchFeed(cachedFeed?.etag ?? null);
  if (!response.isModified) {
    return cachedFeed;
  }
  const feed = parseFeed(response.body);
  await writeCachedFeed(fileStore, response.body, response.etag);
  return { feed, etag: response.etag };
}
