import { View } from 'react-native';

/** A test reports playback with `fireEvent(player, 'play')` or `fireEvent(player, 'error')`. */
export function FakeVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}
