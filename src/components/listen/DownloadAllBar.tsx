import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { PillButton } from '@/components/ui/PillButton';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useDownloadActions, useDownloads } from '@/hooks/listen/useDownloads';
import type { AudioTrack } from '@/lib/feed/types';
import { type DownloadStatus, getDownloadStatus } from '@/lib/listen/downloadQueue';
import { formatFileSize } from '@/lib/listen/formatFileSize';
import { sumSizeBytes } from '@/lib/listen/tracks';

export function DownloadAllBar({ tracks }: { tracks: readonly AudioTrack[] }): ReactElement {
  const downloads = useDownloads();
  const { addDownloads, removeDownloads } = useDownloadActions();
  const filterTracks = (...statuses: DownloadStatus[]) =>
    tracks.filter((track) => statuses.includes(getDownloadStatus(downloads, track)));
  const pendingTracks = filterTracks('queued', 'downloading');
  const missingTracks = filterTracks('absent', 'failed');
  const savedCount = tracks.length - pendingTracks.length - missingTracks.length;

  function renderAction(): ReactElement {
    if (pendingTracks.length > 0) {
      return (
        <PillButton
          variant="text"
          icon="stop-circle-outline"
          label="Stop downloads"
          onPress={() => removeDownloads(pendingTracks)}
        />
      );
    }
    if (missingTracks.length > 0) {
      return (
        <PillButton
          variant="text"
          icon="tray-arrow-down"
          label={`Download all · ${formatFileSize(sumSizeBytes(missingTracks))}`}
          onPress={() => addDownloads(missingTracks)}
        />
      );
    }
    return <Badge tone="success" icon="check-circle-outline" label="Works offline" />;
  }

  return (
    <View style={styles.bar}>
      <AppText variant="eyebrow" color="onSurfaceVariant">
        {savedCount} of {tracks.length} saved
      </AppText>
      <View style={styles.action}>{renderAction()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
