import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import type { AudioTrack } from '@/lib/feed/types';
import { getTrackKey } from '@/lib/listen/tracks';

import { DeleteTrackDialog } from './DeleteTrackDialog';
import { TrackRow } from './TrackRow';

interface TrackListProps extends Omit<FlashListProps<AudioTrack>, 'data' | 'renderItem'> {
  tracks: readonly AudioTrack[];
}

export function TrackList({ tracks, ...listProps }: TrackListProps): ReactElement {
  // Held here, because the list recycles its rows.
  const [trackToDelete, setTrackToDelete] = useState<AudioTrack | null>(null);

  return (
    <>
      <FlashList
        data={tracks}
        keyExtractor={getTrackKey}
        renderItem={({ item, index }) => (
          <TrackRow track={item} tracks={tracks} index={index} onRequestDelete={setTrackToDelete} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {trackToDelete && (
        <DeleteTrackDialog track={trackToDelete} onClose={() => setTrackToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
