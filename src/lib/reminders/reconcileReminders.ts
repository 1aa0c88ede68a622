import { refreshTimeZone } from '@/lib/calendar/refreshTimeZone';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { Notifier, PendingNotification } from '@/lib/services/notifier';

import { buildSchedule, type ScheduleSources } from './buildSchedule';
import { PRAYER_REMINDERS } from './prayerReminders';

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_ALARM_DELAY_MS = 3_600_000;

// The system has one schedule for the app, so two reconciliations must not interleave.
const enqueueReconciliation = createTaskQueue();

/** True for a notification that is due and that Android may still deliver. */
function isAwaitingDelivery(
  { id, when }: PendingNotification,
  now: Date,
  deliveredId: string | undefined,
): boolean {
  if (id === deliveredId || when > now) {
    return false;
  }
  // A delivery proves that the alarms are armed; Android delivers simultaneous ones minutes apart.
  if (deliveredId !== undefined) {
    return true;
  }
  // A prayer's alarm may have been dropped, and leaving it pending would end its daily repeat.
  const isPrayer = PRAYER_REMINDERS.some((prayer) => prayer.id === id);
  return !isPrayer && now.getTime() - when.getTime() < MAX_ALARM_DELAY_MS;
}

/**
 * Makes the pending notifications equal to the schedule, or cancels them all without permission.
 * Unchanged reminders are scheduled again too: after a force stop Android still lists them as
 * pending but has dropped their alarms. `deliveredId` is the notification whose delivery caused the
 * call, if any.
 */
export function reconcileReminders(
  notifier: Notifier,
  loadSources: () => Promise<ScheduleSources>,
  deliveredId?: string,
): Promise<void> {
  return enqueueReconciliation(async () => {
    refreshTimeZone();
    const [sources, permission, pending] = await Promise.all([
      loadSources(),
      notifier.permissionState(),
      notifier.listPending(),
    ]);
    const now = new Date();
    const schedule = permission === 'granted' ? buildSchedule(sources, now) : [];
    const scheduledIds = new Set(schedule.map(({ id }) => id));
    const undeliveredIds = new Set(
      pending
        .filter((notification) => isAwaitingDelivery(notification, now, deliveredId))
        .map(({ id }) => id),
    );

    // Cancelling first keeps the pending count within the system's limit.
    for (const { id } of pending) {
      if (!scheduledIds.has(id) && !undeliveredIds.has(id)) {
        await notifier.cancel(id);
      }
    }
    for (const { id, when, repeat, route, content } of schedule) {
      if (!undeliveredIds.has(id)) {
        // `when` can pass during this loop; that must not keep the later reminders unscheduled.
        await notifier
          .schedule(id, when, repeat, route, content)
          .catch((error: unknown) => logError(`Scheduling the reminder ${id}`, error));
      }
    }
  });
}
