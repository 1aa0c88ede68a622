import { formatISO } from 'date-fns/formatISO';

import type { CalendarStyle } from '@/lib/feed/types';

/** A calendar date without a time or a time zone, as 'YYYY-MM-DD'. Sorts chronologically. */
export type IsoDate = string;

export interface DateParts {
  year: number;
  /** 1 (January) to 12. */
  month: number;
  day: number;
}

export const WEEKDAY = {
  sunday: 0,
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
} as const;

/** Within these years both calendars have the same leap years and are a constant 13 days apart. */
export const MIN_YEAR = 1901;
export const MAX_YEAR = 2099;
const JULIAN_LAG_DAYS = 13;

const MILLISECONDS_PER_DAY = 86_400_000;

// ECMAScript parses a date-only ISO string as UTC, where every day has 24 hours. Local-time
// arithmetic would depend on the device's time zone, some of which have skipped whole days.

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return buildIsoDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** True for an existing 'YYYY-MM-DD' date from MIN_YEAR to MAX_YEAR. */
export function isSupportedDate(text: string): boolean {
  const { year } = getDateParts(text);
  return year >= MIN_YEAR && year <= MAX_YEAR && addDaysToDate(text, 0) === text;
}

/** The date that the device's clock shows at `instant`. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** The Julian date of a civil date. It has no weekday of its own: use the civil date's. */
export function toOldStyleDate(date: IsoDate): IsoDate {
  return addDaysToDate(date, -JULIAN_LAG_DAYS);
}

/** The date by which fixed feasts are looked up: Julian for `julian`, otherwise civil. */
export function toChurchDate(date: IsoDate, calendarStyle: CalendarStyle): IsoDate {
  return calendarStyle === 'julian' ? toOldStyleDate(date) : date;
}

/** The inverse of `toChurchDate`. */
export function toCivilDate(churchDate: IsoDate, calendarStyle: CalendarStyle): IsoDate {
  return calendarStyle === 'julian' ? addDaysToDate(churchDate, JULIAN_LAG_DAYS) : churchDate;
}
