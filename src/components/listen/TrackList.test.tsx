import { act, screen } from 'expo-router/testing-library';

import * as textStyles from '@/hooks/useTextStyle';
import { buildTracks } from '@test/builders/track';
import { createServicesWithTracks, holdNextDownload } from '@test/listen';
import { advanceTime, press, renderApp } from '@test/renderApp';

import * as downloadText from './downloadText';

const TRACKS = buildTracks(1500);

let services;

/** Runs `action` and resolves to the rows and the number of texts that it rendered. */
async function measureRenders(action) {
  // Each render of a row formats its status, and each render of a text reads its style.
  const rowSpy = jest.spyOn(downloadText, 'formatDownloadStatus');
  const textSpy = jest.spyOn(textStyles, 'useTextStyle');
  await action();
  await advanceTime();
  const rowTitles = [...new Set(rowSpy.mock.calls.map(([track]) => track.title))];
  const textCount = textSpy.mock.calls.length;
  rowSpy.mockRestore();
  textSpy.mockRestore();
  return { rowTitles, textCount };
}

function reportPosition(positionSec) {
  act(() => services.audioPlayer.emitStatus({ positionSec }));
}

beforeEach(async () => {
  services = await createServicesWithTracks(TRACKS);
  await renderApp({ url: '/listen?collection=choir', services });
});

test('mounts only the visible rows of 1,500 tracks', () => {
  expect(screen.getByText('1500 recordings')).toBeVisible();
  expect(screen.getAllByText(/^Track \d+$/).length).toBeLessThan(25);
});

test('playback progress re-renders no row and no text of the list', async () => {
  await press('Play all');

  const renders = await measureRenders(() => reportPosition(30));

  expect(renders).toEqual({ rowTitles: [], textCount: 0 });
});

test('playback progress re-renders only the two times of the player', async () => {
  await press('Play all');
  await press(/^Open the player/);

  const renders = await measureRenders(() => reportPosition(30));

  expect(renders).toEqual({ rowTitles: [], textCount: 2 });
});

test('a track change re-renders only the two rows that it concerns', async () => {
  await press('Play all');

  const { rowTitles } = await measureRenders(() =>
    act(async () => services.audioPlayer.emitStatus({ phase: 'finished' })),
  );

  expect(rowTitles).toEqual(['Track 1', 'Track 2']);
});

test('download progress re-renders only its own row', async () => {
  const transfer = holdNextDownload(services);
  await press('Download Track 3');

  const renders = await measureRenders(() => act(() => transfer.writeBytes(1_240_000)));

  expect(renders).toEqual({ rowTitles: ['Track 3'], textCount: 2 });
  expect(screen.getByText('3:00 · Downloading 62%')).toBeVisible();
});

test('the start and the end of a download re-render no other row', async () => {
  const { rowTitles } = await measureRenders(() => press('Download Track 3'));

  expect(rowTitles).toEqual(['Track 3']);
});
