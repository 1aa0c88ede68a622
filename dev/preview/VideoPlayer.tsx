import type { ReactElement } from 'react';

import type { VideoPlayerProps } from '@/lib/services/videoPlayer';

export function PreviewVideoPlayer({
  uri,
  label,
  onPlay,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <video
      aria-label={label}
      src={uri}
      autoPlay
      controls
      playsInline
      onPlay={() => onPlay()}
      onError={() => onError()}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
