import type { AudioTrack } from '@/lib/feed/types';
import type { DownloadStatus } from '@/lib/listen/downloadQueue';
import { formatFileSize } from '@/lib/listen/formatFileSize';

export function formatDownloadStatus(
  track: AudioTrack,
  status: DownloadStatus,
  percent: number,
): string {
  const size = formatFileSize(track.sizeBytes);
  return {
    absent: size,
    queued: 'Waiting to download',
    downloading: `Downloading ${percent}%`,
    saved: `Saved · ${size}`,
    failed: 'Download failed',
  }[status];
}

export const DOWNLOAD_FAILURE_ADVICE = 'Check your connection and the phone’s free space.';
