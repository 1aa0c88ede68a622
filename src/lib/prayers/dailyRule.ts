import { addDaysToDate, type IsoDate, toLocalIsoDate } from '@/lib/calendar/dates';

import type { ReadingPosition } from './positions';

export type DailyRuleId = 'morning' | 'evening';

// Evening prayers often run past midnight, so positions expire at this hour instead.
const MORNING_START_HOUR = 3;
const EVENING_START_HOUR = 16;

/** The date whose rule is read at `instant`: the previous date until MORNING_START_HOUR. */
export function getRuleDate(instant: Date): IsoDate {
  return addDaysToDate(toLocalIsoDate(instant), instant.getHours() < MORNING_START_HOUR ? -1 : 0);
}

export function getDailyRuleId(instant: Date): DailyRuleId {
  const hour = instant.getHours();
  return hour >= MORNING_START_HOUR && hour < EVENING_START_HOUR ? 'morning' : 'evening';
}

export function filterByRuleDate(
  positions: readonly ReadingPosition[],
  ruleDate: IsoDate,
): ReadingPosition[] {
  return positions.filter((position) => getRuleDate(new Date(position.savedAt)) === ruleDate);
}

/**
 * The first of `positions` that Home offers to continue. One saved in the other half of the day is
 * skipped, so that unfinished morning prayers do not hide the evening ones.
 */
export function findPositionToContinue(
  positions: readonly ReadingPosition[],
  dailyRuleId: DailyRuleId,
): ReadingPosition | undefined {
  return positions.find(
    ({ sectionId, progress, savedAt }) =>
      progress === 'reading' &&
      // This section is a collection, not read from start to end.
      sectionId !== 'occasions' &&
      getDailyRuleId(new Date(savedAt)) === dailyRuleId,
  );
}
