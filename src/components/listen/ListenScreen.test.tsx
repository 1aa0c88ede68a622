import { act, screen, within } from 'expo-router/testing-library';

import { buildFeed } from '@test/builders/feed';
import { buildTrack, buildTracks } from '@test/builders/track';
import { createFakeApiClient } from '@test/fakes/apiClient';
import { createFakeServices } from '@test/fakes/services';
import {
  createServicesWithTracks,
  holdNextDownload,
  listTrackFileNames,
  restartServices,
} from '@test/listen';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

const CHOIR_URL = '/listen?collection=choir';
const TRACKS = [...buildTracks(3), buildTrack(4, { collection: 'prayer' })];

async function openChoir(tracks = TRACKS) {
  return renderApp({ url: CHOIR_URL, services: await createServicesWithTracks(tracks) });
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^(Play|Pause) Track/ })
    .map((row) => within(row).getByText(/^Track/).props.children);
}

test("Home's Choir tile opens the choir's tracks", async () => {
  await renderApp({ services: await createServicesWithTracks(TRACKS) });

  await press('Choir');

  expect(listTitles()).toEqual(['Track 1', 'Track 2', 'Track 3']);
});

test('keeps the chosen collection after a visit to another tab', async () => {
  await renderApp({ url: '/listen', services: await createServicesWithTracks(TRACKS) });
  await press('Choir', 'tab');

  await press('Home', 'tab');
  await press('Listen', 'tab');

  expect(listTitles()).toEqual(['Track 1', 'Track 2', 'Track 3']);
});

test('a press on the playing row pauses it', async () => {
  await openChoir();
  await press('Play all');

  await press(/^Pause Track 1/);

  expect(screen.getByText('3:00 · Paused')).toBeVisible();
});

test('the queue advances after the whole app is unmounted', async () => {
  const { audioPlayer } = await openChoir();
  await press('Play all');
  screen.unmount();

  audioPlayer.emitStatus({ phase: 'finished' });
  await advanceTime(0);

  expect(audioPlayer.getPlayingSource().title).toBe('Track 2');
});

test('a remounted app shows the track that kept playing', async () => {
  const services = await openChoir();
  await press('Play all');
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByRole('button', { name: /^Open the player: Track 1/ })).toBeVisible();
});

test('Stop downloads cancels the batch', async () => {
  holdNextDownload(await openChoir());
  await press(/^Download all/);

  await press('Stop downloads');

  expect(screen.getAllByText('3:00 · 2.0 MB')).toHaveLength(3);
});

describe('a connection cut at 50%', () => {
  beforeEach(async () => {
    expectLoggedErrors('Downloading track');
    const transfer = holdNextDownload(await openChoir());
    await press('Download Track 1');
    act(() => transfer.writeBytes(1_000_000));
    await act(async () => transfer.fail('Connection reset'));
    await advanceTime();
  });

  test('shows the failure and no check mark', () => {
    expect(screen.getByText('3:00 · Download failed')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete Track 1' })).toBeNull();
  });

  test('is repaired by Retry', async () => {
    await press('Retry downloading Track 1');

    expect(screen.getByText('3:00 · Saved · 2.0 MB')).toBeVisible();
  });
});

describe('offline', () => {
  test('lists only saved tracks and counts the others', async () => {
    const services = await openChoir();
    await press('Download Track 2');

    await setOnline(services, false);

    expect(listTitles()).toEqual(['Track 2']);
    expect(screen.getByText('Offline — showing saved items')).toBeVisible();
    expect(screen.getByText(/^2 more recordings will appear/)).toBeVisible();
  });

  test('says that nothing is saved', async () => {
    await setOnline(await openChoir(), false);

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('offers Retry on a first launch', async () => {
    await renderApp({ url: CHOIR_URL, services: await createFakeServices({ isOnline: false }) });

    expect(screen.getByText('The recordings did not load')).toBeVisible();
  });
});

describe('a saved track that the editor removed', () => {
  let services;

  beforeEach(async () => {
    const firstServices = await openChoir();
    await press('Download Track 1');
    screen.unmount();
    const feed = buildFeed({ version: 999, tracks: [] });
    services = restartServices(firstServices);
    services.apiClient = createFakeApiClient(services.networkMonitor, feed);
    await renderApp({ url: CHOIR_URL, services });
  });

  test('still plays', async () => {
    await press(/^Play Track 1/);

    expect(services.audioPlayer.getPlayingSource().uri).toMatch(/^file:/);
  });

  test('is deleted after a warning that it cannot be downloaded again', async () => {
    await press('Delete Track 1');
    expect(screen.getByText(/cannot download it again/)).toBeVisible();

    await press('Delete');

    expect(await listTrackFileNames(services)).toEqual([]);
    expect(screen.getByText('No recordings yet')).toBeVisible();
  });
});

describe('when the stored downloads cannot be read', () => {
  let services;
  let readSpy;

  beforeEach(async () => {
    expectLoggedErrors('Restoring the downloads');
    services = await createServicesWithTracks(TRACKS);
    readSpy = jest.spyOn(services.database, 'getAllAsync');
    readSpy.mockRejectedValue(new Error('disk I/O error'));
    await renderApp({ url: CHOIR_URL, services });
  });

  test('tracks still stream', async () => {
    await press('Play all');

    expect(services.audioPlayer.getPlayingSource().uri).toMatch(/^https:/);
  });

  test('the notice reads them again', async () => {
    readSpy.mockRestore();

    await press(/Your saved recordings did not open/);

    expect(screen.queryByText('Your saved recordings did not open')).toBeNull();
  });
});
