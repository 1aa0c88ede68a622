import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import { useAlbums } from '@/hooks/galleries/useAlbums';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Album } from '@/lib/feed/types';
import { formatCount } from '@/lib/text/format';

import { GalleryList } from './GalleryList';
import { UnavailablePhotos } from './UnavailablePhotos';

const CELL_PADDING = 2;

export function PhotoGrid({ feedAlbum }: { feedAlbum: Album }): ReactElement {
  const router = useRouter();
  const { apiClient } = useServices();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const { albums, isChecking } = useAlbums([feedAlbum], useIsOnline());

  function openPhoto(photoId: string): void {
    router.navigate({
      pathname: '/galleries/[albumId]/[photoId]',
      params: { albumId: feedAlbum.id, photoId },
    });
  }

  return (
    <GalleryList
      data={albums[0]?.photos ?? []}
      numColumns={width >= MAX_CONTENT_WIDTH ? 5 : 3}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item: photo, index }) => (
        <Touchable
          aria-label={photo.caption || `Photo ${index + 1}`}
          onPress={() => openPhoto(photo.id)}
          style={styles.cell}
        >
          <Picture
            source={apiClient.resolveMediaUrl(photo.thumbUrl)}
            contentPosition="top"
            style={styles.thumbnail}
          />
        </Touchable>
      )}
      header={
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isLargeText ? 'barTitle' : 'display'}
            maxScale={maxTextScales.caption}
          >
            {feedAlbum.title}
          </AppText>
          <AppText color="onSurfaceVariant">
            {feedAlbum.year} · {formatCount(feedAlbum.photos.length, 'photo')}
          </AppText>
        </View>
      }
      ListFooterComponent={
        <UnavailablePhotos feedAlbums={[feedAlbum]} albums={albums} isChecking={isChecking} />
      }
    />
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: radii.icon },
});
