import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';

import { FEED_CACHE_PATH, readCachedFeed, revalidateFeed } from './feedCache';

async function createServicesWithCache() {
  const { apiClient, fileStore } = await createFakeServices();
  const cachedFeed = await revalidateFeed(apiClient, fileStore, null);
  return { apiClient, fileStore, cachedFeed };
}

test('caches a downloaded feed with its ETag', async () => {
  const { fileStore } = await createServicesWithCache();

  expect(await readCachedFeed(fileStore)).toEqual({ feed: buildFeed(), etag: '"1"' });
});

test('revalidates with the cached ETag', async () => {
  const { apiClient, fileStore, cachedFeed } = await createServicesWithCache();

  await revalidateFeed(apiClient, fileStore, cachedFeed);

  expect(apiClient.fetchFeed).toHaveBeenLastCalledWith('"1"');
});

test('returns the cached object when the feed is not modified', async () => {
  const { apiClient, fileStore, cachedFeed } = await createServicesWithCache();
  apiClient.fetchFeed.mockResolvedValue({ isModified: false });

  expect(await revalidateFeed(apiClient, fileStore, cachedFeed)).toBe(cachedFeed);
});

test('keeps the cache when the response is not a feed', async () => {
  const { apiClient, fileStore, cachedFeed } = await createServicesWithCache();
  apiClient.fetchFeed.mockResolvedValue({ isModified: true, body: { version: 2 }, etag: '"2"' });

  await expect(revalidateFeed(apiClient, fileStore, cachedFeed)).rejects.toThrow('ContentFeed');

  expect(await readCachedFeed(fileStore)).toEqual(cachedFeed);
});

test('treats a corrupt cache file as missing', async () => {
  const { fileStore } = await createFakeServices();
  await fileStore.writeText(FEED_CACHE_PATH, '{"feed": {"vers');
  expectLoggedErrors('Reading the feed cache');

  expect(await readCachedFeed(fileStore)).toBeNull();
});

test('returns the new feed when the cache cannot be written', async () => {
  const { apiClient, fileStore } = await createFakeServices();
  fileStore.writeText = () => Promise.reject(new Error('No space left on device'));
  expectLoggedErrors('Writing the feed cache');

  expect((await revalidateFeed(apiClient, fileStore, null)).feed).toEqual(buildFeed());
});
