import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Touchable } from '@/components/ui/Touchable';
import { radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import type { Video } from '@/lib/feed/types';

interface VideoStageProps {
  video: Video;
  /** False shows the thumbnail, which calls `onStart` when pressed. */
  isStarted: boolean;
  hasFailed: boolean;
  onStart: () => void;
  onError: () => void;
}

/** The inline player above the list of videos. */
export function VideoStage({
  video,
  isStarted,
  hasFailed,
  onStart,
  onError,
}: VideoStageProps): ReactElement {
  const { apiClient, audioPlayer, VideoPlayer } = useServices();
  const { colors } = useTheme();

  if (hasFailed) {
    return (
      <PlaceholderCard
        icon="video-off-outline"
        title="The video did not play"
        message="Check your connection and try again."
      >
        <PillButton icon="refresh" label="Retry" onPress={onStart} />
      </PlaceholderCard>
    );
  }
  return (
    <View style={styles.stage}>
      {isStarted ? (
        <View style={[styles.frame, { backgroundColor: colors.imageScrim }]}>
          <VideoPlayer
            uri={apiClient.resolveMediaUrl(video.url)}
            label={video.title}
            onPlay={() => audioPlayer.pause()}
            onError={onError}
          />
        </View>
      ) : (
        <Touchable aria-label={`Play ${video.title}`} onPress={onStart} style={styles.frame}>
          <Picture
            source={apiClient.resolveMediaUrl(video.thumbUrl)}
            contentPosition="top"
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.playButton, { backgroundColor: colors.primary }]}>
            <Icon name="play" size={36} color="onPrimary" />
          </View>
        </Touchable>
      )}
      <AppText
        role="heading"
        variant="barTitle"
        maxScale={maxTextScales.caption}
        style={styles.title}
      >
        {video.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.sm },
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  playButton: { padding: spacing.card, borderRadius: radii.pill, boxShadow: shadows.floating },
  title: { paddingHorizontal: spacing.xs },
});
