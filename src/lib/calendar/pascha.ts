import { addDaysToDate, countDaysBetween, getDateParts, type IsoDate } from './dates';

/** A paschal cycle starts on the Sunday of Zacchaeus, 11 weeks before its Pascha. */
export const CYCLE_START_OFFSET = -77;

/** The civil date of Pascha, by the Julian computus. It is the same in both calendar styles. */
export function getPaschaDate(year: number): IsoDate {
  const daysToFullMoon = (19 * (year % 19) + 15) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) - daysToFullMoon + 34) % 7;
  // Computed per century because dates in 2099 refer to Pascha of 2100, when the lag is 14 days.
  const julianLagDays = Math.floor(year / 100) - Math.floor(year / 400) - 2;
  return addDaysToDate(`${year}-03-22`, daysToFullMoon + daysToSunday + julianLagDays);
}

/** The year of the Pascha whose cycle contains `date`. */
export function getCycleYear(date: IsoDate): number {
  const { year } = getDateParts(date);
  return countDaysBetween(getPaschaDate(year), date) >= CYCLE_START_OFFSET ? year : year - 1;
}

/** Days from the Pascha of the cycle that contains `date`: 0 on Pascha, -77 at the lowest. */
export function getPaschaOffset(date: IsoDate): number {
  return countDaysBetween(getPaschaDate(getCycleYear(date)), date);
}
