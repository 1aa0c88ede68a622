import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { FEED_CACHE_PATH } from '@/lib/feed/feedCache';
import { getListenQueues } from '@/lib/listen/listenQueues';
import { buildTracks } from '@test/builders/track';
import { createServicesWithTracks, flushPromises, listTrackFileNames } from '@test/listen';
import { press, renderApp } from '@test/renderApp';

async function openSettingsWithSavedTracks(count) {
  const tracks = buildTracks(count);
  const services = await createServicesWithTracks(tracks);
  await getListenQueues(services).downloadQueue.add(tracks);
  await flushPromises();
  return renderApp({ url: '/settings', services });
}

test('shows the number and the size of the saved recordings', async () => {
  await openSettingsWithSavedTracks(2);

  expect(screen.getByText('2 saved recordings · 4.0 MB')).toBeVisible();
});

test('counts the recordings, the feed, the saved images and the image cache as used', async () => {
  const services = await createServicesWithTracks(buildTracks(1));
  await renderApp({ url: '/listen?collection=choir', services });
  await press('Download Track 1');
  services.fileStore.files.get(FEED_CACHE_PATH).sizeBytes = 400_000;
  services.fileStore.files.set('images/icon.jpg', { sizeBytes: 1_000_000 });
  services.imageCache.getSizeBytes.mockResolvedValue(30_000_000);

  act(() => router.push('/settings'));

  expect(await screen.findByText('33.4 MB used')).toBeVisible();
});

test('Clear downloads deletes every recording after confirmation', async () => {
  const services = await openSettingsWithSavedTracks(2);
  await press('Clear downloads');

  await press('Clear');

  expect(screen.getByText('No saved recordings')).toBeVisible();
  expect(await listTrackFileNames(services)).toEqual([]);
});

test('Keep deletes nothing', async () => {
  const services = await openSettingsWithSavedTracks(2);
  await press('Clear downloads');

  await press('Keep');

  expect(await listTrackFileNames(services)).toHaveLength(2);
});

test('Clear downloads is disabled while nothing is saved', async () => {
  await openSettingsWithSavedTracks(0);

  expect(screen.getByRole('button', { name: 'Clear downloads' })).toBeDisabled();
});
