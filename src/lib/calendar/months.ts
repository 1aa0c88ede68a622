import {
  buildIsoDate,
  countDaysInMonth,
  getDateParts,
  getWeekday,
  isSupportedDate,
  type IsoDate,
} from './dates';

/** The first and the last date of the month that contains `date`. */
export function getMonthRange(date: IsoDate): [firstDate: IsoDate, lastDate: IsoDate] {
  const { year, month } = getDateParts(date);
  return [buildIsoDate(year, month, 1), buildIsoDate(year, month, countDaysInMonth(year, month))];
}

/** The first day of the month `monthCount` after that of `date`; null outside the supported years. */
export function shiftMonth(date: IsoDate, monthCount: number): IsoDate | null {
  const { year, month } = getDateParts(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  const firstDate = buildIsoDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 1);
  return isSupportedDate(firstDate) ? firstDate : null;
}

/** Splits consecutive days into rows of seven from Sunday. Null pads the first and the last row. */
export function groupIntoWeeks<Day extends { date: IsoDate }>(
  days: readonly Day[],
): (Day | null)[][] {
  const firstWeekday = days[0] ? getWeekday(days[0].date) : 0;
  return Array.from({ length: Math.ceil((firstWeekday + days.length) / 7) }, (_week, weekIndex) =>
    Array.from(
      { length: 7 },
      (_day, weekday) => days[weekIndex * 7 + weekday - firstWeekday] ?? null,
    ),
  );
}
