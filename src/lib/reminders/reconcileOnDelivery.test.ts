import { revalidateFeed } from '@/lib/feed/feedCache';
import { buildFeed } from '@test/builders/feed';
import { buildFixedFeast } from '@test/builders/reminders';
import { expectLoggedErrors } from '@test/loggedErrors';
import { createReminderServices } from '@test/reminders';
import { setTimeZone } from '@test/timeZone';

import { saveFeastChoice } from './feastChoices';
import { reconcileOnDelivery } from './reconcileOnDelivery';

const MORNING_ID = 'prayer-morning';

/** A process with no component mounted, and a morning reminder pending for `localTime`. */
async function startHeadless(localTime, settings = {}, feasts = []) {
  const feed = buildFeed({ feasts, calendarStyle: 'revised_julian' });
  const services = await createReminderServices({ morningAlert: true, ...settings }, { feed });
  await revalidateFeed(services.apiClient, services.fileStore, null);
  jest.useFakeTimers({ now: new Date(localTime).getTime() - 1000 });
  await services.notifier.schedule(MORNING_ID, new Date(localTime), 'daily');
  reconcileOnDelivery(services);
  return services;
}

/** Delivers `id` at its time, and returns that time. */
async function deliverWhenDue({ notifier }, id) {
  const { when } = notifier.pending.get(id);
  jest.setSystemTime(when);
  await notifier.deliver(id);
  return when;
}

test.each([
  ['America/New_York', '2027-03-13', '2027-03-14', 23],
  ['America/New_York', '2027-11-06', '2027-11-07', 25],
  ['Europe/Athens', '2027-03-27', '2027-03-28', 23],
  ['Europe/Athens', '2027-10-30', '2027-10-31', 25],
  ['Pacific/Auckland', '2027-04-03', '2027-04-04', 25],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26', 23],
  ['Pacific/Tongatapu', '2027-12-31', '2028-01-01', 24],
])('in %s 07:00 on %s is followed by 07:00 on %s', async (timeZone, date, nextDate, hourCount) => {
  setTimeZone(timeZone);
  const services = await startHeadless(`${date}T07:00`);

  const firstTime = await deliverWhenDue(services, MORNING_ID);
  const secondTime = await deliverWhenDue(services, MORNING_ID);

  expect(secondTime).toEqual(new Date(`${nextDate}T07:00`));
  expect((secondTime - firstTime) / 3_600_000).toBe(hourCount);
});

test('follows a time zone change from the next delivery on', async () => {
  setTimeZone('Europe/Athens');
  const services = await startHeadless('2027-02-01T07:00');
  setTimeZone('Pacific/Tongatapu');

  await deliverWhenDue(services, MORNING_ID);

  expect(services.notifier.pending.get(MORNING_ID).when).toEqual(new Date('2027-02-02T07:00'));
});

test('schedules feasts from the cached feed and the stored choices', async () => {
  const feasts = [buildFixedFeast('chosen', 5, 1), buildFixedFeast('declined', 4, 1)];
  const services = await startHeadless('2027-02-01T07:00', { feastAlerts: true }, feasts);
  await saveFeastChoice(services.database, 'declined', false);

  await deliverWhenDue(services, MORNING_ID);

  expect([...services.notifier.pending.keys()].slice(0, 3)).toEqual([
    MORNING_ID,
    'feast-2027-05-01-chosen',
    'feast-2028-05-01-chosen',
  ]);
});

test.each([
  [MORNING_ID, 'feast-2027-02-02-today'],
  ['feast-2027-02-02-today', MORNING_ID],
])('after %s still delivers %s, which was due at the same time', async (firstId, secondId) => {
  const services = await startHeadless(
    '2027-02-01T08:00',
    { morningTime: '08:00', feastAlerts: true },
    [buildFixedFeast('today', 2, 2)],
  );
  await deliverWhenDue(services, MORNING_ID);

  await deliverWhenDue(services, firstId);

  expect(services.notifier.pending.get(secondId).when).toEqual(new Date('2027-02-02T08:00'));
});

test('keeps the pending reminders when the database cannot be read', async () => {
  expectLoggedErrors('Rebuilding the reminders');
  const services = await startHeadless('2027-02-01T07:00');
  jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));

  await deliverWhenDue(services, MORNING_ID);

  expect(services.notifier.pending.has(MORNING_ID)).toBe(true);
});
