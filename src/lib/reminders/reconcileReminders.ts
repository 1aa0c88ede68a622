import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { Notifier } from '@/lib/services/notifier';

import { buildSchedule, type ScheduleSources } from './buildSchedule';

// The system has one schedule for the app, so two reconciliations must not interleave.
const enqueueReconciliation = createTaskQueue();

/**
 * Makes the pending notifications equal to the schedule, or cancels them all without permission.
 * Unchanged reminders are scheduled again too: after a force stop Android still lists them as
 * pending but has dropped their alarms.
 *
 * `deliveredId` is the notification whose delivery caused the call. Android delivers simultaneous
 * alarms up to minutes apart, so the other notifications that are already due are left pending.
 */
export function reconcileReminders(
  notifier: Notifier,
  loadSources: () => Promise<ScheduleSources>,
  deliveredId?: string,
): Promise<void> {
  return enqueueReconciliation(async () => {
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
        .filter(({ id, when }) => deliveredId !== undefined && id !== deliveredId && when <= now)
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
