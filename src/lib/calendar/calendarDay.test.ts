import fc from 'fast-check';

import { MENAION } from '@/content/calendar/menaion';
import type { MonasteryFeast } from '@/lib/feed/types';
import { setTimeZone } from '@test/timeZone';

import { getCalendarDay, listCalendarDays } from './calendarDay';
import { getWeekday, MAX_YEAR, MIN_YEAR, WEEKDAY } from './dates';
import type { CalendarDay } from './types';

const CALENDAR_STYLES = ['julian', 'revised_julian'] as const;

/** Asserts that no day of a sample of years, the first and the last among them, is a violation. */
function expectNoViolations(isViolation: (day: CalendarDay) => boolean) {
  fc.assert(
    fc.property(
      fc.integer({ min: MIN_YEAR, max: MAX_YEAR }),
      fc.constantFrom(...CALENDAR_STYLES),
      (year, calendarStyle) => {
        const days = listCalendarDays(`${year}-01-01`, `${year}-12-31`, calendarStyle);

        expect(days.filter(isViolation)).toEqual([]);
      },
    ),
    {
      seed: 1,
      numRuns: 24,
      examples: [
        [MIN_YEAR, 'julian'],
        [MAX_YEAR, 'revised_julian'],
      ],
    },
  );
}

test.each(CALENDAR_STYLES)('computes every day of 2023 to 2030 in the %s style', (style) => {
  expect(listCalendarDays('2023-01-01', '2030-12-31', style)).toHaveLength(2922);
});

// Apia skipped 30 December 2011 and moved to UTC+13; Sao Paulo's clocks changed at midnight.
test.each(['Pacific/Apia', 'America/Sao_Paulo', 'Europe/London'])(
  'a year is the same in %s as in UTC',
  (timeZone) => {
    setTimeZone('UTC');
    const expectedDays = listCalendarDays('2011-01-01', '2011-12-31', 'julian');

    setTimeZone(timeZone);

    expect(listCalendarDays('2011-01-01', '2011-12-31', 'julian')).toEqual(expectedDays);
  },
);

test('no Wednesday or Friday is none or oil', () => {
  const fastWeekdays: number[] = [WEEKDAY.wednesday, WEEKDAY.friday];

  expectNoViolations(
    (day) => fastWeekdays.includes(getWeekday(day.date)) && ['none', 'oil'].includes(day.fast),
  );
});

test('every day has a feast or a saint', () => {
  expectNoViolations((day) => day.feasts.length + day.saints.length === 0);
});

test('no day repeats a name', () => {
  expectNoViolations(
    ({ feasts, saints }) => new Set([...feasts, ...saints]).size < feasts.length + saints.length,
  );
});

test('every day has readings', () => {
  expectNoViolations((day) => day.readings.length === 0);
});

test('every reading is a scripture reference', () => {
  expectNoViolations((day) =>
    day.readings.some((reading) => !/^(\d )?[A-Z][a-z]+ \d+:\d+/.test(reading)),
  );
});

test('the menaion has all 366 dates', () => {
  expect(Object.keys(MENAION)).toHaveLength(366);
});

test('the menaion is ASCII only', () => {
  expect(JSON.stringify(MENAION)).toMatch(/^[ -~]+$/);
});

test('marks only the date of a monastery feast', () => {
  const feast: MonasteryFeast = {
    id: 'protection',
    title: 'Protection',
    rule: 'fixed',
    month: 10,
    day: 1,
    offsetDays: null,
    remind: true,
  };

  const days = listCalendarDays('2025-10-01', '2025-10-31', 'julian', [feast]);

  expect(days.filter((day) => day.monasteryFeast).map((day) => day.date)).toEqual(['2025-10-14']);
});

test('rejects a date outside the supported years', () => {
  expect(() => getCalendarDay('2100-01-01', 'julian')).toThrow(
    'from 1901 to 2099, got "2100-01-01"',
  );
});
