import type { SectionId } from '@/content/prayers/catalog';
import type { Database } from '@/lib/services/database';

export interface Bookmark {
  sectionId: SectionId;
  prayerId: string;
}

/** In the order in which they were added. */
export function listBookmarks(database: Database): Promise<Bookmark[]> {
  return database.getAllAsync<Bookmark>(
    'SELECT section_id AS sectionId, prayer_id AS prayerId FROM prayer_bookmarks ORDER BY rowid',
    [],
  );
}

export async function setBookmarked(
  database: Database,
  { sectionId, prayerId }: Bookmark,
  isBookmarked: boolean,
): Promise<void> {
  await database.runAsync(
    isBookmarked
      ? 'INSERT OR IGNORE INTO prayer_bookmarks (section_id, prayer_id) VALUES (?, ?)'
      : 'DELETE FROM prayer_bookmarks WHERE section_id = ? AND prayer_id = ?',
    [sectionId, prayerId],
  );
}
