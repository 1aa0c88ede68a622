import type { Album } from '@/lib/feed/types';

export type AlbumRow =
  | { type: 'year'; key: string; year: number; albumCount: number }
  | { type: 'wide'; key: string; album: Album }
  | { type: 'pair'; key: string; albums: Album[] };

/** The years that have albums, newest first. */
export function listAlbumYears(albums: Album[]): number[] {
  return [...new Set(albums.map((album) => album.year))].sort((a, b) => b - a);
}

/**
 * A heading for each year, then its albums in feed order. With `hasTwoColumns` they form pairs,
 * and the first album of an odd count takes the full width, so that no row is half empty.
 */
export function buildAlbumRows(albums: Album[], hasTwoColumns: boolean): AlbumRow[] {
  return listAlbumYears(albums).flatMap((year) => {
    const yearAlbums = albums.filter((album) => album.year === year);
    const albumCount = yearAlbums.length;
    const wideCount = hasTwoColumns ? albumCount % 2 : albumCount;
    const rows: AlbumRow[] = [{ type: 'year', key: `year-${year}`, year, albumCount }];

    yearAlbums.forEach((album, index) => {
      const key = `album-${album.id}`;
      if (index < wideCount) {
        rows.push({ type: 'wide', key, album });
      } else if ((index - wideCount) % 2 === 0) {
        rows.push({ type: 'pair', key, albums: yearAlbums.slice(index, index + 2) });
      }
    });
    return rows;
  });
}
