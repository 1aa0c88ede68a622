import { createNotifierEvents } from '@/lib/reminders/createNotifierEvents';

const DAY_MS = 86_400_000;

/**
 * Follows Android, the stricter system: a daily repeat adds 24 hours. Tests may assign
 * `permission`, `promptAnswer` and `isExact`.
 */
export function createFakeNotifier() {
  const events = createNotifierEvents();
  const pending = new Map();
  const displayed = new Map();

  const notifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isExact: true,
    pending,

    schedule: jest.fn(async (id, when, repeat, route, content) => {
      if (when <= new Date()) {
        throw new Error(`when must be in the future, but is ${when.toISOString()}.`);
      }
      pending.set(id, { id, when, repeat, route, content });
    }),
    cancel: jest.fn(async (id) => {
      pending.delete(id);
    }),
    listPending: async () => [...pending.values()],
    permissionState: async () => notifier.permission,
    requestPermission: jest.fn(async () => {
      if (notifier.permission === 'undetermined') {
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    }),
    openPermissionSettings: jest.fn(async () => {}),
    canScheduleExactly: async () => notifier.isExact,
    openExactAlarmSettings: jest.fn(async () => {}),
    onTap: events.onTap,
    onDelivery: events.onDelivery,

    /** Delivers the pending notification `id`, which must be due. */
    async deliver(id, { isForeground = false } = {}) {
      const notification = pending.get(id);
      if (!notification || notification.when > new Date()) {
        throw new Error(`The notification ${id} is not due at ${new Date().toISOString()}.`);
      }
      pending.delete(id);
      displayed.set(id, notification);
      if (notification.repeat === 'daily') {
        pending.set(id, { ...notification, when: new Date(notification.when.getTime() + DAY_MS) });
      }
      await events.emitDelivery({ id, isForeground });
    },

    /** Taps the delivered notification `id`, or any notification when `route` is given. */
    tap(id, route = displayed.get(id).route) {
      events.emitTap({ id, route });
    },
  };
  return notifier;
}
