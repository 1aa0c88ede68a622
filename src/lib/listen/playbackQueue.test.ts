import { buildTrack, buildTracks } from '@test/builders/track';
import { createServicesWithTracks, flushPromises, restartServices } from '@test/listen';
import { expectLoggedErrors } from '@test/loggedErrors';

import { getListenQueues } from './listenQueues';

const TRACKS = buildTracks(3);
const [first, , third] = TRACKS;
const LONG_TRACK = buildTrack(4, { durationSec: 1800 });

let services;

const getQueue = () => getListenQueues(services).playbackQueue;
const getPlayback = () => getQueue().playback.getState();
const getPlayingSource = () => services.audioPlayer.getPlayingSource();

async function runCommand(name, ...args) {
  getQueue()[name](...args);
  await flushPromises();
}

async function emitStatus(status) {
  services.audioPlayer.emitStatus(status);
  await flushPromises();
}

async function changeDownloads(method, tracks) {
  await getListenQueues(services).downloadQueue[method](tracks);
  await flushPromises();
}

beforeEach(async () => {
  services = await createServicesWithTracks(TRACKS);
});

test('streams a track that is not saved, and names it for the lock screen', async () => {
  await runCommand('playTracks', TRACKS, 0);

  expect(getPlayingSource()).toEqual({
    uri: 'https://monastery.example.org/media/track-1.mp3',
    title: 'Track 1',
    artist: 'Monastery choir',
    startPositionSec: 0,
  });
});

test('advances with no screen mounted and no timer running', async () => {
  jest.useFakeTimers();
  await runCommand('playTracks', TRACKS, 0);

  await emitStatus({ phase: 'finished' });

  expect(getPlayingSource().title).toBe('Track 2');
});

test('stops after the last track', async () => {
  await runCommand('playTracks', TRACKS, 2);

  await emitStatus({ phase: 'finished', positionSec: 180 });

  expect(getPlayback()).toMatchObject({ phase: 'finished', index: 2, positionSec: 0 });
  expect(services.audioPlayer.stop).toHaveBeenCalled();
});

test('starts only the last of two tracks chosen in quick succession', async () => {
  getQueue().playTracks(TRACKS, 0);
  await runCommand('playNext');

  expect(services.audioPlayer.start.mock.calls.map(([{ title }]) => title)).toEqual(['Track 2']);
});

test.each(['close', 'togglePlayback'])('%s cancels a track that has not started', async (name) => {
  getQueue().playTracks(TRACKS, 0);
  await runCommand(name);

  expect(getPlayingSource()).toBeNull();
});

test('follows a pause made by the system', async () => {
  await runCommand('playTracks', TRACKS, 0);

  await emitStatus({ phase: 'paused' });

  expect(getPlayback().phase).toBe('paused');
});

test.each([
  [1, 0],
  [30, 1],
])('Previous at %i s of index 1 plays index %i from its start', async (positionSec, index) => {
  await runCommand('playTracks', TRACKS, 1);
  await emitStatus({ positionSec });

  await runCommand('playPrevious');

  expect(getPlayback()).toMatchObject({ index, positionSec: 0 });
});

test.each([
  [10, -15, 0],
  [10, 15, 25],
  [170, 15, 180],
])('a skip from %i s by %i s seeks to %i s', async (positionSec, offsetSec, expectedSec) => {
  await runCommand('playTracks', TRACKS, 0);
  await emitStatus({ positionSec });

  await runCommand('seekBy', offsetSec);

  expect(services.audioPlayer.seekTo).toHaveBeenCalledWith(expectedSec);
});

describe('a long track', () => {
  beforeEach(async () => {
    await runCommand('playTracks', [LONG_TRACK], 0);
    await emitStatus({ positionSec: 600 });
  });

  test('resumes after the process was killed during playback', async () => {
    services = restartServices(services);

    await runCommand('playTracks', [LONG_TRACK], 0);

    expect(getPlayingSource().startPositionSec).toBe(600);
  });

  test('resumes at the exact position after another track', async () => {
    await emitStatus({ positionSec: 604 });
    await runCommand('playTracks', TRACKS, 0);

    await runCommand('playTracks', [LONG_TRACK], 0);

    expect(getPlayingSource().startPositionSec).toBe(604);
  });

  test('starts at 0 after it was heard to its end', async () => {
    await emitStatus({ phase: 'finished' });

    await runCommand('playTracks', [LONG_TRACK], 0);

    expect(getPlayingSource().startPositionSec).toBe(0);
  });
});

describe('a failure', () => {
  test('is retried from the last position', async () => {
    await runCommand('playTracks', TRACKS, 0);
    await emitStatus({ positionSec: 40 });
    await emitStatus({ phase: 'failed', positionSec: 0 });

    await runCommand('togglePlayback');

    expect(getPlayingSource().startPositionSec).toBe(40);
  });

  test('includes a player that refuses to start', async () => {
    expectLoggedErrors('Controlling the audio player');
    services.audioPlayer.start.mockRejectedValue(new Error('Session activation failed'));

    await runCommand('playTracks', TRACKS, 0);

    expect(getPlayback().phase).toBe('failed');
  });
});

describe('offline', () => {
  test('skips tracks that are not saved', async () => {
    await changeDownloads('add', [first, third]);
    await runCommand('playTracks', TRACKS, 0);
    services.networkMonitor.setOnline(false);

    await emitStatus({ phase: 'finished' });

    expect(getPlayingSource()).toMatchObject({
      title: 'Track 3',
      uri: expect.stringMatching(/^file:/),
    });
  });

  test('lets a stream play from its buffer', async () => {
    await runCommand('playTracks', TRACKS, 0);

    services.networkMonitor.setOnline(false);
    await emitStatus({ positionSec: 5 });

    expect(getPlayback().phase).toBe('playing');
  });

  test('fails a stream whose buffer runs out', async () => {
    await runCommand('playTracks', TRACKS, 0);
    services.networkMonitor.setOnline(false);

    await emitStatus({ phase: 'loading', positionSec: 40 });

    expect(getPlayback()).toMatchObject({ phase: 'failed', positionSec: 40 });
  });

  test('continues a stalled stream from the file that was saved meanwhile', async () => {
    await runCommand('playTracks', TRACKS, 0);
    await changeDownloads('add', [first]);
    services.networkMonitor.setOnline(false);

    await emitStatus({ phase: 'loading', positionSec: 40 });

    expect(getPlayingSource()).toMatchObject({
      uri: expect.stringMatching(/^file:/),
      startPositionSec: 40,
    });
  });
});

describe('deleting the file that is playing', () => {
  beforeEach(async () => {
    await changeDownloads('add', [first]);
    await runCommand('playTracks', TRACKS, 0);
    await emitStatus({ positionSec: 40 });
  });

  test('continues as a stream', async () => {
    await changeDownloads('remove', [first]);

    expect(getPlayingSource()).toMatchObject({
      uri: expect.stringMatching(/^https:/),
      startPositionSec: 40,
    });
  });

  test('stops the audio offline', async () => {
    services.networkMonitor.setOnline(false);

    await changeDownloads('remove', [first]);

    expect(getPlayingSource()).toBeNull();
  });

  test('keeps a paused track at its position', async () => {
    await runCommand('togglePlayback');

    await changeDownloads('remove', [first]);

    expect(getPlayback()).toMatchObject({ phase: 'paused', positionSec: 40 });
  });
});
