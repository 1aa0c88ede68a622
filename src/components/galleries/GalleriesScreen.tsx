import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingFeed } from '@/components/feed/MissingFeed';
import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useFeed } from '@/hooks/feed/useFeed';

import { AlbumList } from './AlbumList';
import { VideoList } from './VideoList';

const SEGMENTS = [
  { value: 'photos', label: 'Photos', icon: 'image-multiple-outline' },
  { value: 'videos', label: 'Videos', icon: 'play-box-outline' },
] as const;

export function GalleriesScreen(): ReactElement {
  const feed = useFeed();
  const [segment, setSegment] = useState<'photos' | 'videos'>('photos');

  return (
    <ScreenWithTabBar activeTab="monastery">
      <TopBar title="Galleries" />
      {feed ? (
        <>
          <View style={styles.segments}>
            <SegmentedControl segments={SEGMENTS} selectedValue={segment} onChange={setSegment} />
          </View>
          {segment === 'photos' ? (
            <AlbumList feedAlbums={feed.albums} />
          ) : (
            <VideoList videos={feed.videos} />
          )}
        </>
      ) : (
        <ScreenScroll>
          <MissingFeed subject="The galleries" />
        </ScreenScroll>
      )}
    </ScreenWithTabBar>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
