import { createTaskQueue } from '@/lib/createTaskQueue';
import type { AudioTrack } from '@/lib/feed/types';
import { downloadWholeFile } from '@/lib/files/downloadWholeFile';
import { logError, logRejection } from '@/lib/logError';
import type { Services } from '@/lib/services/services';

import { createStore, type ReadonlyStore } from './createStore';
import {
  deleteDownloadRows,
  getTrackPath,
  insertQueuedDownloads,
  markDownloadSaved,
  restoreDownloads,
} from './downloadRepository';
import { getTrackKey } from './tracks';

export type DownloadStatus = 'absent' | 'queued' | 'downloading' | 'saved' | 'failed';

export type RestoreStatus = 'pending' | 'restored' | 'failed';

interface Download {
  track: AudioTrack;
  status: DownloadStatus;
}

/** By track key, in the order of the requests. */
export type Downloads = ReadonlyMap<string, Download>;

export interface DownloadQueue {
  downloads: ReadonlyStore<Downloads>;
  restoreStatus: ReadonlyStore<RestoreStatus>;
  /** The whole percentage of the track that is downloading. */
  percent: ReadonlyStore<number>;
  /** Reads the stored downloads, unless that has succeeded, and continues the interrupted ones. */
  restore(): Promise<void>;
  /** Queues the tracks that are absent or failed. */
  add(tracks: readonly AudioTrack[]): Promise<void>;
  /** Cancels the tracks' downloads and deletes their files. */
  remove(tracks: readonly AudioTrack[]): Promise<void>;
}

export function getDownloadStatus(downloads: Downloads, track: AudioTrack): DownloadStatus {
  return downloads.get(getTrackKey(track))?.status ?? 'absent';
}

export function listTracksWithStatus(
  downloads: Downloads,
  ...statuses: DownloadStatus[]
): AudioTrack[] {
  return [...downloads.values()]
    .filter(({ status }) => statuses.includes(status))
    .map(({ track }) => track);
}

/** Downloads one track at a time, and waits while the phone is offline. */
export function createDownloadQueue({
  apiClient,
  database,
  fileStore,
  networkMonitor,
}: Services): DownloadQueue {
  const downloads = createStore<Downloads>(new Map());
  const restoreStatus = createStore<RestoreStatus>('pending');
  const percent = createStore(0);
  // Changes of rows, files and state run one at a time; only a transfer runs beside them.
  const enqueueChange = createTaskQueue();
  let activeTransfer: { key: string; controller: AbortController } | null = null;

  function setStatus(tracks: readonly AudioTrack[], status: DownloadStatus): void {
    const nextDownloads = new Map(downloads.getState());
    for (const track of tracks) {
      if (status === 'absent') {
        nextDownloads.delete(getTrackKey(track));
      } else {
        nextDownloads.set(getTrackKey(track), { track, status });
      }
    }
    downloads.setState(nextDownloads);
  }

  /** Resolves to whether the whole file is stored. */
  async function transferFile(track: AudioTrack, signal: AbortSignal): Promise<boolean> {
    try {
      const url = apiClient.resolveMediaUrl(track.url);
      await downloadWholeFile(fileStore, url, getTrackPath(track), {
        expectedSizeBytes: track.sizeBytes,
        signal,
        onProgress: (bytesWritten) =>
          percent.setState(Math.min(100, Math.floor((bytesWritten / track.sizeBytes) * 100))),
      });
      return true;
    } catch (error) {
      if (!signal.aborted) {
        logError(`Downloading track ${track.id}`, error);
      }
      return false;
    }
  }

  async function downloadTrack(track: AudioTrack, signal: AbortSignal): Promise<void> {
    percent.setState(0);
    setStatus([track], 'downloading');
    const isWhole = await transferFile(track, signal);

    await enqueueChange(async () => {
      if (signal.aborted) {
        // The abort can arrive while the whole file is being renamed.
        await fileStore.deleteFile(getTrackPath(track));
      } else if (isWhole) {
        setStatus([track], 'saved');
        await markDownloadSaved(database, track);
      } else {
        setStatus([track], 'failed');
        await deleteDownloadRows(database, [track]);
      }
    });
  }

  function startNextDownload(): void {
    const [track] = listTracksWithStatus(downloads.getState(), 'queued');
    if (!track || activeTransfer || !networkMonitor.isOnline()) {
      return;
    }
    const controller = new AbortController();
    activeTransfer = { key: getTrackKey(track), controller };
    logRejection(
      `Storing the download of track ${track.id}`,
      downloadTrack(track, controller.signal).finally(() => {
        activeTransfer = null;
        startNextDownload();
      }),
    );
  }

  async function restoreOnce(): Promise<void> {
    if (restoreStatus.getState() === 'restored') {
      return;
    }
    try {
      const stored = await restoreDownloads(database, fileStore);
      downloads.setState(
        new Map(stored.map((download) => [getTrackKey(download.track), download])),
      );
    } catch (error) {
      restoreStatus.setState('failed');
      throw error;
    }
    restoreStatus.setState('restored');
    startNextDownload();
  }

  async function addTracks(tracks: readonly AudioTrack[]): Promise<void> {
    await restoreOnce();
    const newTracks = tracks.filter((track) =>
      ['absent', 'failed'].includes(getDownloadStatus(downloads.getState(), track)),
    );
    await insertQueuedDownloads(database, newTracks);
    setStatus(newTracks, 'queued');
    startNextDownload();
  }

  async function removeTracks(tracks: readonly AudioTrack[]): Promise<void> {
    const savedTracks = tracks.filter(
      (track) => getDownloadStatus(downloads.getState(), track) === 'saved',
    );
    if (tracks.some((track) => getTrackKey(track) === activeTransfer?.key)) {
      activeTransfer?.controller.abort();
    }
    setStatus(tracks, 'absent');
    // Files first: on a full disk the database needs the space that they free.
    for (const track of savedTracks) {
      await fileStore.deleteFile(getTrackPath(track));
    }
    await deleteDownloadRows(database, tracks);
  }

  networkMonitor.subscribe(startNextDownload);

  return {
    downloads,
    restoreStatus,
    percent,
    restore: () => enqueueChange(restoreOnce),
    add: (tracks) => enqueueChange(() => addTracks(tracks)),
    remove: (tracks) => enqueueChange(() => removeTracks(tracks)),
  };
}
