import { logRejection } from '@/lib/logError';
import type { Reminder } from '@/lib/reminders/buildSchedule';
import { createNotifierEvents } from '@/lib/reminders/createNotifierEvents';
import { getNextOccurrence, toTimeOfDay } from '@/lib/reminders/timeOfDay';
import type { NotificationContent, Notifier, PermissionState } from '@/lib/services/notifier';

const PERMISSION_KEY = 'lampada.notificationPermission';
const POLL_INTERVAL_MS = 1000;

const NOTIFICATION_CSS = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 14px 16px;
  border: 0; border-radius: 20px; background: #e9e9ee; color: #111; cursor: pointer;
  font: 15px/20px system-ui; text-align: left; box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
`;

function readPermission(): PermissionState {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function promptForPermission(): void {
  const isAllowed = window.confirm('Allow Lampada to send you notifications?');
  localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
}

/** Draws a system notification over the page. */
function showNotification({ title, body }: NotificationContent, onClick: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  heading.style.display = 'block';

  const button = document.createElement('button');
  button.ariaLabel = `Notification: ${title}`;
  button.style.cssText = NOTIFICATION_CSS;
  button.append(heading, body);
  button.onclick = () => {
    button.remove();
    onClick();
  };
  document.body.append(button);
}

/** Delivers while the page is open. A hidden tab counts as the background. */
export function createPreviewNotifier(): Notifier {
  const events = createNotifierEvents();
  const pending = new Map<string, Reminder>();

  /** Lists the pending ids on the body element, for the browser's inspector and for tests. */
  function publishPendingIds(): void {
    document.body.dataset.pendingNotifications = [...pending.keys()].join(' ');
  }

  function deliver(reminder: Reminder): void {
    const { id, when, repeat, route, content } = reminder;
    const isForeground = document.visibilityState === 'visible';
    if (repeat === 'daily') {
      pending.set(id, { ...reminder, when: getNextOccurrence(toTimeOfDay(when), new Date()) });
    } else {
      pending.delete(id);
    }
    if (!isForeground || content.kind !== 'prayer') {
      showNotification(content, () => events.emitTap({ id, route }));
    }
    logRejection('Handling a delivery', events.emitDelivery({ id, isForeground }));
  }

  // A timer for each notification would overflow: setTimeout's limit is under 25 days.
  setInterval(() => {
    [...pending.values()].filter(({ when }) => when <= new Date()).forEach(deliver);
    publishPendingIds();
  }, POLL_INTERVAL_MS);

  return {
    async schedule(id, when, repeat, route, content) {
      pending.set(id, { id, when, repeat, route, content });
    },
    async cancel(id) {
      pending.delete(id);
    },
    listPending: async () => [...pending.values()],
    permissionState: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        promptForPermission();
      }
      return readPermission();
    },
    async openPermissionSettings() {
      promptForPermission();
      // Returning from the system settings brings a phone app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    canScheduleExactly: async () => true,
    async openExactAlarmSettings() {
      throw new Error('The preview has no exact alarm settings: canScheduleExactly() is true.');
    },
    onTap: events.onTap,
    onDelivery: events.onDelivery,
  };
}
