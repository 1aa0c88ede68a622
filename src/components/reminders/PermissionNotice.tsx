import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';

/** Render it only while a reminder is on: Android reports 'denied' before its first prompt. */
export function PermissionNotice({
  message = 'Your reminders are saved but inactive.',
}: {
  message?: string;
}): ReactNode {
  const { permission, openPermissionSettings } = useNotificationPermission();

  return (
    permission === 'denied' && (
      <NoticeBanner
        tone="rubric"
        icon="bell-off-outline"
        title="Notifications off — open system settings"
        message={message}
        onPress={openPermissionSettings}
      />
    )
  );
}
