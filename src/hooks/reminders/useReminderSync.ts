import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsProvider';
import { useOnForeground } from '@/context/useOnAppState';
import { useFeed } from '@/hooks/feed/useFeed';
import { useClockValue, useToday } from '@/hooks/useToday';
import {
  listMemorialReminders,
  MEMORIAL_REMINDERS_QUERY_KEY,
} from '@/lib/commemoration/memorialReminders';
import { logRejection } from '@/lib/logError';
import type { ScheduleSources } from '@/lib/reminders/buildSchedule';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import type { Notifier } from '@/lib/services/notifier';
import type { ReminderPreferences } from '@/lib/settings/settings';

import { useFeastChoices } from './useFeastChoices';
import { NOTIFICATION_ACCESS_KEY, useNotificationPermission } from './useNotificationPermission';

/** Keeps its identity when another setting, such as the font scale, changes. */
function useReminderPreferences(): ReminderPreferences {
  const { morningAlert, morningTime, eveningAlert, eveningTime, feastAlerts, feastEveAlerts } =
    useSettings().settings;
  return useMemo(
    () => ({ morningAlert, morningTime, eveningAlert, eveningTime, feastAlerts, feastEveAlerts }),
    [morningAlert, morningTime, eveningAlert, eveningTime, feastAlerts, feastEveAlerts],
  );
}

/** Null until every source is read, so that a slow or failed read cancels no reminder. */
function useScheduleSources(): ScheduleSources | null {
  const { database } = useServices();
  const preferences = useReminderPreferences();
  const feed = useFeed();
  const feastChoices = useFeastChoices();
  const today = useToday();
  const { data: memorials } = useQuery({
    queryKey: [...MEMORIAL_REMINDERS_QUERY_KEY, today],
    queryFn: () => listMemorialReminders(database, today),
  });

  return useMemo(
    () =>
      feed !== undefined && feastChoices && memorials
        ? { preferences, feed, feastChoices, memorials }
        : null,
    [preferences, feed, feastChoices, memorials],
  );
}

function startReconciliation(notifier: Notifier, sources: ScheduleSources | null): void {
  if (sources) {
    logRejection(
      'Scheduling the reminders',
      reconcileReminders(notifier, async () => sources),
    );
  }
}

/** Reconciles on launch, on foreground, and when a source, the permission or the zone changes. */
export function useReminderSync(): void {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const sources = useScheduleSources();
  const { permission } = useNotificationPermission();
  const utcOffset = useClockValue((now) => now.getTimezoneOffset());

  useEffect(
    () => startReconciliation(notifier, sources),
    [notifier, sources, permission, utcOffset],
  );

  useOnForeground(() => {
    logRejection(
      'Reading the notification permission',
      queryClient.invalidateQueries({ queryKey: NOTIFICATION_ACCESS_KEY }),
    );
    startReconciliation(notifier, sources);
  });
}
