import { buildFixedFeast, buildScheduleSources } from '@test/builders/reminders';
import { createFakeNotifier } from '@test/fakes/notifier';
import { expectLoggedErrors } from '@test/loggedErrors';
import { setTimeZone } from '@test/timeZone';

import { reconcileReminders } from './reconcileReminders';

const BOTH_PRAYERS = { morningAlert: true, eveningAlert: true };

let notifier;

function reconcile(sources) {
  return reconcileReminders(notifier, async () => buildScheduleSources(sources));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T06:00') });
  notifier = createFakeNotifier();
  notifier.permission = 'granted';
});

test('cancels a reminder that left the schedule', async () => {
  await reconcile(BOTH_PRAYERS);

  await reconcile({ eveningAlert: true });

  expect([...notifier.pending.keys()]).toEqual(['prayer-evening']);
});

test('cancels everything when the permission is withdrawn', async () => {
  await reconcile(BOTH_PRAYERS);
  notifier.permission = 'denied';

  await reconcile(BOTH_PRAYERS);

  expect(notifier.pending.size).toBe(0);
});

test('schedules an unchanged reminder again under the same id', async () => {
  await reconcile({ morningAlert: true });

  await reconcile({ morningAlert: true });

  expect(notifier.schedule.mock.calls.map(([id]) => id)).toEqual([
    'prayer-morning',
    'prayer-morning',
  ]);
});

test('applies overlapping calls in order', async () => {
  await Promise.all([reconcile(BOTH_PRAYERS), reconcile({})]);

  expect(notifier.pending.size).toBe(0);
});

test('schedules the later reminders when one is rejected', async () => {
  expectLoggedErrors('Scheduling the reminder prayer-morning');
  notifier.schedule.mockRejectedValueOnce(new Error('The timestamp must be in the future.'));

  await reconcile(BOTH_PRAYERS);

  expect([...notifier.pending.keys()]).toEqual(['prayer-evening']);
});

describe('a launch ten minutes after an undelivered 08:00 alarm', () => {
  beforeEach(async () => {
    const sources = {
      morningAlert: true,
      morningTime: '08:00',
      feastAlerts: true,
      feasts: [buildFixedFeast('late', 2, 1)],
    };
    await reconcile(sources);
    jest.setSystemTime(new Date('2027-02-01T08:10'));
    await reconcile(sources);
  });

  test('leaves the feast reminder pending', () => {
    expect(notifier.pending.has('feast-2027-02-01-late')).toBe(true);
  });

  test('schedules the prayer for the next day', () => {
    expect(notifier.pending.get('prayer-morning').when).toEqual(new Date('2027-02-02T08:00'));
  });
});

test.each(['UTC', 'America/New_York', 'Europe/Athens', 'Pacific/Tongatapu'])(
  'in %s a launch after the phone was off for two days leaves no missed reminder to fire',
  async (timeZone) => {
    setTimeZone(timeZone);
    const sources = {
      morningAlert: true,
      feastAlerts: true,
      feasts: [buildFixedFeast('missed', 3, 14)],
    };
    jest.setSystemTime(new Date('2027-03-13T06:00'));
    await reconcile(sources);
    jest.setSystemTime(new Date('2027-03-15T10:37'));

    await reconcile(sources);

    expect(notifier.pending.get('prayer-morning').when).toEqual(new Date('2027-03-16T07:00'));
    expect([...notifier.pending.values()].filter(({ when }) => when <= new Date())).toEqual([]);
  },
);
