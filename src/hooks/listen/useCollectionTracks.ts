import { useMemo } from 'react';

import { useFeed } from '@/hooks/feed/useFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AudioTrack } from '@/lib/feed/types';
import { getDownloadStatus, listTracksWithStatus } from '@/lib/listen/downloadQueue';
import { selectVisibleTracks, type TrackCollection } from '@/lib/listen/tracks';

import { useDownloads } from './useDownloads';

interface CollectionTracks {
  /** The tracks that can play now. */
  tracks: readonly AudioTrack[];
  /** The number of the feed's tracks that are not saved. */
  unsavedCount: number;
}

export function useCollectionTracks(collection: TrackCollection): CollectionTracks {
  const allFeedTracks = useFeed()?.tracks;
  const downloads = useDownloads();
  const isOnline = useIsOnline();
  // Memoized apart from `downloads`, so that a download leaves the list's data identical.
  const feedTracks = useMemo(
    () => (allFeedTracks ?? []).filter((track) => track.collection === collection),
    [allFeedTracks, collection],
  );

  return useMemo(() => {
    const savedTracks = listTracksWithStatus(downloads, 'saved').filter(
      (track) => track.collection === collection,
    );
    return {
      tracks: selectVisibleTracks(feedTracks, savedTracks, isOnline),
      unsavedCount: feedTracks.filter((track) => getDownloadStatus(downloads, track) !== 'saved')
        .length,
    };
  }, [collection, downloads, feedTracks, isOnline]);
}
