import { screen } from 'expo-router/testing-library';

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

test('shows the size and the number of the saved recordings', async () => {
  await openSettingsWithSavedTracks(2);

  expect(screen.getByText('4.0 MB used')).toBeVisible();
  expect(screen.getByText('2 saved recordings')).toBeVisible();
});

test('Clear downloads deletes every recording after confirmation', async () => {
  const services = await openSettingsWithSavedTracks(2);
  await press('Clear downloads');

  await press('Clear');

  expect(screen.getByText('0 KB used')).toBeVisible();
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
