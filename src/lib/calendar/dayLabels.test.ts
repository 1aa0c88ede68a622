import { getCalendarDay } from './calendarDay';
import {
  describeDay,
  describeFast,
  FAST_LABELS,
  formatDaysUntil,
  getFastKind,
  listDayNames,
} from './dayLabels';

test.each([
  ['2025-02-26', 'Dairy allowed', 'Dairy, eggs, fish, wine and oil are allowed. No meat.'],
  ['2025-04-02', 'Oil allowed', 'Wine and oil are allowed. No meat, dairy, eggs or fish.'],
  ['2025-04-19', 'Strict fast', 'Wine is allowed. No meat, dairy, eggs, fish or oil.'],
])('the allowance of %s reads "%s"', (date, label, description) => {
  const day = getCalendarDay(date, 'julian');

  expect([FAST_LABELS[getFastKind(day)], describeFast(day)]).toEqual([label, description]);
});

test('the first saint is the title of a day without a feast', () => {
  expect(listDayNames(getCalendarDay('2025-07-30', 'julian'))[0]).toBe('Great Martyr Marina');
});

test('names are displayed with typographic quotation marks', () => {
  expect(listDayNames(getCalendarDay('2025-04-25', 'julian'))[0]).toBe(
    'Icon of the Theotokos “The Life-giving Spring”',
  );
});

test('the spoken description has both dates, the feast, its rank and the fast', () => {
  expect(describeDay(getCalendarDay('2025-04-20', 'julian'))).toBe(
    'Sunday 20 April, 7 April old style, Holy Pascha, Feast of feasts, Fast-free',
  );
});

test.each([
  [0, 'today'],
  [1, 'tomorrow'],
  [18, 'in 18 days'],
])('%i days ahead reads "%s"', (dayCount, expected) => {
  expect(formatDaysUntil(dayCount)).toBe(expected);
});
