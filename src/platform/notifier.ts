import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { lightColors } from '@/constants/colors';
import { logRejection } from '@/lib/logError';
import { createNotifierEvents } from '@/lib/reminders/createNotifierEvents';
import type { NotificationContent, Notifier, PermissionState } from '@/lib/services/notifier';

/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON = 'notification_icon';

const CHANNEL_NAMES: Record<NotificationContent['kind'], string> = {
  prayer: 'Morning and evening prayers',
  feast: 'Monastery feasts',
  memorial: 'Days of remembrance',
};

const SILENT_FOREGROUND = { alert: false, badge: false, banner: false, list: false, sound: false };

function toPermissionState({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android renders a title and a body as HTML. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotification(id: string, route: string, content: NotificationContent): Notification {
  const { kind } = content;
  const body = toDisplayText(content.body);
  return {
    id,
    title: toDisplayText(content.title),
    body,
    data: { route, kind },
    android: {
      channelId: kind,
      smallIcon: SMALL_ICON,
      color: lightColors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      ...(kind === 'prayer' && { foregroundPresentationOptions: SILENT_FOREGROUND }),
    },
  };
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

/** Call it while the entry file runs: Notifee drops background events that have no handler yet. */
export function createNotifier(): Notifier {
  const events = createNotifierEvents();
  let hasReadInitialNotification = false;

  function emitTap({ id, data }: Notification): void {
    if (id && typeof data?.route === 'string') {
      events.emitTap({ id, route: data.route });
    }
  }

  async function handleEvent({ type, detail }: Event, isForeground: boolean): Promise<void> {
    const { notification } = detail;
    if (!notification?.id) {
      return;
    }
    if (type === EventType.PRESS) {
      emitTap(notification);
    } else if (type === EventType.DELIVERED) {
      const { id, data } = notification;
      if (isForeground && data?.kind === 'prayer') {
        // Android has no foreground options, and its notification would cover the app's banner.
        logRejection('Dismissing a notification', notifee.cancelDisplayedNotification(id));
      }
      await events.emitDelivery({ id, isForeground });
    }
  }

  async function readInitialNotification(): Promise<void> {
    hasReadInitialNotification = true;
    const initial = await notifee.getInitialNotification();
    if (initial) {
      emitTap(initial.notification);
    }
  }

  notifee.onBackgroundEvent((event) => handleEvent(event, false));
  notifee.onForegroundEvent((event) =>
    logRejection('Handling a notification event', handleEvent(event, true)),
  );

  return {
    async schedule(id, when, repeat, route, content) {
      await notifee.createChannel({
        id: content.kind,
        name: CHANNEL_NAMES[content.kind],
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // Without the exact alarm permission Notifee drops an exact trigger and reports no error.
      const alarmType = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildNotification(id, route, content), {
        type: TriggerType.TIMESTAMP,
        timestamp: when.getTime(),
        repeatFrequency: repeat === 'daily' ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        alarmManager: { type: alarmType },
      });
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    async listPending() {
      const triggerNotifications = await notifee.getTriggerNotifications();
      return triggerNotifications.flatMap(({ notification: { id }, trigger }) =>
        id && 'timestamp' in trigger ? [{ id, when: new Date(trigger.timestamp) }] : [],
      );
    },
    permissionState: async () => toPermissionState(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionState(await notifee.requestPermission()),
    // Notifee's function does nothing on iOS.
    openPermissionSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onTap(handler) {
      // Android reads it from the activity, which a headless start does not have.
      if (!hasReadInitialNotification) {
        logRejection('Reading the launch notification', readInitialNotification());
      }
      return events.onTap(handler);
    },
    onDelivery: events.onDelivery,
  };
}
