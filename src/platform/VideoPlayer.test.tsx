import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const VIDEO_URI = 'https://monastery.example.org/media/bells.mp4';

function renderPlayer() {
  const listeners = {};
  const player = {
    play: jest.fn(),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: () => delete listeners[eventName] };
    },
  };
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  const callbacks = { onPlay: jest.fn(), onError: jest.fn() };
  render(<VideoPlayer uri={VIDEO_URI} label="Bells" {...callbacks} />);
  return { player, listeners, ...callbacks };
}

test('plays the URI on mount', () => {
  const { player } = renderPlayer();

  expect(useVideoPlayer).toHaveBeenCalledWith(VIDEO_URI, expect.any(Function));
  expect(player.play).toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('on isPlaying %s, calls onPlay %i times', (isPlaying, expectedCallCount) => {
  const { listeners, onPlay } = renderPlayer();

  listeners.playingChange({ isPlaying });

  expect(onPlay).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['error', 1],
  ['loading', 0],
])('on status %s, calls onError %i times', (status, expectedCallCount) => {
  const { listeners, onError } = renderPlayer();

  listeners.statusChange({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
