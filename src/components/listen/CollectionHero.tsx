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
    <View style={[styles.hero, styles.row, { backgroundColor: colors.imageScrim }]}>
      <View style={styles.content}>{content}</View>
      <View style={styles.pictureFrame}>
        <Picture
          source={PICTURES[collection]}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.imageScrim, `${colors.imageScrim}C2`, `${colors.imageScrim}00`]}
          locations={[0.02, 0.45, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.hero, overflow: 'hidden' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  content: { zIndex: 1, width: 172, gap: spacing.xs, padding: spacing.lg },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
  // The picture starts under the text and ends past the card, which brings the church forward.
  pictureFrame: { flex: 1, maxWidth: 300, marginLeft: -66, marginRight: -36 },
  // It starts outside the picture, so that rounding leaves no bright edge.
  fade: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 100 },
});
