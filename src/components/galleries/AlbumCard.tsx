import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PictureHero } from '@/components/ui/PictureHero';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import type { Album } from '@/lib/feed/types';
import { formatCount } from '@/lib/text/format';

const WIDE_COVER_HEIGHT_RATIO = 0.45;

interface AlbumCardProps {
  album: Album;
  /** The card has its row to itself, and shows the title over the cover. */
  isWide?: boolean;
}

export function AlbumCard({ album, isWide }: AlbumCardProps): ReactElement {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const coverUri = useServices().apiClient.resolveMediaUrl(album.coverUrl);
  const photoCountText = formatCount(album.photos.length, 'photo');
  const buttonProps = {
    'aria-label': `${album.title}, ${photoCountText}`,
    onPress: () =>
      router.navigate({ pathname: '/galleries/[albumId]', params: { albumId: album.id } }),
  };

  return isWide ? (
    <Touchable {...buttonProps}>
      <PictureHero
        source={coverUri}
        clearHeight={Math.round(Math.min(width, MAX_CONTENT_WIDTH) * WIDE_COVER_HEIGHT_RATIO)}
        style={styles.hero}
      >
        <AppText variant="barTitle" color="onImage" maxScale={maxTextScales.caption}>
          {album.title}
        </AppText>
        <AppText variant="caption" color="onImage" maxScale={maxTextScales.caption}>
          {photoCountText}
        </AppText>
      </PictureHero>
    </Touchable>
  ) : (
    <SurfaceCard {...buttonProps} style={styles.card}>
      <Picture source={coverUri} contentPosition="top" style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="label">{album.title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {photoCountText}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.card },
  card: { flex: 1 },
  cover: { aspectRatio: 4 / 3 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
