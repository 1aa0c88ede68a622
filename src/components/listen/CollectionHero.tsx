import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PictureHero } from '@/components/ui/PictureHero';
import { PillButton } from '@/components/ui/PillButton';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { useListenQueues } from '@/context/ListenProvider';
import { NightSurface, useTheme } from '@/context/ThemeProvider';
import type { AudioTrack } from '@/lib/feed/types';
import { COLLECTION_LABELS, type TrackCollection } from '@/lib/listen/tracks';
import { formatCount } from '@/lib/text/format';

const PICTURES: Record<TrackCollection, number> = { prayer: artwork.dawn, choir: artwork.dusk };
const PICTURE_WIDTH = 250;

interface CollectionHeroProps {
  collection: TrackCollection;
  tracks: readonly AudioTrack[];
}

export function CollectionHero({ collection, tracks }: CollectionHeroProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { playbackQueue } = useListenQueues();
  const content = (
    <>
      <AppText variant="eyebrow" color="onImageAccent">
        {formatCount(tracks.length, 'recording')}
      </AppText>
      <AppText role="heading" variant="barTitle" color="onImage">
        {COLLECTION_LABELS[collection].title}
      </AppText>
      <NightSurface>
        <PillButton
          icon="play"
          label="Play all"
          onPress={() => playbackQueue.playTracks(tracks, 0)}
          style={styles.button}
        />
      </NightSurface>
    </>
  );

  if (isLargeText) {
    return (
      <PictureHero source={PICTURES[collection]} clearHeight={130} style={styles.hero}>
        {content}
      </PictureHero>
    );
  }
  return (
    <View style={[styles.hero, { backgroundColor: colors.imageScrim }]}>
      <Picture source={PICTURES[collection]} contentPosition="top" style={styles.picture} />
      <LinearGradient
        colors={[colors.imageScrim, `${colors.imageScrim}00`]}
        start={{ x: 0.02, y: 0 }}
        end={{ x: 0.5, y: 0 }}
        style={[styles.picture, styles.fade]}
      />
      <View style={styles.content}>{content}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.hero, overflow: 'hidden' },
  picture: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '68%',
    maxWidth: PICTURE_WIDTH,
  },
  // Shifted past the picture, so that rounding leaves no bright edge.
  fade: { transform: [{ translateX: -1 }] },
  content: { width: 172, gap: spacing.xs, padding: spacing.lg },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
