import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildTrack } from '@test/builders/track';
import { createServicesWithTracks, listTrackFileNames, restartServices } from '@test/listen';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

const CHOIR_URL = '/listen?collection=choir';
const TRACKS = [
  buildTrack(1, { title: 'Cherubic Hymn', sizeBytes: 6_000_000 }),
  buildTrack(2, { title: 'O Gladsome Light', sizeBytes: 2_700_000 }),
];

async function openChoir() {
  return renderApp({ url: CHOIR_URL, services: await createServicesWithTracks(TRACKS) });
}

async function openSettings() {
  act(() => router.push('/settings'));
  await advanceTime();
}

test('acceptance 10: a downloaded choir track plays offline', async () => {
  const services = await openChoir();
  await press('Download Cherubic Hymn');
  await setOnline(services, false);

  await press(/^Play Cherubic Hymn/);

  expect(services.audioPlayer.getPlayingSource().uri).toMatch(/^file:.*track-1\.mp3$/);
  expect(screen.getByText('3:00 · Playing')).toBeVisible();
});

test('acceptance 10: a downloaded track plays after a launch offline', async () => {
  const firstServices = await openChoir();
  await press('Download Cherubic Hymn');
  await setOnline(firstServices, false);
  screen.unmount();
  const services = await renderApp({ url: CHOIR_URL, services: restartServices(firstServices) });

  await press(/^Play Cherubic Hymn/);

  expect(services.audioPlayer.getPlayingSource().uri).toMatch(/^file:/);
});

test('acceptance 10: deleting a track frees its listed size', async () => {
  const services = await openChoir();
  await press('Download all · 8.7 MB');
  expect(screen.getByText('3:00 · Saved · 6.0 MB')).toBeVisible();

  await press('Delete Cherubic Hymn');
  await press('Delete');

  await openSettings();
  expect(screen.getByText('2.7 MB used')).toBeVisible();
  expect(await listTrackFileNames(services)).toEqual([expect.stringContaining('track-2')]);
});
