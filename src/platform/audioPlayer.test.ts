import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from 'expo-audio';

import { flushPromises } from '@test/listen';
import { expectLoggedErrors } from '@test/loggedErrors';

import appConfig from '../../app.config';
import { createAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const SOURCE = { uri: 'file:///hymn.mp3', title: 'Hymn', artist: 'Choir', startPositionSec: 0 };
const UNLOADED = { isLoaded: false, playing: false, isBuffering: true, currentTime: 0 };
const READY = { isLoaded: true, playing: false, isBuffering: false, currentTime: 0 };
const PLAYING = { ...READY, playing: true };

let nativePlayer;
let player;
let statuses;

function createNativeMock() {
  return {
    currentStatus: UNLOADED,
    get isLoaded() {
      return this.currentStatus.isLoaded;
    },
    get currentTime() {
      return this.currentStatus.currentTime;
    },
    addListener: jest.fn(),
    replace: jest.fn(() => {
      nativePlayer.currentStatus = UNLOADED;
    }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
  };
}

/** Changes the native player's state to `state` and sends an event with the `event` fields. */
async function emitNativeStatus(state, event = {}) {
  nativePlayer.currentStatus = state;
  const [[, listener]] = nativePlayer.addListener.mock.calls;
  listener({ ...state, didJustFinish: false, error: null, ...event });
  await flushPromises();
}

async function startPlaying() {
  await player.start(SOURCE);
  await emitNativeStatus(PLAYING);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativePlayer = createNativeMock();
  jest.mocked(createNativePlayer).mockReturnValue(nativePlayer);
  player = createAudioPlayer();
  statuses = [];
  player.subscribe((status) => statuses.push(status));
});

test('the build enables background playback and no recording', () => {
  expect(appConfig.plugins).toContainEqual([
    'expo-audio',
    expect.objectContaining({ enableBackgroundPlayback: true, recordAudioAndroid: false }),
  ]);
});

test('creates no native player before the first track', () => {
  player.pause();
  player.stop();

  expect(createNativePlayer).not.toHaveBeenCalled();
});

test('plays every track on one native player that keeps its audio session', async () => {
  await player.start(SOURCE);
  await player.start(SOURCE);

  expect(jest.mocked(createNativePlayer).mock.calls).toEqual([
    [null, { keepAudioSessionActive: true }],
  ]);
  expect(nativePlayer.play).toHaveBeenCalledTimes(2);
});

test('applies the background audio mode on every play', async () => {
  const mode = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  };
  await player.start(SOURCE);
  player.pause();

  await player.resume();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([[mode], [mode]]);
});

test('activates the lock-screen controls on play', async () => {
  await player.start(SOURCE);

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Hymn', artist: 'Choir' },
    expect.objectContaining({ showSeekBackward: true, showSeekForward: true }),
  );
});

test('keeps the lock-screen session for the next track and changes its title', async () => {
  await startPlaying();
  await emitNativeStatus(READY, { didJustFinish: true });

  await player.start({ ...SOURCE, title: 'Next' });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
    title: 'Next',
    artist: 'Choir',
  });
});

test('removes the lock-screen controls on stop and restores them on the next start', async () => {
  await startPlaying();

  player.stop();
  await player.start(SOURCE);

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalledTimes(1);
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});

test('does not play after a pause that arrives while the audio mode is applied', async () => {
  const started = player.start(SOURCE);
  player.pause();
  await started;

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

describe('with a start position', () => {
  beforeEach(() => player.start({ ...SOURCE, startPositionSec: 600 }));

  test('neither seeks nor plays on a late event of the previous source', async () => {
    await emitNativeStatus(UNLOADED, PLAYING);

    expect(nativePlayer.seekTo).not.toHaveBeenCalled();
    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test('seeks exactly and then plays once the source is loaded', async () => {
    await emitNativeStatus(READY);

    expect(nativePlayer.seekTo.mock.calls).toEqual([[600, 0, 0]]);
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test('reports that position while loading', () => {
    expect(statuses).toEqual([{ phase: 'loading', positionSec: 600 }]);
  });
});

test.each([
  ['progress', PLAYING, {}, 'playing'],
  ['a pause by the system', READY, {}, 'paused'],
  ['an empty buffer on iOS', { ...READY, isBuffering: true }, {}, 'loading'],
  ['an empty buffer on Android', { ...UNLOADED, playing: true }, {}, 'loading'],
  ['the end of the track', READY, { didJustFinish: true }, 'finished'],
])('reports %s', async (_case, state, event, phase) => {
  await startPlaying();

  await emitNativeStatus({ ...state, currentTime: 12 }, event);

  expect(statuses.at(-1)).toEqual({ phase, positionSec: 12 });
});

test('reports a resume from the lock screen', async () => {
  await startPlaying();
  player.pause();

  await emitNativeStatus(PLAYING);

  expect(statuses.at(-1).phase).toBe('playing');
});

test('reports an error as the last status of its source', async () => {
  expectLoggedErrors('Audio playback');
  await startPlaying();

  await emitNativeStatus(UNLOADED, { error: 'Source error' });
  await emitNativeStatus(UNLOADED);

  expect(statuses.map(({ phase }) => phase)).toEqual(['loading', 'playing', 'failed']);
});

test('pauses a stopped player that the system resumes', async () => {
  await startPlaying();
  player.stop();
  nativePlayer.pause.mockClear();

  await emitNativeStatus(PLAYING);

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});
