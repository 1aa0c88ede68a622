import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { OfflineBanner } from '@/components/ui/NoticeBanner';
import { OfflineFooter } from '@/components/ui/OfflineFooter';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ScreenTitle } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useCollectionTracks } from '@/hooks/listen/useCollectionTracks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatFileSize } from '@/lib/listen/formatFileSize';
import { COLLECTION_LABELS, sumSizeBytes, type TrackCollection } from '@/lib/listen/tracks';

import { CollectionHero } from './CollectionHero';
import { DownloadAllBar } from './DownloadAllBar';
import { NoTracks } from './NoTracks';
import { RestoreFailureNotice } from './RestoreFailureNotice';
import { TrackList } from './TrackList';

const SEGMENTS = [
  {
    value: 'prayer',
    label: COLLECTION_LABELS.prayer.shortTitle,
    icon: 'book-open-page-variant-outline',
  },
  { value: 'choir', label: COLLECTION_LABELS.choir.shortTitle, icon: 'music-clef-treble' },
] as const;

interface ListenScreenProps {
  /** From the link. Without a valid one, the screen keeps the collection that it last showed. */
  requestedCollection?: string;
}

export function ListenScreen({ requestedCollection }: ListenScreenProps): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const [collection, setCollection] = useState<TrackCollection>('prayer');
  const requestedSegment = SEGMENTS.find(({ value }) => value === requestedCollection);
  if (requestedSegment && requestedSegment.value !== collection) {
    setCollection(requestedSegment.value);
  }
  const { tracks, unsavedCount } = useCollectionTracks(collection);
  const hasTracks = tracks.length > 0;
  const isHidingTracks = !isOnline && unsavedCount > 0;

  const header = (
    <View style={styles.header}>
      <ScreenTitle title="Listen" />
      {!isOnline && <OfflineBanner />}
      <RestoreFailureNotice />
      <SegmentedControl
        segments={SEGMENTS}
        selectedValue={collection}
        onChange={(value) => router.setParams({ collection: value })}
      />
      {hasTracks && isOnline && (
        <>
          <CollectionHero collection={collection} tracks={tracks} />
          <DownloadAllBar tracks={tracks} />
        </>
      )}
      {hasTracks && !isOnline && (
        <SectionLabel title="Saved on this phone" detail={formatFileSize(sumSizeBytes(tracks))} />
      )}
    </View>
  );

  return (
    <Screen isAboveTabBar>
      <TrackList
        tracks={tracks}
        refreshControl={<FeedRefreshControl />}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoTracks isHiddenOffline={isHidingTracks} />}
        ListFooterComponent={
          hasTracks && isHidingTracks ? (
            <OfflineFooter hiddenCount={unsavedCount} itemName="recording" />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
