import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import {
  useDownloadActions,
  useDownloadPercent,
  useDownloadStatus,
} from '@/hooks/listen/useDownloads';
import type { AudioTrack } from '@/lib/feed/types';
import { formatFileSize } from '@/lib/listen/formatFileSize';

import { DeleteTrackDialog } from './DeleteTrackDialog';
import { DOWNLOAD_FAILURE_ADVICE, formatDownloadStatus } from './downloadText';

/** The download state of the player's track, with the one action that it allows. */
export function DownloadCard({ track }: { track: AudioTrack }): ReactElement {
  const { isLargeText } = useTheme();
  const status = useDownloadStatus(track);
  const statusText = formatDownloadStatus(track, status, useDownloadPercent(track));
  const { addDownloads, removeDownloads } = useDownloadActions();
  const [trackToDelete, setTrackToDelete] = useState<AudioTrack | null>(null);
  const size = formatFileSize(track.sizeBytes);

  const pendingContent = {
    icon: <Icon name="progress-download" color="primary" />,
    title: statusText,
    detail: size,
    action: <PillButton variant="text" label="Stop" onPress={() => removeDownloads([track])} />,
  };
  const { icon, title, detail, action } = {
    absent: {
      icon: <Icon name="tray-arrow-down" color="primary" />,
      title: 'Listen offline',
      detail: size,
      action: <PillButton variant="text" label="Download" onPress={() => addDownloads([track])} />,
    },
    queued: pendingContent,
    downloading: pendingContent,
    failed: {
      icon: <Icon name="alert-circle-outline" color="rubric" />,
      title: statusText,
      detail: DOWNLOAD_FAILURE_ADVICE,
      action: <PillButton variant="text" label="Retry" onPress={() => addDownloads([track])} />,
    },
    saved: {
      icon: <Icon name="check-circle" color="success" />,
      title: 'Saved for offline',
      detail: `${size} on this phone`,
      action: (
        <PillButton
          variant="dangerText"
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setTrackToDelete(track)}
        />
      ),
    },
  }[status];

  return (
    <SurfaceCard style={[styles.card, !isLargeText && styles.row]}>
      {!isLargeText && icon}
      <View style={!isLargeText && styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      {action}
      {trackToDelete && (
        <DeleteTrackDialog track={trackToDelete} onClose={() => setTrackToDelete(null)} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.card, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  texts: { flex: 1 },
});
