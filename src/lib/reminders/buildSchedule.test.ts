import fc from 'fast-check';

import { addDaysToDate } from '@/lib/calendar/dates';
import { buildFixedFeast, buildScheduleSources } from '@test/builders/reminders';
import { setTimeZone } from '@test/timeZone';

import { buildSchedule } from './buildSchedule';
import { isReminderRoute } from './isReminderRoute';
import { toTimeOfDay } from './timeOfDay';

const TIME_ZONES = ['UTC', 'America/New_York', 'Europe/Athens', 'Pacific/Auckland', 'Pacific/Apia'];
const MONTHLY_FEASTS = Array.from({ length: 12 }, (_, index) =>
  buildFixedFeast(`month-${index + 1}`, index + 1, 15),
);

function buildScheduleAt(localTime, sources) {
  return buildSchedule(buildScheduleSources(sources), new Date(localTime));
}

function buildMemorials(count, firstDate) {
  return Array.from({ length: count }, (_, index) => ({
    id: `memorial-${index}`,
    date: addDaysToDate(firstDate, index),
    title: 'Fortieth day',
    body: 'Remember them in prayer.',
    route: `/requests/new?departed=name-${index}`,
  }));
}

test('schedules nothing with the default settings', () => {
  expect(buildScheduleAt('2027-02-01T06:00', { feasts: MONTHLY_FEASTS })).toEqual([]);
});

describe('prayers', () => {
  test('repeat daily from today while their time is ahead', () => {
    expect(buildScheduleAt('2027-02-01T06:59', { morningAlert: true })).toMatchObject([
      { when: new Date('2027-02-01T07:00'), repeat: 'daily', route: '/prayers/morning' },
    ]);
  });

  test('start tomorrow once their time has come', () => {
    expect(buildScheduleAt('2027-12-31T21:00', { eveningAlert: true })).toMatchObject([
      { when: new Date('2028-01-01T21:00'), route: '/prayers/evening' },
    ]);
  });

  test('pass over the day on which daylight saving skips their time', () => {
    setTimeZone('America/New_York');

    const [{ when }] = buildScheduleAt('2027-03-13T12:00', {
      morningAlert: true,
      morningTime: '02:30',
    });

    expect(when.toISOString()).toBe('2027-03-15T06:30:00.000Z');
  });
});

describe('feasts', () => {
  const feasts = [buildFixedFeast('protection', 10, 1)];

  test.each([
    ['julian', '2027-10-14'],
    ['revised_julian', '2027-10-01'],
  ])('fire at 08:00 on the civil date of the %s style', (calendarStyle, date) => {
    const [first] = buildScheduleAt('2027-02-01T06:00', {
      feastAlerts: true,
      feasts,
      calendarStyle,
    });

    expect(first).toMatchObject({ when: new Date(`${date}T08:00`), route: `/calendar/${date}` });
  });

  test.each([
    ['07:59', '/calendar/2027-10-01'],
    ['08:00', '/calendar/2028-10-01'],
  ])('at %s on a feast day begin with %s', (time, route) => {
    const [first] = buildScheduleAt(`2027-10-01T${time}`, { feastAlerts: true, feasts });

    expect(first.route).toBe(route);
  });

  test('are the next 12 that the user has not switched off', () => {
    const schedule = buildScheduleAt('2027-01-01T06:00', {
      feastAlerts: true,
      feasts: MONTHLY_FEASTS,
      choices: { 'month-1': false },
    });

    expect(schedule).toHaveLength(12);
    expect([schedule[0].route, schedule[11].route]).toEqual([
      '/calendar/2027-02-15',
      '/calendar/2028-02-15',
    ]);
  });

  test.each([
    [{}, 0],
    [{ minor: true }, 12],
  ])('that the feed leaves off follow the choices %j', (choices, expectedCount) => {
    const schedule = buildScheduleAt('2027-01-01T06:00', {
      feastAlerts: true,
      feasts: [buildFixedFeast('minor', 3, 1, { remind: false })],
      choices,
    });

    expect(schedule).toHaveLength(expectedCount);
  });

  test('have an eve reminder at 15:00 the day before, which opens the feast day', () => {
    const schedule = buildScheduleAt('2027-02-01T06:00', {
      feastAlerts: true,
      feastEveAlerts: true,
      feasts,
    });

    expect(schedule.find(({ id }) => id.startsWith('eve'))).toMatchObject({
      when: new Date('2027-09-30T15:00'),
      route: '/calendar/2027-10-01',
    });
  });

  test('have no eve reminders while feast notifications are off', () => {
    expect(buildScheduleAt('2027-02-01T06:00', { feastEveAlerts: true, feasts })).toEqual([]);
  });
});

test('over the limit of 64 keeps prayers, feasts and the earliest other reminders', () => {
  const ids = buildScheduleAt('2027-01-01T06:00', {
    morningAlert: true,
    eveningAlert: true,
    feastAlerts: true,
    feastEveAlerts: true,
    feasts: MONTHLY_FEASTS,
    memorials: buildMemorials(100, '2027-01-01').reverse(),
  }).map(({ id }) => id);

  const countIds = (prefix) => ids.filter((id) => id.startsWith(prefix)).length;
  expect(['prayer', 'feast', 'eve', 'memorial'].map(countIds)).toEqual([2, 12, 2, 48]);
  expect(ids.at(-1)).toBe('memorial-47');
});

test.each(TIME_ZONES)('in %s every schedule is valid for the system', (timeZone) => {
  setTimeZone(timeZone);
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2030-12-31'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, instants.map(toTimeOfDay), (now, morningTime) => {
      const sources = buildScheduleSources({
        morningAlert: true,
        morningTime,
        feastAlerts: true,
        feastEveAlerts: true,
        feasts: MONTHLY_FEASTS,
        memorials: buildMemorials(70, addDaysToDate(now.toISOString().slice(0, 10), -3)),
      });

      const schedule = buildSchedule(sources, now);

      expect(new Set(schedule.map(({ id }) => id)).size).toBe(64);
      expect(schedule.filter(({ when, route }) => when <= now || !isReminderRoute(route))).toEqual(
        [],
      );
      expect(toTimeOfDay(schedule[0].when)).toBe(morningTime);
    }),
    { seed: 8, numRuns: 50 },
  );
});
