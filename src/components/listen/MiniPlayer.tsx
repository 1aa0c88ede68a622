import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { artwork } from '@/constants/artwork';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useListenQueues } from '@/context/ListenProvider';
import { useTheme } from '@/context/ThemeProvider';
import { usePlayback, usePositionSec } from '@/hooks/listen/usePlayback';
import { COLLECTION_LABELS } from '@/lib/listen/tracks';

import { PHASE_LABELS } from './playbackText';
import { PlayPauseButton } from './PlayPauseButton';

/** A component of its own, so that progress re-renders only the line. */
function ProgressLine({ durationSec }: { durationSec: number }): ReactElement {
  const positionSec = usePositionSec();
  return <ProgressBar progress={positionSec / Math.max(durationSec, 1)} style={styles.progress} />;
}

export function MiniPlayer(): ReactNode {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { playbackQueue } = useListenQueues();
  const track = usePlayback((playback) => playback.track);
  const hasFailed = usePlayback(({ phase }) => phase === 'failed');

  if (!track) {
    return null;
  }
  const subtitle = hasFailed ? PHASE_LABELS.failed : COLLECTION_LABELS[track.collection].title;

  return (
    <View style={styles.frame}>
      <SurfaceCard isAccented style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-label={`Open the player: ${track.title}, ${subtitle}`}
            onPress={() => router.navigate('/player')}
            style={[styles.openArea, isLargeText && styles.withoutCover]}
          >
            {!isLargeText && <Picture source={artwork.logo} style={styles.cover} />}
            <View style={styles.texts}>
              <AppText variant="label" maxScale={maxTextScales.tab} numberOfLines={1}>
                {track.title}
              </AppText>
              <AppText
                aria-live="polite"
                variant="caption"
                color={hasFailed ? 'rubric' : 'onSurfaceVariant'}
                maxScale={maxTextScales.tab}
                numberOfLines={1}
              >
                {subtitle}
              </AppText>
            </View>
          </Touchable>
          <PlayPauseButton size={MIN_TOUCH_SIZE} />
          <IconButton
            icon="close"
            label="Stop listening"
            color="onSurfaceVariant"
            onPress={() => playbackQueue.close()}
          />
        </View>
        <ProgressLine durationSec={track.durationSec} />
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  card: { boxShadow: shadows.floating },
  row: { flexDirection: 'row', alignItems: 'center' },
  openArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  withoutCover: { paddingLeft: spacing.card },
  cover: { width: 46, height: 46, borderRadius: radii.icon },
  texts: { flex: 1 },
  progress: { height: 3 },
});
