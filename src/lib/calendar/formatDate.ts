import { getDateParts, getWeekday, type IsoDate } from './dates';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** "April" for `month` 4. */
export function formatMonth(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

/** "Apr" for `month` 4. */
export function formatShortMonth(month: number): string {
  return formatMonth(month).slice(0, 3);
}

/** "Monday" */
export function formatWeekday(date: IsoDate): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? '';
}

/** "7 April" */
export function formatDayMonth(date: IsoDate): string {
  const { month, day } = getDateParts(date);
  return `${day} ${formatMonth(month)}`;
}

/** "Monday 7 April" */
export function formatWeekdayDayMonth(date: IsoDate): string {
  return `${formatWeekday(date)} ${formatDayMonth(date)}`;
}

/** "7 April 2025" */
export function formatDayMonthYear(date: IsoDate): string {
  return `${formatDayMonth(date)} ${getDateParts(date).year}`;
}

/**
 * "Wednesday 24 September", "Wed 24 September" or "Wed 24 Sep": the first within `maxLength`
 * characters, or else the last. The year is added when it is not that of `today`.
 */
export function formatDayTitle(date: IsoDate, today: IsoDate, maxLength: number): string {
  const { year, month, day } = getDateParts(date);
  const yearSuffix = year === getDateParts(today).year ? '' : ` ${year}`;
  const shortWeekday = formatWeekday(date).slice(0, 3);
  const titles = [formatWeekday(date), shortWeekday].map(
    (weekday) => `${weekday} ${formatDayMonth(date)}${yearSuffix}`,
  );
  return (
    titles.find((title) => title.length <= maxLength) ??
    `${shortWeekday} ${day} ${formatShortMonth(month)}${yearSuffix}`
  );
}
