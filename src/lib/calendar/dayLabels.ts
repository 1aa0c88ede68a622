import { formatDayMonth, formatWeekdayDayMonth } from './formatDate';
import { OFFSET } from './liturgicalDate';
import {
  FEAST_RANK,
  type CalendarDay,
  type FastAllowance,
  type Fasting,
  type FastLevel,
  type FastSeason,
} from './types';

/** What a fast means at table: the level, or the allowance where that says more. */
export type FastKind = FastLevel | 'dairy';

export const FAST_LABELS: Record<FastKind, string> = {
  strict: 'Strict fast',
  oil: 'Oil allowed',
  fish: 'Fish allowed',
  dairy: 'Dairy allowed',
  fast_free: 'Fast-free',
  none: 'No fast',
};

const FAST_DESCRIPTIONS: Record<FastLevel, string> = {
  strict: 'No meat, dairy, eggs, fish, wine or oil.',
  oil: 'Wine and oil are allowed. No meat, dairy, eggs or fish.',
  fish: 'Fish, wine and oil are allowed. No meat, dairy or eggs.',
  fast_free: 'All foods are allowed, even on Wednesday and Friday.',
  none: 'All foods are allowed.',
};

const ALLOWANCE_DESCRIPTIONS: Record<FastAllowance, string> = {
  dairy: 'Dairy, eggs, fish, wine and oil are allowed. No meat.',
  caviar: 'Caviar, wine and oil are allowed. No meat, dairy, eggs or fish.',
  wine: 'Wine is allowed. No meat, dairy, eggs, fish or oil.',
  oil: FAST_DESCRIPTIONS.oil,
};

export const FAST_SEASON_LABELS: Record<FastSeason, string> = {
  great_lent: 'Great Lent',
  apostles_fast: 'Apostles’ Fast',
  dormition_fast: 'Dormition Fast',
  nativity_fast: 'Nativity Fast',
};

export function getFastKind({ fast, fastAllowance }: Fasting): FastKind {
  return fastAllowance === 'dairy' || fastAllowance === 'oil' ? fastAllowance : fast;
}

export function describeFast({ fast, fastAllowance }: Fasting): string {
  return fastAllowance === null ? FAST_DESCRIPTIONS[fast] : ALLOWANCE_DESCRIPTIONS[fastAllowance];
}

export function isGreatFeast(day: CalendarDay): boolean {
  return day.feastRank >= FEAST_RANK.great;
}

/** Null below the rank of a great feast. */
export function getRankLabel(day: CalendarDay): string | null {
  if (day.paschaOffset === OFFSET.pascha) return 'Feast of feasts';
  return isGreatFeast(day) ? 'Great feast' : null;
}

/** Replaces the ASCII punctuation of the tables with typographic quotation marks. */
export function formatName(name: string): string {
  return name.replace(/"([^"]*)"/g, '“$1”');
}

/** "Luke 18:18–27", with an en dash. */
export function formatReference(reference: string): string {
  return reference.replace(/-/g, '–');
}

/** The feasts and then the saints, as displayed. The first is the day's title. */
export function listDayNames(day: CalendarDay): [title: string, ...otherNames: string[]] {
  const [title = day.weekTitle, ...otherNames] = [...day.feasts, ...day.saints].map(formatName);
  return [title, ...otherNames];
}

/** "25 March old style" */
export function formatOldStyleDate(day: CalendarDay): string {
  return `${formatDayMonth(day.oldStyleDate)} old style`;
}

/** Everything that a day's marks show, as text for a screen reader. */
export function describeDay(day: CalendarDay): string {
  const parts = [
    formatWeekdayDayMonth(day.date),
    formatOldStyleDate(day),
    listDayNames(day)[0],
    getRankLabel(day),
    day.monasteryFeast && 'Monastery feast',
    day.isMemorial && 'Memorial day',
    FAST_LABELS[getFastKind(day)],
  ];
  return parts.filter(Boolean).join(', ');
}

/** "today", "tomorrow" or "in 18 days" */
export function formatDaysUntil(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
