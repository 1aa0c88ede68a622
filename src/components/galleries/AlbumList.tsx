import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useAlbums } from '@/hooks/galleries/useAlbums';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Album } from '@/lib/feed/types';
import { type AlbumRow, buildAlbumRows, listAlbumYears } from '@/lib/galleries/albumRows';
import { formatCount } from '@/lib/text/format';

import { AlbumCard } from './AlbumCard';
import { GalleryList } from './GalleryList';
import { UnavailablePhotos } from './UnavailablePhotos';
import { YearFilter } from './YearFilter';

// At 100% text, a half-width card then holds a word as long as "Transfiguration".
const MIN_TWO_COLUMN_WIDTH = 340;

function renderRow({ item: row }: ListRenderItemInfo<AlbumRow>): ReactElement {
  switch (row.type) {
    case 'year':
      return (
        <View style={styles.yearRow}>
          <AppText role="heading" variant="barTitle">
            {row.year}
          </AppText>
          <View style={styles.rule}>
            <Divider />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatCount(row.albumCount, 'album')}
          </AppText>
        </View>
      );
    case 'wide':
      return (
        <View style={styles.row}>
          <AlbumCard album={row.album} isWide />
        </View>
      );
    case 'pair':
      return (
        <View style={[styles.row, styles.pair]}>
          {row.albums.map((album, column) => (
            <AlbumCard key={column} album={album} />
          ))}
        </View>
      );
  }
}

export function AlbumList({ feedAlbums }: { feedAlbums: Album[] }): ReactElement {
  const { textScale } = useTheme();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH * textScale;
  const { albums, isChecking } = useAlbums(feedAlbums, useIsOnline());
  const [requestedYear, setRequestedYear] = useState<number | null>(null);
  const years = listAlbumYears(albums);
  // The requested year can lose its albums when the phone goes offline or the feed changes.
  const selectedYear = years.find((year) => year === requestedYear) ?? null;
  const rows = useMemo(
    () =>
      buildAlbumRows(
        albums.filter(({ year }) => selectedYear === null || year === selectedYear),
        hasTwoColumns,
      ),
    [albums, hasTwoColumns, selectedYear],
  );

  return (
    <GalleryList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      header={
        years.length > 1 && (
          <YearFilter years={years} selectedYear={selectedYear} onChange={setRequestedYear} />
        )
      }
      ListFooterComponent={
        feedAlbums.some(({ photos }) => photos.length > 0) ? (
          <UnavailablePhotos feedAlbums={feedAlbums} albums={albums} isChecking={isChecking} />
        ) : (
          <PlaceholderCard
            icon="image-multiple-outline"
            title="No albums yet"
            message="The monastery’s photographs will appear here. Pull down to check again."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  rule: { flex: 1 },
  row: { paddingBottom: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.md },
});
