import type { AudioTrack } from '@/lib/feed/types';
import type { AudioStatus, PlaybackPhase } from '@/lib/services/audioPlayer';

import { type Downloads, getDownloadStatus } from './downloadQueue';
import { getTrackKey } from './tracks';

export interface Playback extends AudioStatus {
  tracks: readonly AudioTrack[];
  index: number;
  /** The entry of `tracks` at `index`. */
  track: AudioTrack;
}

/** True while the play button shows Pause. */
export function isActivePhase(phase: PlaybackPhase | undefined): boolean {
  return phase === 'playing' || phase === 'loading';
}

/** The phase of `track`, or undefined when it is not the current track. */
export function getTrackPhase(
  playback: Playback | null,
  track: AudioTrack,
): PlaybackPhase | undefined {
  return playback && getTrackKey(playback.track) === getTrackKey(track)
    ? playback.phase
    : undefined;
}

export function canPlayTrack(track: AudioTrack, downloads: Downloads, isOnline: boolean): boolean {
  return isOnline || getDownloadStatus(downloads, track) === 'saved';
}

/** The nearest index after (`step` 1) or before (`step` -1) the current one that can play. */
export function findAdjacentIndex(
  { tracks, index }: Pick<Playback, 'tracks' | 'index'>,
  step: 1 | -1,
  canPlay: (track: AudioTrack) => boolean,
): number | null {
  for (let candidateIndex = index + step; ; candidateIndex += step) {
    const track = tracks[candidateIndex];
    if (!track) {
      return null;
    }
    if (canPlay(track)) {
      return candidateIndex;
    }
  }
}
