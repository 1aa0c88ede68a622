import { countDaysBetween, getDateParts, type IsoDate } from '@/lib/calendar/dates';
import { formatDayMonth, formatDayMonthYear } from '@/lib/calendar/formatDate';

/** "Today", "Yesterday", "3 April", or "3 April 2026" in another year. */
export function formatRecentDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  return isThisYear ? formatDayMonth(date) : formatDayMonthYear(date);
}

/** "Yesterday", or "3 April · 12 days ago". */
export function formatLastConfession(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(date, today);
  const label = formatRecentDate(date, today);
  return dayCount > 1 ? `${label} · ${dayCount} days ago` : label;
}

export function formatClearWarning(noteCount: number): string {
  const subject = ['Your note', 'Both notes'][noteCount - 1] ?? `All ${noteCount} notes`;
  return `${subject} will be erased from this phone. This cannot be undone.`;
}
