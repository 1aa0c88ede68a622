import { CIVIL_DATE_COMMEMORATIONS } from '@/content/calendar/civilDates';
import { FLOATING_COMMEMORATIONS } from '@/content/calendar/floatingDays';
import { LENTEN_LESSONS } from '@/content/calendar/lentenLessons';
import { MENAION } from '@/content/calendar/menaion';
import { MOVABLE_COMMEMORATIONS } from '@/content/calendar/movableDays';
import type { Commemoration } from '@/content/calendar/types';

import { getDailyReadings, omitsDailyReadings } from './dailyReadings';
import { addDaysToDate, WEEKDAY } from './dates';
import { isInDateRange, OFFSET, type LiturgicalDate } from './liturgicalDate';
import { FEAST_RANK } from './types';

/** Feasts that displace the readings for the departed from a Saturday of Great Lent. */
const DATES_WITHOUT_MEMORIAL_READINGS = ['03-09', '03-24', '03-25', '03-26'];
const WEEKDAYS_WITHOUT_PRESANCTIFIED: readonly number[] = [
  WEEKDAY.monday,
  WEEKDAY.tuesday,
  WEEKDAY.thursday,
];

export function getRank(commemoration: Commemoration): number {
  return commemoration.rank ?? FEAST_RANK.simple;
}

/** The day of the paschal cycle, with the daily readings before its own. */
function getMovableCommemoration(day: LiturgicalDate): Commemoration {
  const row = MOVABLE_COMMEMORATIONS[day.paschaOffset];
  if (omitsDailyReadings(day)) return { ...row, readings: {} };
  const { epistle, gospel } = getDailyReadings(day);
  const omitsMemorialReadings =
    row?.isMemorial === true &&
    day.paschaOffset > OFFSET.cleanMonday &&
    DATES_WITHOUT_MEMORIAL_READINGS.includes(day.monthDay);
  return {
    ...row,
    readings: {
      ...LENTEN_LESSONS[day.paschaOffset],
      ...(epistle === null ? null : { Epistle: [epistle] }),
      ...(gospel === null ? null : { Gospel: [gospel] }),
      ...(omitsMemorialReadings ? null : row?.readings),
    },
  };
}

function listFixedCommemorations({
  churchDate,
  monthDay,
  weekday,
}: LiturgicalDate): Commemoration[] {
  const row = MENAION[monthDay] ?? {};
  if (monthDay === '03-26' && WEEKDAYS_WITHOUT_PRESANCTIFIED.includes(weekday)) {
    return [{ ...row, readings: {} }];
  }
  // In common years the saints of 29 February are kept on 28 February.
  if (monthDay === '02-28' && addDaysToDate(churchDate, 1).endsWith('03-01')) {
    return [row, MENAION['02-29'] ?? {}];
  }
  return [row];
}

/** Everything that is kept on `day`, the principal commemoration first. */
export function listCommemorations(day: LiturgicalDate): Commemoration[] {
  const movable = getMovableCommemoration(day);
  const floating = FLOATING_COMMEMORATIONS.filter(
    ({ weekdays, range }) =>
      weekdays.includes(day.weekday) && isInDateRange(day.monthDay, range[0], range[1]),
  );
  const civil = CIVIL_DATE_COMMEMORATIONS[day.date.slice(5)] ?? {};
  // Only a great feast precedes the day of the paschal cycle. The sort is stable.
  const getPrecedence = (commemoration: Commemoration): number =>
    Math.max(
      getRank(commemoration),
      commemoration === movable ? FEAST_RANK.vigil : FEAST_RANK.simple,
    );
  return [movable, ...floating, ...listFixedCommemorations(day), civil].sort(
    (left, right) => getPrecedence(right) - getPrecedence(left),
  );
}
