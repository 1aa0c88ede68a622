import type { AudioTrack } from '@/lib/feed/types';
import { getFileNameForUrl } from '@/lib/files/downloadWholeFile';

export type TrackCollection = AudioTrack['collection'];

export const COLLECTION_LABELS: Record<TrackCollection, { shortTitle: string; title: string }> = {
  prayer: { shortTitle: 'Prayers', title: 'Audio prayer book' },
  choir: { shortTitle: 'Choir', title: 'Monastery choir' },
};

// Each change of a download's status looks up the key of every track in the list.
const keysByTrack = new WeakMap<AudioTrack, string>();

/**
 * Identifies a recording and names its file. The key includes the URL, so a recording that the
 * editor replaces under the same id is not mistaken for the saved one.
 */
export function getTrackKey(track: AudioTrack): string {
  let key = keysByTrack.get(track);
  if (key === undefined) {
    key = getFileNameForUrl(`${track.id}-${track.url}`);
    keysByTrack.set(track, key);
  }
  return key;
}

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((total, item) => total + item.sizeBytes, 0);
}

/**
 * The tracks that a list shows: those of the feed, then the saved ones that the feed no longer
 * has. Offline, only the saved ones. Returns `feedTracks` itself when it is the whole result.
 */
export function selectVisibleTracks(
  feedTracks: readonly AudioTrack[],
  savedTracks: readonly AudioTrack[],
  isOnline: boolean,
): readonly AudioTrack[] {
  const feedKeys = new Set(feedTracks.map(getTrackKey));
  const savedKeys = new Set(savedTracks.map(getTrackKey));
  const unlistedTracks = savedTracks.filter((track) => !feedKeys.has(getTrackKey(track)));
  const listedTracks = isOnline
    ? feedTracks
    : feedTracks.filter((track) => savedKeys.has(getTrackKey(track)));

  return unlistedTracks.length === 0 ? listedTracks : [...listedTracks, ...unlistedTracks];
}
