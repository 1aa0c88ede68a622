import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import {
  useDownloadActions,
  useDownloadPercent,
  useDownloadStatus,
} from '@/hooks/listen/useDownloads';
import type { AudioTrack } from '@/lib/feed/types';

import { ProgressRing } from './ProgressRing';

interface DownloadButtonProps {
  track: AudioTrack;
  onRequestDelete: (track: AudioTrack) => void;
}

/** Downloads, cancels, retries or deletes, according to the track's status. */
export function DownloadButton({ track, onRequestDelete }: DownloadButtonProps): ReactElement {
  const status = useDownloadStatus(track);
  const percent = useDownloadPercent(track);
  const { addDownloads, removeDownloads } = useDownloadActions();

  switch (status) {
    case 'absent':
      return (
        <IconButton
          icon="tray-arrow-down"
          color="primary"
          label={`Download ${track.title}`}
          onPress={() => addDownloads([track])}
        />
      );
    case 'failed':
      return (
        <IconButton
          icon="refresh"
          color="rubric"
          label={`Retry downloading ${track.title}`}
          onPress={() => addDownloads([track])}
        />
      );
    case 'saved':
      return (
        <IconButton
          icon="check-circle"
          color="success"
          label={`Delete ${track.title}`}
          onPress={() => onRequestDelete(track)}
        />
      );
    case 'queued':
    case 'downloading':
      return (
        <Touchable
          aria-label={`Stop downloading ${track.title}`}
          onPress={() => removeDownloads([track])}
          style={styles.ring}
        >
          <ProgressRing percent={percent} />
        </Touchable>
      );
  }
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
