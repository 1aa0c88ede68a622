import { useIsOnline } from '@/hooks/useIsOnline';
import type { AudioTrack } from '@/lib/feed/types';
import { canPlayTrack } from '@/lib/listen/playback';

import { useDownloads } from './useDownloads';

export function useCanPlay(): (track: AudioTrack) => boolean {
  const downloads = useDownloads();
  const isOnline = useIsOnline();
  return (track) => canPlayTrack(track, downloads, isOnline);
}
