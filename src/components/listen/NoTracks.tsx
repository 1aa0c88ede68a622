import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingFeed } from '@/components/feed/MissingFeed';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFeed } from '@/hooks/feed/useFeed';
import { useRestoreStatus } from '@/hooks/listen/useDownloads';

/** Says why a list is empty. `isHiddenOffline` means that it has tracks, but none is saved. */
export function NoTracks({ isHiddenOffline }: { isHiddenOffline: boolean }): ReactElement {
  const router = useRouter();
  const feed = useFeed();
  const restoreStatus = useRestoreStatus();

  if (!feed) {
    return <MissingFeed subject="The recordings" />;
  }
  if (restoreStatus === 'pending') {
    return <SkeletonRows />;
  }
  return (
    <PlaceholderCard
      icon={isHiddenOffline ? 'tray-arrow-down' : 'headphones'}
      title={isHiddenOffline ? 'Nothing saved yet' : 'No recordings yet'}
      message={
        isHiddenOffline
          ? 'When you are back online, download recordings to hear them anywhere.'
          : 'They will appear here when the monastery adds them.'
      }
    >
      <PillButton label="Open the prayer book" onPress={() => router.navigate('/prayers')} />
    </PlaceholderCard>
  );
}
