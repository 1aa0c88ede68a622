import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { PillButton } from '@/components/ui/PillButton';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useDownloadActions, useDownloads } from '@/hooks/listen/useDownloads';
import type { AudioTrack } from '@/lib/feed/types';
import { type DownloadStatus, getDownloadStatus } from '@/lib/listen/downloadQueue';
import { formatFileSize } from '@/lib/listen/formatFileSize';
import { sumSizeBytes } from '@/lib/listen/tracks';

export function DownloadAllBar({ tracks }: { tracks: readonly AudioTrack[] }): ReactElement {
  const { isLargeText } = useTheme();
  const downloads = useDownloads();
  const { addDownloads, removeDownloads } = useDownloadActions();
  const filterTracks = (...statuses: DownloadStatus[]) =>
    tracks.filter((track) => statuses.includes(getDownloadStatus(downloads, track)));
  const pendingTracks = filterTracks('queued', 'downloading');
  const missingTracks = filterTracks('absent', 'failed');
  const savedCount = tracks.length - pendingTracks.length - missingTracks.length;
  const buttonVariant = isLargeText ? 'tonal' : 'text';

  function renderAction(): ReactElement {
    if (pendingTracks.length > 0) {
      return (
        <PillButton
          variant={buttonVariant}
          icon="stop-circle-outline"
          label="Stop downloads"
          onPress={() => removeDownloads(pendingTracks)}
        />
      );
    }
    if (missingTracks.length > 0) {
      return (
        <PillButton
          variant={buttonVariant}
          icon="tray-arrow-down"
          label={`Download all · ${formatFileSize(sumSizeBytes(missingTracks))}`}
          onPress={() => addDownloads(missingTracks)}
        />
      );
    }
    return <Badge tone="success" icon="check-circle-outline" label="Works offline" />;
  }

  return (
    <View style={!isLargeText && styles.row}>
      <AppText variant="eyebrow" color="onSurfaceVariant" style={styles.count}>
        {savedCount} of {tracks.length} saved
      </AppText>
      <View style={styles.action}>{renderAction()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  count: { paddingLeft: spacing.xs, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
