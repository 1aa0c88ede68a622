import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { logRejection } from '@/lib/logError';

import { PermissionNotice } from './PermissionNotice';

const INACTIVE_MESSAGE = 'Your times are saved but inactive.';

/** Names whatever keeps the enabled reminders from arriving on time, and leads to its remedy. */
export function DeliveryNotice(): ReactNode {
  const { permission, isKnown, canScheduleExactly, requestPermission, openExactAlarmSettings } =
    useNotificationPermission();

  if (!isKnown) {
    return null;
  }
  if (permission === 'denied') {
    return <PermissionNotice message={INACTIVE_MESSAGE} />;
  }
  // Settings restored from a backup arrive without the permission.
  if (permission === 'undetermined') {
    return (
      <NoticeBanner
        icon="bell-alert-outline"
        title="Allow notifications"
        message={INACTIVE_MESSAGE}
        onPress={() => logRejection('Requesting the notification permission', requestPermission())}
      />
    );
  }
  return (
    !canScheduleExactly && (
      <NoticeBanner
        icon="alarm"
        title="Reminders may arrive late"
        message="Allow “Alarms & reminders” so that they come on the minute."
        onPress={openExactAlarmSettings}
      />
    )
  );
}
