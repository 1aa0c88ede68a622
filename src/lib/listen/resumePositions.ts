import type { AudioTrack } from '@/lib/feed/types';
import { logError } from '@/lib/logError';
import type { Database } from '@/lib/services/database';

import { getTrackKey } from './tracks';

/** A shorter track always plays from its start. */
const MIN_RESUMABLE_DURATION_SEC = 5 * 60;
/** A position this close to either end is not worth resuming. */
const MARGIN_SEC = 15;
/** Prayers are said daily, so the next day's begin at the start. */
const PRAYER_POSITION_LIFETIME_MS = 12 * 60 * 60 * 1000;

export async function saveResumePosition(
  database: Database,
  track: AudioTrack,
  positionSec: number,
): Promise<void> {
  if (track.durationSec < MIN_RESUMABLE_DURATION_SEC) {
    return;
  }
  const isResumable = positionSec > MARGIN_SEC && positionSec < track.durationSec - MARGIN_SEC;
  await database.runAsync(
    'INSERT OR REPLACE INTO playback_positions (track_key, position_sec, saved_at) VALUES (?, ?, ?)',
    [getTrackKey(track), isResumable ? positionSec : 0, new Date().toISOString()],
  );
}

/** Resolves to 0 when no position is stored, or when the database cannot be read. */
export async function loadResumePosition(database: Database, track: AudioTrack): Promise<number> {
  const oldestSavedAtMs = track.prayerSectionId ? Date.now() - PRAYER_POSITION_LIFETIME_MS : 0;
  try {
    const row = await database.getFirstAsync<{ positionSec: number }>(
      `SELECT position_sec AS positionSec FROM playback_positions
       WHERE track_key = ? AND saved_at > ?`,
      [getTrackKey(track), new Date(oldestSavedAtMs).toISOString()],
    );
    return row?.positionSec ?? 0;
  } catch (error) {
    logError(`Loading the position of track ${track.id}`, error);
    return 0;
  }
}
