import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFeed } from '@/hooks/feed/useFeed';
import { useDownloadActions } from '@/hooks/listen/useDownloads';
import type { AudioTrack } from '@/lib/feed/types';
import { formatFileSize } from '@/lib/listen/formatFileSize';
import { getTrackKey } from '@/lib/listen/tracks';

interface DeleteTrackDialogProps {
  track: AudioTrack;
  onClose: () => void;
}

export function DeleteTrackDialog({ track, onClose }: DeleteTrackDialogProps): ReactElement {
  const { removeDownloads } = useDownloadActions();
  const isInFeed = useFeed()?.tracks.some((listed) => getTrackKey(listed) === getTrackKey(track));
  const consequence = isInFeed
    ? 'You can still listen to it online.'
    : 'The monastery no longer offers it, so you cannot download it again.';

  return (
    <ConfirmDialog
      isVisible
      title="Delete this recording?"
      message={`This frees ${formatFileSize(track.sizeBytes)}. ${consequence}`}
      confirmLabel="Delete"
      onConfirm={() => {
        removeDownloads([track]);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
