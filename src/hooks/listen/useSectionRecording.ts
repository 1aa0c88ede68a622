import { useRouter } from 'expo-router';

import { useListenQueues } from '@/context/ListenProvider';
import { useFeed } from '@/hooks/feed/useFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { canPlayTrack, getTrackPhase, isActivePhase } from '@/lib/listen/playback';

import { useStoreValue } from './useStoreValue';

/**
 * The recordings of a prayer section, or null when none can play now. `play` also opens the player,
 * because the reader has no mini player.
 */
export function useSectionRecording(sectionId: string): { play: () => void } | null {
  const router = useRouter();
  const { downloadQueue, playbackQueue } = useListenQueues();
  const isOnline = useIsOnline();
  const tracks = useFeed()?.tracks.filter((track) => track.prayerSectionId === sectionId) ?? [];
  const firstPlayableIndex = useStoreValue(downloadQueue.downloads, (downloads) =>
    tracks.findIndex((track) => canPlayTrack(track, downloads, isOnline)),
  );

  function play(): void {
    const playback = playbackQueue.playback.getState();
    const phase = tracks.map((track) => getTrackPhase(playback, track)).find(Boolean);
    if (phase === undefined || phase === 'finished') {
      playbackQueue.playTracks(tracks, firstPlayableIndex);
    } else if (!isActivePhase(phase)) {
      playbackQueue.togglePlayback();
    }
    router.navigate('/player');
  }

  return firstPlayableIndex === -1 ? null : { play };
}
