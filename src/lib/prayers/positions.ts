import type { SectionId } from '@/content/prayers/catalog';
import type { Database } from '@/lib/services/database';

export interface ReadingPosition {
  /** The section that was opened, also when Bright Week replaced its text. */
  sectionId: SectionId;
  paragraphId: string;
  /** Stored so that Home can show progress without loading the text. */
  prayerNumber: number;
  /** `start`: the first paragraph is at the top. `finished`: the last one is on screen. */
  progress: 'start' | 'reading' | 'finished';
  /** ISO timestamp. */
  savedAt: string;
}

/** One position per section, the most recent first. */
export function listPositions(database: Database): Promise<ReadingPosition[]> {
  return database.getAllAsync<ReadingPosition>(
    `SELECT section_id AS sectionId, paragraph_id AS paragraphId, prayer_number AS prayerNumber,
       progress, saved_at AS savedAt
     FROM reading_positions ORDER BY saved_at DESC`,
    [],
  );
}

export async function savePosition(database: Database, position: ReadingPosition): Promise<void> {
  const { sectionId, paragraphId, prayerNumber, progress, savedAt } = position;
  await database.runAsync(
    `INSERT OR REPLACE INTO reading_positions
       (section_id, paragraph_id, prayer_number, progress, saved_at)
     VALUES (?, ?, ?, ?, ?)`,
    [sectionId, paragraphId, prayerNumber, progress, savedAt],
  );
}
