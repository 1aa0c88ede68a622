import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Picture } from '@/components/ui/Picture';
import { ScreenScroll } from '@/components/ui/Screen';
import { artwork } from '@/constants/artwork';
import { radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useFeed } from '@/hooks/feed/useFeed';
import { useCanPlay } from '@/hooks/listen/useCanPlay';
import { usePlayback } from '@/hooks/listen/usePlayback';
import type { AudioTrack } from '@/lib/feed/types';
import { COLLECTION_LABELS } from '@/lib/listen/tracks';

import { DownloadCard } from './DownloadCard';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

/** The height of everything but the cover at 100% text, system bars included. */
const CONTROLS_HEIGHT = 500;
/** The same with large text or with the failure notice. */
const TALL_CONTROLS_HEIGHT = 625;
const MIN_COVER_SIZE = 120;
const MAX_COVER_SIZE = 420;

export function NowPlaying({ track }: { track: AudioTrack }): ReactElement {
  const { isLargeText } = useTheme();
  const { width, height } = useWindowDimensions();
  const monasteryName = useFeed()?.monastery.name;
  const canPlay = useCanPlay();
  const hasFailed = usePlayback(({ phase }) => phase === 'failed');

  // The cover gives way, so that the controls are on screen without scrolling.
  const freeHeight = height - (hasFailed || isLargeText ? TALL_CONTROLS_HEIGHT : CONTROLS_HEIGHT);
  const coverSize = Math.min(
    Math.max(freeHeight, MIN_COVER_SIZE),
    width - 2 * spacing.xl,
    MAX_COVER_SIZE,
  );

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      {freeHeight > 0 && (
        <Picture
          source={artwork.lamp}
          style={[styles.cover, { width: coverSize, height: coverSize }]}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant={isLargeText ? 'barTitle' : 'display'} align="center">
          {track.title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center" maxScale={maxTextScales.caption}>
          {monasteryName || COLLECTION_LABELS[track.collection].title}
        </AppText>
      </View>
      {hasFailed && (
        <NoticeBanner
          tone="rubric"
          icon="alert-circle-outline"
          title="This recording could not play"
          message={
            canPlay(track)
              ? 'Check your connection and try again.'
              : 'You are offline, and it is not saved on this phone.'
          }
        />
      )}
      <View style={styles.controls}>
        <SeekBar durationSec={track.durationSec} />
        <TransportControls />
      </View>
      <DownloadCard track={track} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.xl },
  cover: { alignSelf: 'center', borderRadius: radii.sheet, boxShadow: shadows.floating },
  titles: { gap: spacing.xs, paddingTop: spacing.xs },
  controls: { gap: spacing.sm },
});
