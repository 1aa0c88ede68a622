import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useDownloadActions, useRestoreStatus } from '@/hooks/listen/useDownloads';

/** Shown only while the stored downloads cannot be read. */
export function RestoreFailureNotice(): ReactNode {
  const { restoreDownloads } = useDownloadActions();

  return (
    useRestoreStatus() === 'failed' && (
      <NoticeBanner
        tone="rubric"
        icon="alert-circle-outline"
        title="Your saved recordings did not open"
        message="Check that the phone has free space, then tap to try again."
        onPress={restoreDownloads}
      />
    )
  );
}
