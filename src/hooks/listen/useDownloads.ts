import { useMutation } from '@tanstack/react-query';

import { useListenQueues } from '@/context/ListenProvider';
import type { AudioTrack } from '@/lib/feed/types';
import {
  type Downloads,
  type DownloadStatus,
  getDownloadStatus,
  type RestoreStatus,
} from '@/lib/listen/downloadQueue';

import { useStoreValue } from './useStoreValue';

/** Changes with the status of any download, but not with its progress. */
export function useDownloads(): Downloads {
  return useStoreValue(useListenQueues().downloadQueue.downloads, (downloads) => downloads);
}

export function useDownloadStatus(track: AudioTrack): DownloadStatus {
  const { downloadQueue } = useListenQueues();
  return useStoreValue(downloadQueue.downloads, (downloads) => getDownloadStatus(downloads, track));
}

/** The progress of `track` while it is downloading, and 0 otherwise. */
export function useDownloadPercent(track: AudioTrack): number {
  const isDownloading = useDownloadStatus(track) === 'downloading';
  const { downloadQueue } = useListenQueues();
  return useStoreValue(downloadQueue.percent, (percent) => (isDownloading ? percent : 0));
}

interface DownloadActions {
  addDownloads: (tracks: readonly AudioTrack[]) => void;
  removeDownloads: (tracks: readonly AudioTrack[]) => void;
  restoreDownloads: () => void;
}

export function useDownloadActions(): DownloadActions {
  const { downloadQueue } = useListenQueues();
  const { mutate } = useMutation({ mutationFn: (change: () => Promise<void>) => change() });

  return {
    addDownloads: (tracks) => mutate(() => downloadQueue.add(tracks)),
    removeDownloads: (tracks) => mutate(() => downloadQueue.remove(tracks)),
    restoreDownloads: () => mutate(downloadQueue.restore),
  };
}

export function useRestoreStatus(): RestoreStatus {
  return useStoreValue(useListenQueues().downloadQueue.restoreStatus, (status) => status);
}
