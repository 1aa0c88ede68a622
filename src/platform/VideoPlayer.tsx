import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/lib/services/videoPlayer';

export function VideoPlayer({ uri, label, onPlay, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());

  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && onPlay());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

  return (
    <VideoView
      aria-label={label}
      player={player}
      nativeControls
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
