import type { Database } from '@/lib/services/database';

import type { GridSize } from './game';

/** The time and the moves of the fastest game with one photo and grid size. */
export interface PuzzleRecord {
  photoId: string;
  grid: GridSize;
  bestTimeSec: number;
  bestMoves: number;
}

export function listRecords(database: Database): Promise<PuzzleRecord[]> {
  return database.getAllAsync<PuzzleRecord>(
    `SELECT photo_id AS photoId, grid, best_time_sec AS bestTimeSec, best_moves AS bestMoves
     FROM puzzle_records`,
    [],
  );
}

/** Stores `candidate` if it is faster, or as fast with fewer moves. Resolves to true if stored. */
export async function saveRecordIfBest(
  database: Database,
  candidate: PuzzleRecord,
): Promise<boolean> {
  const { changes } = await database.runAsync(
    `INSERT INTO puzzle_records (photo_id, grid, best_time_sec, best_moves) VALUES (?, ?, ?, ?)
     ON CONFLICT (photo_id, grid) DO UPDATE
     SET best_time_sec = excluded.best_time_sec, best_moves = excluded.best_moves
     WHERE (excluded.best_time_sec, excluded.best_moves) < (best_time_sec, best_moves)`,
    [candidate.photoId, candidate.grid, candidate.bestTimeSec, candidate.bestMoves],
  );
  return changes > 0;
}
