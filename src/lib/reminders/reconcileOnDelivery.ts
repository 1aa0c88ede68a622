import { toLocalIsoDate } from '@/lib/calendar/dates';
import { listMemorialReminders } from '@/lib/commemoration/memorialReminders';
import { readCachedFeed } from '@/lib/feed/feedCache';
import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services/services';
import { loadSettings } from '@/lib/settings/repository';

import type { ScheduleSources } from './buildSchedule';
import { loadFeastChoices } from './feastChoices';
import { reconcileReminders } from './reconcileReminders';

type ReminderServices = Pick<Services, 'database' | 'fileStore' | 'notifier'>;

async function loadStoredSources({
  database,
  fileStore,
}: ReminderServices): Promise<ScheduleSources> {
  const [preferences, cachedFeed, feastChoices, memorials] = await Promise.all([
    loadSettings(database),
    readCachedFeed(fileStore),
    loadFeastChoices(database),
    listMemorialReminders(database, toLocalIsoDate(new Date())),
  ]);
  return { preferences, feed: cachedFeed?.feed ?? null, feastChoices, memorials };
}

/**
 * Rebuilds the schedule after each delivery, because Android repeats by adding 24 hours, which is
 * wrong across a daylight saving or time zone change. It reads only storage: for a delivery,
 * Android runs the entry file without mounting any component.
 */
export function reconcileOnDelivery(services: ReminderServices): void {
  const { notifier } = services;
  notifier.onDelivery(({ id }) =>
    reconcileReminders(notifier, () => loadStoredSources(services), id).catch((error: unknown) =>
      logError('Rebuilding the reminders after a delivery', error),
    ),
  );
}
