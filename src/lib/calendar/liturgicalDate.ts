import type { CalendarStyle } from '@/lib/feed/types';

import { countDaysBetween, getWeekday, toChurchDate, WEEKDAY, type IsoDate } from './dates';
import { getCycleYear, getPaschaDate } from './pascha';

/** A date's position in the fixed and the paschal cycle: the input of every calendar rule. */
export interface LiturgicalDate {
  date: IsoDate;
  calendarStyle: CalendarStyle;
  churchDate: IsoDate;
  /** The church date as 'MM-DD'. */
  monthDay: string;
  weekday: number;
  cycleYear: number;
  paschaOffset: number;
  /** Days since the most recent Pascha; equals `paschaOffset` unless that is negative. */
  daysSincePascha: number;
}

/** Offsets from Pascha that the rules refer to. */
export const OFFSET = {
  publicanSunday: -70,
  prodigalSunday: -63,
  meatfareSunday: -56,
  cheesefareSunday: -49,
  cleanMonday: -48,
  firstLentenSaturday: -43,
  greatCanonThursday: -17,
  lazarusSaturday: -8,
  palmSunday: -7,
  holyThursday: -3,
  holyFriday: -2,
  holySaturday: -1,
  pascha: 0,
  thomasSunday: 7,
  pentecost: 49,
  allSaintsSunday: 56,
} as const;

/** Church dates that the rules refer to. */
export const MONTH_DAY = {
  theophanyEve: '01-05',
  theophany: '01-06',
  meeting: '02-02',
  annunciation: '03-25',
  transfiguration: '08-06',
  beheading: '08-29',
  elevation: '09-14',
  nativityEve: '12-24',
  nativity: '12-25',
} as const;

export function toLiturgicalDate(date: IsoDate, calendarStyle: CalendarStyle): LiturgicalDate {
  const churchDate = toChurchDate(date, calendarStyle);
  const cycleYear = getCycleYear(date);
  const paschaOffset = countDaysBetween(getPaschaDate(cycleYear), date);
  return {
    date,
    calendarStyle,
    churchDate,
    monthDay: churchDate.slice(5),
    weekday: getWeekday(date),
    cycleYear,
    paschaOffset,
    daysSincePascha:
      paschaOffset >= 0 ? paschaOffset : countDaysBetween(getPaschaDate(cycleYear - 1), date),
  };
}

/** Inclusive. A range whose `first` is after its `last` crosses the new year. */
export function isInDateRange(monthDay: string, first: string, last: string): boolean {
  return first <= last
    ? monthDay >= first && monthDay <= last
    : monthDay >= first || monthDay <= last;
}

export function isWeekend(weekday: number): boolean {
  return weekday === WEEKDAY.saturday || weekday === WEEKDAY.sunday;
}
