import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { useCanPlay } from '@/hooks/listen/useCanPlay';
import { usePlayback } from '@/hooks/listen/usePlayback';
import { useIsOnline } from '@/hooks/useIsOnline';

import { TrackList } from './TrackList';

/** The rows that fit on a small phone. A later current track is scrolled into view. */
const VISIBLE_ROW_COUNT = 6;

function QueuedTracks(): ReactElement {
  const isOnline = useIsOnline();
  const canPlay = useCanPlay();
  const queuedTracks = usePlayback(({ tracks }) => tracks) ?? [];
  const currentTrack = usePlayback(({ track }) => track);
  const tracks = isOnline ? queuedTracks : queuedTracks.filter(canPlay);
  const currentIndex = tracks.findIndex((track) => track === currentTrack);

  return (
    <TrackList
      tracks={tracks}
      initialScrollIndex={currentIndex >= VISIBLE_ROW_COUNT ? currentIndex : undefined}
    />
  );
}

interface QueueSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function QueueSheet({ isVisible, onClose }: QueueSheetProps): ReactElement {
  return (
    <BottomSheet hasOwnScroll title="Playlist" isVisible={isVisible} onClose={onClose}>
      <QueuedTracks />
    </BottomSheet>
  );
}
