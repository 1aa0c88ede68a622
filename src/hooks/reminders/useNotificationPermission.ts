import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';
import type { PermissionState } from '@/lib/services/notifier';

/** `useReminderSync` invalidates it on each return to the foreground. */
export const NOTIFICATION_ACCESS_KEY = ['notificationAccess'];

interface NotificationPermission {
  permission: PermissionState;
  /** False while the permission is being read. */
  isKnown: boolean;
  canScheduleExactly: boolean;
  /** Call it whenever a reminder is switched on: Android reports 'denied' before its prompt. */
  requestPermission: () => Promise<PermissionState>;
  openPermissionSettings: () => void;
  openExactAlarmSettings: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: NOTIFICATION_ACCESS_KEY,
    queryFn: async () => ({
      permission: await notifier.permissionState(),
      canScheduleExactly: await notifier.canScheduleExactly(),
    }),
  });

  return {
    permission: data?.permission ?? 'undetermined',
    isKnown: data !== undefined,
    canScheduleExactly: data?.canScheduleExactly ?? true,
    async requestPermission() {
      const permission = await notifier.requestPermission();
      await queryClient.invalidateQueries({ queryKey: NOTIFICATION_ACCESS_KEY });
      return permission;
    },
    openPermissionSettings: () =>
      logRejection('Opening the notification settings', notifier.openPermissionSettings()),
    openExactAlarmSettings: () =>
      logRejection('Opening the exact alarm settings', notifier.openExactAlarmSettings()),
  };
}
