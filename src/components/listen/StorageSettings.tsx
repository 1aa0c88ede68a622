import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useDownloadActions, useDownloads, useRestoreStatus } from '@/hooks/listen/useDownloads';
import { useOfflineContentSize } from '@/hooks/listen/useOfflineContentSize';
import { listTracksWithStatus } from '@/lib/listen/downloadQueue';
import { formatFileSize } from '@/lib/listen/formatFileSize';
import { sumSizeBytes } from '@/lib/listen/tracks';
import { formatCount } from '@/lib/text/format';

import { RestoreFailureNotice } from './RestoreFailureNotice';

function StorageCard(): ReactElement {
  const downloads = useDownloads();
  const contentSizeBytes = useOfflineContentSize() ?? 0;
  const { removeDownloads } = useDownloadActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const savedTracks = listTracksWithStatus(downloads, 'saved');
  const pendingTracks = listTracksWithStatus(downloads, 'queued', 'downloading');
  const trackSizeBytes = sumSizeBytes(savedTracks);
  const trackSize = formatFileSize(trackSizeBytes);
  const savedText =
    savedTracks.length > 0
      ? `${formatCount(savedTracks.length, 'saved recording')} · ${trackSize}`
      : 'No saved recordings';

  return (
    <SurfaceCard>
      <ListRow
        icon="tray-arrow-down"
        titleVariant="label"
        title={`${formatFileSize(trackSizeBytes + contentSizeBytes)} used`}
        subtitle={
          pendingTracks.length > 0
            ? `${savedText}\n${pendingTracks.length} still to download`
            : savedText
        }
      />
      <View style={styles.actions}>
        <PillButton
          variant="outline"
          icon="trash-can-outline"
          label="Clear downloads"
          disabled={savedTracks.length + pendingTracks.length === 0}
          onPress={() => setIsConfirming(true)}
        />
        {contentSizeBytes > 0 && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            Articles and pictures take {formatFileSize(contentSizeBytes)}, and stay for reading
            offline.
          </AppText>
        )}
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Clear all downloads?"
        message={`This frees ${trackSize}. You can still listen online to the recordings that the monastery offers.`}
        confirmLabel="Clear"
        onConfirm={() => {
          removeDownloads([...savedTracks, ...pendingTracks]);
          setIsConfirming(false);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </SurfaceCard>
  );
}

export function StorageSettings(): ReactElement {
  return (
    <>
      <SectionLabel title="Storage" />
      {useRestoreStatus() === 'restored' ? <StorageCard /> : <RestoreFailureNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
