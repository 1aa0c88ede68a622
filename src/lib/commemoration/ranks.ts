import type { IsoDate } from '@/lib/calendar/dates';

import { isWithinFortyDays } from './memorialDays';
import type { CommemorationName, NameList } from './types';

const NEWLY_DEPARTED = 'newly departed';

const COMMON_RANKS = [
  'infant',
  'youth',
  'soldier',
  'bishop',
  'priest',
  'deacon',
  'reader',
  'abbot',
  'abbess',
  'hieromonk',
  'monk',
  'nun',
  'novice',
];

export const RANKS: Record<NameList, readonly string[]> = {
  living: ['ill', 'travelling', 'imprisoned', ...COMMON_RANKS],
  departed: [NEWLY_DEPARTED, 'ever-remembered', 'slain', ...COMMON_RANKS],
};

/** Without a date of repose, the forty days count from the day on which the rank was chosen. */
function isNewlyDeparted(entry: CommemorationName, today: IsoDate): boolean {
  const firstDay = entry.reposeDate ?? (entry.rank === NEWLY_DEPARTED ? entry.rankDate : null);
  return firstDay !== null && isWithinFortyDays(firstDay, today);
}

/** The chosen rank, or empty once "newly departed" has ended. */
export function getActiveRank(entry: CommemorationName, today: IsoDate): string {
  return entry.rank === NEWLY_DEPARTED && !isNewlyDeparted(entry, today) ? '' : entry.rank;
}

/** "priest", or "newly departed priest" until the 40th day. */
export function formatRank(entry: CommemorationName, today: IsoDate): string {
  const prefix = isNewlyDeparted(entry, today) ? NEWLY_DEPARTED : '';
  return `${prefix} ${entry.rank === NEWLY_DEPARTED ? '' : entry.rank}`.trim();
}

/** "priest Seraphim" */
export function formatRankedName(entry: CommemorationName, today: IsoDate): string {
  return `${formatRank(entry, today)} ${entry.name}`.trim();
}

/** "Priest". In a sans-serif typeface "Ill" reads as a Roman numeral, so it has other words. */
export function formatRankLabel(rank: string): string {
  return rank === 'ill' ? 'In illness' : rank.charAt(0).toUpperCase() + rank.slice(1);
}

/** "Priest · Godfather". It holds the private comment, so it is for the screen only. */
export function formatEntryDetails(entry: CommemorationName, today: IsoDate): string {
  return [formatRankLabel(formatRank(entry, today)), entry.note].filter(Boolean).join(' · ');
}
