import { buildArticle } from '@test/builders/article';
import { buildEmptyFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';

import { listSavedImageUris, syncSavedImages } from './savedImages';

function syncImages({ apiClient, fileStore }, images) {
  return syncSavedImages(apiClient, fileStore, {
    ...buildEmptyFeed(),
    articles: [buildArticle({ images })],
  });
}

async function listSavedNames({ fileStore }) {
  return Object.keys(await listSavedImageUris(fileStore));
}

test('downloads an image once', async () => {
  const services = await createFakeServices();

  await syncImages(services, ['/media/a.jpg']);
  await syncImages(services, ['/media/a.jpg']);

  expect(services.fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

test('deletes an image that the feed no longer uses', async () => {
  const services = await createFakeServices();
  await syncImages(services, ['/media/a.jpg']);

  await syncImages(services, ['/media/b.jpg']);

  expect(await listSavedNames(services)).toEqual(['_media_b.jpg']);
});

test('saves the other images when one download fails', async () => {
  const services = await createFakeServices();
  services.fileStore.downloadFile.mockRejectedValueOnce(new Error('status 404'));
  expectLoggedErrors('Saving image /media/a.jpg');

  await syncImages(services, ['/media/a.jpg', '/media/b.jpg']);

  expect(await listSavedNames(services)).toEqual(['_media_b.jpg']);
});
