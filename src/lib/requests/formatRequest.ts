import { getDateParts, type IsoDate, toLocalIsoDate } from '@/lib/calendar/dates';
import { formatDayMonth, formatDayMonthYear } from '@/lib/calendar/formatDate';

import { MAX_NAME_COUNT } from './limits';

/** One slip's names in full; beyond that, "… and 25 more". */
export function formatNames(names: string[]): string {
  const text = names.slice(0, MAX_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? `${text} and ${remainingCount} more` : text;
}

/** "Today, 07:02", "5 April", or "5 April 2025" in another year. */
export function formatRequestDate(timestamp: string, today: IsoDate): string {
  const instant = new Date(timestamp);
  const date = toLocalIsoDate(instant);
  if (date === today) {
    return `Today, ${instant.toTimeString().slice(0, 5)}`;
  }
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  return isThisYear ? formatDayMonth(date) : formatDayMonthYear(date);
}
