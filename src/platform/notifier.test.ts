import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifier } from './notifier';

// Only the native module is replaced, so Notifee's own validation checks every argument.
jest.mock('@notifee/react-native', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
  };
  return jest.requireActual('@notifee/react-native');
});

const PRAYER = { kind: 'prayer', title: 'Morning prayers', body: 'It is time.' };
const FEAST = { kind: 'feast', title: 'Protection', body: 'Today.' };
const NOTIFICATION = { id: 'prayer-morning', data: { route: '/prayers/morning', kind: 'prayer' } };
const WHEN = new Date('2099-01-01T07:00');

const isAndroid = Platform.OS === 'android';

let notifier;

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  jest
    .spyOn(notifee, 'getNotificationSettings')
    .mockResolvedValue({ authorizationStatus, android: { alarm } });
}

/** Schedules `content`, and returns what reached the native module. */
async function schedule(content, repeat = 'none') {
  await notifier.schedule('id', WHEN, repeat, '/prayers/morning', content);
  const [notification, trigger] = notifee.native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitEvent(subscribe, type) {
  const [observer] = subscribe.mock.lastCall;
  return observer({ type, detail: { notification: NOTIFICATION } });
}

async function subscribeToTaps() {
  const handler = jest.fn();
  notifier.onTap(handler);
  await jest.advanceTimersByTimeAsync(0);
  return handler;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockSettings({});
  jest.spyOn(notifee, 'onBackgroundEvent');
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'getInitialNotification').mockResolvedValue(null);
  jest.spyOn(notifee, 'cancelDisplayedNotification').mockResolvedValue();
  notifier = createNotifier();
});

describe('schedule', () => {
  test.each([
    ['daily', RepeatFrequency.DAILY],
    ['none', RepeatFrequency.NONE],
  ])('passes the time and the repeat %s', async (repeat, repeatFrequency) => {
    const { trigger } = await schedule(PRAYER, repeat);

    expect(trigger).toMatchObject({ timestamp: WHEN.getTime(), repeatFrequency });
  });

  test.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('with the alarm setting %d uses the alarm type %d', async (alarm, type) => {
    mockSettings({ alarm });

    expect((await schedule(PRAYER)).trigger.alarmManager).toEqual({ type });
  });

  test('creates the channel first', async () => {
    const createChannel = jest.spyOn(notifee, 'createChannel');

    await schedule(FEAST);

    expect(createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: 'feast' }));
    expect(createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.native.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  // Notifee passes on only the options of the current platform.
  if (isAndroid) {
    test('sets the channel, the small icon and the press action', async () => {
      expect((await schedule(FEAST)).notification.android).toMatchObject({
        channelId: 'feast',
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      });
    });
  } else {
    test.each([
      ['hides', PRAYER, false],
      ['shows', FEAST, true],
    ])('%s the foreground banner of %j', async (_verb, content, isShown) => {
      const { notification } = await schedule(content);

      expect(notification.ios.foregroundPresentationOptions).toMatchObject({
        alert: isShown,
        banner: isShown,
      });
    });
  }

  test('keeps markup in a title as text', async () => {
    const { notification } = await schedule({ ...FEAST, title: 'Peter & <b>Paul' });

    expect(notification.title).toBe(isAndroid ? 'Peter &amp; &lt;b>Paul' : 'Peter & <b>Paul');
  });
});

test('lists the pending notifications with their times', async () => {
  jest
    .spyOn(notifee, 'getTriggerNotifications')
    .mockResolvedValue([{ notification: NOTIFICATION, trigger: { timestamp: WHEN.getTime() } }]);

  expect(await notifier.listPending()).toEqual([{ id: 'prayer-morning', when: WHEN }]);
});

test('cancels the trigger and leaves a delivered notification visible', async () => {
  jest.spyOn(notifee, 'cancelTriggerNotification').mockResolvedValue();

  await notifier.cancel('prayer-morning');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('prayer-morning');
  expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reports the authorization status %d as %s', async (authorizationStatus, expected) => {
  mockSettings({ authorizationStatus });

  expect(await notifier.permissionState()).toBe(expected);
});

test('opens the system settings with the function that works on the platform', async () => {
  const openSettings = isAndroid
    ? jest.spyOn(notifee, 'openNotificationSettings')
    : jest.spyOn(Linking, 'openSettings');
  openSettings.mockResolvedValue();

  await notifier.openPermissionSettings();

  expect(openSettings).toHaveBeenCalled();
});

describe('a tap', () => {
  test('that launched the app reaches the handler', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect((await subscribeToTaps()).mock.calls).toEqual([['/prayers/morning']]);
  });

  test('in the foreground reaches the handler', async () => {
    const handler = await subscribeToTaps();

    emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(handler.mock.calls).toEqual([['/prayers/morning']]);
  });

  test('in the background waits for a handler', async () => {
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    expect((await subscribeToTaps()).mock.calls).toEqual([['/prayers/morning']]);
  });

  test('reported as an event and as the launch notification is handled once', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    jest.advanceTimersByTime(30_000);

    expect(await subscribeToTaps()).toHaveBeenCalledTimes(1);
  });

  test('on the same reminder the next day is handled again', async () => {
    const handler = await subscribeToTaps();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    jest.advanceTimersByTime(86_400_000);

    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('that launched the app is not repeated for a later subscription', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    await subscribeToTaps();
    jest.advanceTimersByTime(60_000);

    expect(await subscribeToTaps()).not.toHaveBeenCalled();
  });
});

describe('a delivery', () => {
  test('in the background keeps the task alive until the handler finishes', async () => {
    const finishedDeliveries = [];
    notifier.onDelivery(async (delivery) => {
      await new Promise(setImmediate);
      finishedDeliveries.push(delivery);
    });

    await emitEvent(notifee.onBackgroundEvent, EventType.DELIVERED);

    expect(finishedDeliveries).toEqual([{ id: 'prayer-morning', isForeground: false }]);
  });

  test.each([
    ['onForegroundEvent', 1],
    ['onBackgroundEvent', 0],
  ])('of a prayer through %s dismisses %d system notifications', async (subscribe, count) => {
    await emitEvent(notifee[subscribe], EventType.DELIVERED);

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledTimes(count);
  });
});
