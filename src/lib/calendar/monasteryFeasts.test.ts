import type { MonasteryFeast } from '@/lib/feed/types';

import { listUpcomingFeasts } from './monasteryFeasts';

function buildFixedFeast(month: number, day: number): MonasteryFeast {
  return {
    id: `${month}-${day}`,
    title: 'Feast',
    rule: 'fixed',
    month,
    day,
    offsetDays: null,
    remind: true,
  };
}

const BRIGHT_FRIDAY: MonasteryFeast = {
  ...buildFixedFeast(1, 1),
  rule: 'easter_offset',
  month: null,
  day: null,
  offsetDays: 5,
};

function listDates(...parameters: Parameters<typeof listUpcomingFeasts>) {
  return listUpcomingFeasts(...parameters).map((occurrence) => occurrence.date);
}

test.each([
  ['julian', '2025-10-14'],
  ['revised_julian', '2025-10-01'],
] as const)('a feast of 1 October in the %s style falls on %s', (calendarStyle, expected) => {
  expect(listDates([buildFixedFeast(10, 1)], calendarStyle, '2025-01-01', 1)).toEqual([expected]);
});

test('a Julian feast of late December falls in January of the next civil year', () => {
  expect(listDates([buildFixedFeast(12, 25)], 'julian', '2025-01-01', 2)).toEqual([
    '2025-01-07',
    '2026-01-07',
  ]);
});

test('a feast of 29 February is kept on 28 February in common years', () => {
  expect(listDates([buildFixedFeast(2, 29)], 'revised_julian', '2027-01-01', 2)).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('a movable feast follows Pascha', () => {
  expect(listDates([BRIGHT_FRIDAY], 'julian', '2024-01-01', 2)).toEqual([
    '2024-05-10',
    '2025-04-25',
  ]);
});

test('a feast on fromDate is included', () => {
  expect(listDates([BRIGHT_FRIDAY], 'julian', '2025-04-25', 1)).toEqual(['2025-04-25']);
});

test('occurrences of several feasts are in date order', () => {
  expect(listDates([buildFixedFeast(10, 1), BRIGHT_FRIDAY], 'julian', '2025-01-01', 3)).toEqual([
    '2025-04-25',
    '2025-10-14',
    '2026-04-17',
  ]);
});

test('a single feast yields the requested count', () => {
  expect(listDates([BRIGHT_FRIDAY], 'julian', '2025-12-31', 12)).toHaveLength(12);
});

test('a feast without the fields of its rule is skipped', () => {
  expect(listDates([{ ...BRIGHT_FRIDAY, offsetDays: null }], 'julian', '2025-01-01', 1)).toEqual(
    [],
  );
});
