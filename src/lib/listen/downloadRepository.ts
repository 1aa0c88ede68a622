import type { AudioTrack } from '@/lib/feed/types';
import type { Database } from '@/lib/services/database';
import type { FileStore } from '@/lib/services/fileStore';

import { getTrackKey } from './tracks';

const TRACK_DIRECTORY = 'tracks';

export interface StoredDownload {
  /** A copy of the feed's entry, so that the download outlives it. */
  track: AudioTrack;
  status: 'queued' | 'saved';
}

export function getTrackPath(track: AudioTrack): string {
  return `${TRACK_DIRECTORY}/${getTrackKey(track)}`;
}

export async function insertQueuedDownloads(
  database: Database,
  tracks: readonly AudioTrack[],
): Promise<void> {
  // One statement for any number of tracks: each query is a round trip to native code.
  await database.runAsync(
    `INSERT OR REPLACE INTO track_downloads (track_key, track_json, status)
     SELECT key, value, 'queued' FROM json_each(?)`,
    [JSON.stringify(Object.fromEntries(tracks.map((track) => [getTrackKey(track), track])))],
  );
}

export async function markDownloadSaved(database: Database, track: AudioTrack): Promise<void> {
  await database.runAsync("UPDATE track_downloads SET status = 'saved' WHERE track_key = ?", [
    getTrackKey(track),
  ]);
}

export async function deleteDownloadRows(
  database: Database,
  tracks: readonly AudioTrack[],
): Promise<void> {
  await database.runAsync(
    'DELETE FROM track_downloads WHERE track_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(tracks.map(getTrackKey))],
  );
}

/**
 * Reads the downloads in the order of their requests and reconciles them with the files. It
 * deletes partial and unknown files, and the saved rows whose file is absent, as it is after a
 * backup is restored.
 */
export async function restoreDownloads(
  database: Database,
  fileStore: FileStore,
): Promise<StoredDownload[]> {
  const rows = await database.getAllAsync<{ trackJson: string; status: StoredDownload['status'] }>(
    'SELECT track_json AS trackJson, status FROM track_downloads ORDER BY rowid',
    [],
  );
  const files = await fileStore.listFiles(TRACK_DIRECTORY);
  const leftoverFileSizes = new Map(files.map((file) => [file.name, file.sizeBytes]));
  const downloads: StoredDownload[] = [];
  const missingTracks: AudioTrack[] = [];

  for (const { trackJson, status } of rows) {
    const track: AudioTrack = JSON.parse(trackJson);
    const key = getTrackKey(track);
    if (leftoverFileSizes.get(key) === track.sizeBytes) {
      leftoverFileSizes.delete(key);
      downloads.push({ track, status: 'saved' });
    } else if (status === 'queued') {
      downloads.push({ track, status });
    } else {
      missingTracks.push(track);
    }
  }

  for (const fileName of leftoverFileSizes.keys()) {
    await fileStore.deleteFile(`${TRACK_DIRECTORY}/${fileName}`);
  }
  await deleteDownloadRows(database, missingTracks);
  return downloads;
}
