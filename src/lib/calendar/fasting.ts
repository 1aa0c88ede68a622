import { MENAION } from '@/content/calendar/menaion';

import { WEEKDAY } from './dates';
import { isInDateRange, isWeekend, MONTH_DAY, OFFSET, type LiturgicalDate } from './liturgicalDate';
import type { FastAllowance, Fasting, FastLevel, FastSeason } from './types';

type FastDayLevel = 'strict' | 'oil' | 'fish';

const FAST_FREE_WEEK_OFFSETS = [OFFSET.publicanSunday, OFFSET.pascha];

function isWednesdayOrFriday(weekday: number): boolean {
  return weekday === WEEKDAY.wednesday || weekday === WEEKDAY.friday;
}

function isCheesefareWeek(paschaOffset: number): boolean {
  return paschaOffset > OFFSET.meatfareSunday && paschaOffset <= OFFSET.cheesefareSunday;
}

function isFastFree({ paschaOffset, monthDay }: LiturgicalDate): boolean {
  return (
    FAST_FREE_WEEK_OFFSETS.some((sunday) => paschaOffset >= sunday && paschaOffset < sunday + 7) ||
    (paschaOffset > OFFSET.pentecost && paschaOffset < OFFSET.allSaintsSunday) ||
    isInDateRange(monthDay, MONTH_DAY.nativity, '01-04') ||
    monthDay === MONTH_DAY.theophany
  );
}

function getFastSeason({ paschaOffset, monthDay }: LiturgicalDate): FastSeason | null {
  if (paschaOffset >= OFFSET.cleanMonday && paschaOffset < OFFSET.pascha) return 'great_lent';
  // In the revised Julian style a late Pascha leaves this range empty.
  if (paschaOffset > OFFSET.allSaintsSunday && isInDateRange(monthDay, '05-01', '06-28')) {
    return 'apostles_fast';
  }
  if (isInDateRange(monthDay, '08-01', '08-14')) return 'dormition_fast';
  if (isInDateRange(monthDay, '11-15', MONTH_DAY.nativityEve)) return 'nativity_fast';
  return null;
}

/** The more lenient of `level` and the exception of `monthDay`. */
function applyFastException(level: FastDayLevel, monthDay: string): FastDayLevel {
  return level === 'fish' ? level : (MENAION[monthDay]?.fastException ?? level);
}

function getGreatLentLevel({ paschaOffset, monthDay, weekday }: LiturgicalDate): FastDayLevel {
  const isAnnunciation = monthDay === MONTH_DAY.annunciation;
  if (paschaOffset < OFFSET.firstLentenSaturday || paschaOffset >= OFFSET.holyFriday)
    return 'strict';
  if (paschaOffset > OFFSET.palmSunday) {
    return isAnnunciation || paschaOffset === OFFSET.holyThursday ? 'oil' : 'strict';
  }
  if (isAnnunciation || paschaOffset === OFFSET.palmSunday) return 'fish';
  const isAroundGreatCanon = Math.abs(paschaOffset - OFFSET.greatCanonThursday) <= 1;
  if (isWeekend(weekday) || isAroundGreatCanon) return 'oil';
  return MENAION[monthDay]?.fastException ? 'oil' : 'strict';
}

function getApostlesOrNativityFastLevel({ monthDay, weekday }: LiturgicalDate): FastDayLevel {
  const isOilWeekday = weekday === WEEKDAY.tuesday || weekday === WEEKDAY.thursday;
  const weekdayLevel = isOilWeekday ? 'oil' : 'strict';
  const level = applyFastException(isWeekend(weekday) ? 'fish' : weekdayLevel, monthDay);
  const isNativityForefeast = isInDateRange(monthDay, '12-20', '12-23');
  return level === 'fish' && isNativityForefeast ? 'oil' : level;
}

/** The first matching rule decides. */
function getFastLevel(day: LiturgicalDate, fastSeason: FastSeason | null): FastLevel {
  const { paschaOffset, monthDay, weekday } = day;
  if (isFastFree(day)) return 'fast_free';
  if (isCheesefareWeek(paschaOffset)) return 'fish';
  if (fastSeason === 'great_lent') return getGreatLentLevel(day);
  if (monthDay === MONTH_DAY.transfiguration) return 'fish';
  const isEve = monthDay === MONTH_DAY.nativityEve || monthDay === MONTH_DAY.theophanyEve;
  if (isEve || fastSeason === 'dormition_fast') return isWeekend(weekday) ? 'oil' : 'strict';
  if (fastSeason !== null) return getApostlesOrNativityFastLevel(day);
  if (monthDay === MONTH_DAY.beheading || monthDay === MONTH_DAY.elevation) return 'oil';
  if (!isWednesdayOrFriday(weekday)) return 'none';
  const isPaschalSeason = paschaOffset > OFFSET.thomasSunday && paschaOffset < OFFSET.pentecost;
  return isPaschalSeason ? 'fish' : applyFastException('strict', monthDay);
}

function getFastAllowance(paschaOffset: number, level: FastLevel): FastAllowance | null {
  if (isCheesefareWeek(paschaOffset)) return 'dairy';
  if (paschaOffset === OFFSET.lazarusSaturday && level === 'oil') return 'caviar';
  if (paschaOffset === OFFSET.holySaturday) return 'wine';
  return null;
}

export function getFasting(day: LiturgicalDate): Fasting {
  const fastSeason = getFastSeason(day);
  const fast = getFastLevel(day, fastSeason);
  // A Wednesday or Friday fast is `fish` or `strict`, so oil is expressed as an allowance.
  if (fast === 'oil' && isWednesdayOrFriday(day.weekday)) {
    return { fast: 'strict', fastAllowance: 'oil', fastSeason };
  }
  return { fast, fastAllowance: getFastAllowance(day.paschaOffset, fast), fastSeason };
}
