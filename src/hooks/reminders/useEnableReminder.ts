import { useSettings } from '@/context/SettingsProvider';
import { logRejection } from '@/lib/logError';
import type { ReminderPreferences } from '@/lib/settings/settings';

import { useNotificationPermission } from './useNotificationPermission';

/** Returns a function that stores `changes`, whatever the answer, and asks for the permission. */
export function useEnableReminder(): (changes: Partial<ReminderPreferences>) => void {
  const { updateSettings } = useSettings();
  const { requestPermission } = useNotificationPermission();

  return (changes) => {
    updateSettings(changes);
    logRejection('Requesting the notification permission', requestPermission());
  };
}
