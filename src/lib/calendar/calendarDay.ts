import type { Commemoration } from '@/content/calendar/types';
import type { CalendarStyle, MonasteryFeast } from '@/lib/feed/types';

import { getRank, listCommemorations } from './commemorations';
import {
  addDaysToDate,
  isSupportedDate,
  MAX_YEAR,
  MIN_YEAR,
  toOldStyleDate,
  WEEKDAY,
  type IsoDate,
} from './dates';
import { getFasting } from './fasting';
import { MONTH_DAY, toLiturgicalDate, type LiturgicalDate } from './liturgicalDate';
import { listFeastsBetween } from './monasteryFeasts';
import { FEAST_RANK, type CalendarDay, type ReadingGroup } from './types';
import { getTone, getWeekTitle } from './week';

function listReadingGroups(
  day: LiturgicalDate,
  commemorations: Commemoration[],
  feastRank: number,
): ReadingGroup[] {
  // A feast of the Lord displaces all readings but the Annunciation's. The Meeting is the one such
  // feast that is combined with a Sunday.
  const isMeetingOnSunday = day.monthDay === MONTH_DAY.meeting && day.weekday === WEEKDAY.sunday;
  const displacesReadings = feastRank === FEAST_RANK.majorOfLord && !isMeetingOnSunday;
  return commemorations
    .filter((entry) => !displacesReadings || getRank(entry) >= FEAST_RANK.majorOfTheotokos)
    .flatMap((entry) => Object.entries(entry.readings ?? {}))
    .map(([label, references]) => ({ label, references }));
}

function buildCalendarDay(day: LiturgicalDate, monasteryFeast: boolean): CalendarDay {
  const commemorations = listCommemorations(day);
  const feastRank = Math.max(...commemorations.map(getRank));
  const readingGroups = listReadingGroups(day, commemorations, feastRank);
  return {
    date: day.date,
    oldStyleDate: toOldStyleDate(day.date),
    paschaOffset: day.paschaOffset,
    weekTitle: getWeekTitle(day),
    tone: getTone(day),
    feastRank,
    feasts: commemorations.flatMap((entry) => entry.feasts ?? []),
    saints: commemorations.flatMap((entry) => entry.saints ?? []),
    isMemorial: commemorations.some((entry) => entry.isMemorial),
    ...getFasting(day),
    readings: [...new Set(readingGroups.flatMap((group) => group.references))],
    readingGroups,
    monasteryFeast,
  };
}

function assertSupportedDate(date: IsoDate): void {
  if (!isSupportedDate(date)) {
    throw new RangeError(`date must be YYYY-MM-DD from ${MIN_YEAR} to ${MAX_YEAR}, got "${date}"`);
  }
}

/** The days from `fromDate` to `toDate` inclusive. Throws a RangeError for an unsupported date. */
export function listCalendarDays(
  fromDate: IsoDate,
  toDate: IsoDate,
  calendarStyle: CalendarStyle,
  monasteryFeasts: readonly MonasteryFeast[] = [],
): CalendarDay[] {
  assertSupportedDate(fromDate);
  assertSupportedDate(toDate);
  const occurrences = listFeastsBetween(monasteryFeasts, calendarStyle, fromDate, toDate);
  const feastDates = new Set(occurrences.map((occurrence) => occurrence.date));
  const days: CalendarDay[] = [];
  for (let date = fromDate; date <= toDate; date = addDaysToDate(date, 1)) {
    days.push(buildCalendarDay(toLiturgicalDate(date, calendarStyle), feastDates.has(date)));
  }
  return days;
}

/** Throws a RangeError for an unsupported date. */
export function getCalendarDay(
  date: IsoDate,
  calendarStyle: CalendarStyle,
  monasteryFeasts: readonly MonasteryFeast[] = [],
): CalendarDay {
  assertSupportedDate(date);
  const monasteryFeast = listFeastsBetween(monasteryFeasts, calendarStyle, date, date).length > 0;
  return buildCalendarDay(toLiturgicalDate(date, calendarStyle), monasteryFeast);
}
