import { Stack, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { usePlayback } from '@/hooks/listen/usePlayback';
import { useGoBack } from '@/hooks/useGoBack';
import type { Playback } from '@/lib/listen/playback';
import { COLLECTION_LABELS } from '@/lib/listen/tracks';

import { NowPlaying } from './NowPlaying';
import { QueueSheet } from './QueueSheet';

/** "Choir · 1 of 5". */
function formatQueuePosition({ track, tracks, index }: Playback): string {
  return `${COLLECTION_LABELS[track.collection].shortTitle} · ${index + 1} of ${tracks.length}`;
}

export function PlayerScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const track = usePlayback((playback) => playback.track);
  const queuePosition = usePlayback(formatQueuePosition);
  const [isQueueOpen, setIsQueueOpen] = useState(false);

  return (
    <Screen>
      {/* The swipe that goes back would compete with the seek bar. */}
      <Stack.Screen options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
      <View style={styles.bar}>
        <IconButton icon="chevron-down" size={30} label="Hide the player" onPress={goBack} />
        {track && (
          <>
            <AppText
              variant="eyebrow"
              color="onSurfaceVariant"
              align="center"
              maxScale={maxTextScales.caption}
              style={styles.position}
            >
              {queuePosition}
            </AppText>
            <IconButton
              icon="playlist-music"
              label="Playlist"
              onPress={() => setIsQueueOpen(true)}
            />
          </>
        )}
      </View>
      {track ? (
        <>
          <NowPlaying track={track} />
          <QueueSheet isVisible={isQueueOpen} onClose={() => setIsQueueOpen(false)} />
        </>
      ) : (
        <ScreenScroll>
          <PlaceholderCard
            icon="headphones"
            title="Nothing is playing"
            message="Choose a prayer or a recording of the choir."
          >
            <PillButton label="See the recordings" onPress={() => router.dismissTo('/listen')} />
          </PlaceholderCard>
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.sm },
  position: { flex: 1 },
});
