import type { CalendarStyle, MonasteryFeast } from '@/lib/feed/types';

import {
  addDaysToDate,
  buildIsoDate,
  countDaysInMonth,
  getDateParts,
  toCivilDate,
  type IsoDate,
} from './dates';
import { getPaschaDate } from './pascha';

export interface FeastOccurrence {
  feast: MonasteryFeast;
  /** The civil date. */
  date: IsoDate;
}

/** Null when the feast lacks the fields that its `rule` needs. */
function getFeastDate(
  { rule, month, day, offsetDays }: MonasteryFeast,
  calendarStyle: CalendarStyle,
  churchYear: number,
): IsoDate | null {
  if (rule === 'easter_offset') {
    return offsetDays === null ? null : addDaysToDate(getPaschaDate(churchYear), offsetDays);
  }
  if (month === null || day === null) return null;
  // A feast of 29 February is kept on 28 February in common years.
  const observedDay = Math.min(day, countDaysInMonth(churchYear, month));
  return toCivilDate(buildIsoDate(churchYear, month, observedDay), calendarStyle);
}

/** Occurrences from `fromDate` to `toDate` inclusive, by date and then in the order of `feasts`. */
export function listFeastsBetween(
  feasts: readonly MonasteryFeast[],
  calendarStyle: CalendarStyle,
  fromDate: IsoDate,
  toDate: IsoDate,
): FeastOccurrence[] {
  // A Julian date in December or a large `offsetDays` falls in an adjacent civil year.
  const firstYear = getDateParts(fromDate).year - 1;
  const lastYear = getDateParts(toDate).year + 1;
  const occurrences: FeastOccurrence[] = [];
  for (const feast of feasts) {
    for (let year = firstYear; year <= lastYear; year += 1) {
      const date = getFeastDate(feast, calendarStyle, year);
      if (date !== null && date >= fromDate && date <= toDate) occurrences.push({ feast, date });
    }
  }
  return occurrences.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

/** The next `count` occurrences on or after `fromDate`. A feast recurs once for each year. */
export function listUpcomingFeasts(
  feasts: readonly MonasteryFeast[],
  calendarStyle: CalendarStyle,
  fromDate: IsoDate,
  count: number,
): FeastOccurrence[] {
  const toDate = buildIsoDate(getDateParts(fromDate).year + count + 1, 12, 31);
  return listFeastsBetween(feasts, calendarStyle, fromDate, toDate).slice(0, count);
}
