import { addDaysToDate, type IsoDate } from '@/lib/calendar/dates';
import { formatWeekdayDayMonth } from '@/lib/calendar/formatDate';
import type { Database } from '@/lib/services/database';

import { listMemorialDays } from './memorialDays';
import { listNames } from './repository';
import type { CommemorationName } from './types';

export const MEMORIAL_REMINDERS_QUERY_KEY = ['memorialReminders'];

export interface MemorialReminder {
  id: string;
  /** The date of the notification: the eve of the memorial day, so that a request is in time. */
  date: IsoDate;
  title: string;
  body: string;
  route: string;
}

function listEntryReminders(entry: CommemorationName, fromDate: IsoDate): MemorialReminder[] {
  if (!entry.hasReminders || !entry.reposeDate) {
    return [];
  }
  return listMemorialDays(entry.reposeDate, addDaysToDate(fromDate, 1))
    .filter(({ date }) => date > fromDate)
    .map(({ label, date }) => ({
      id: `memorial-${entry.id}-${date}`,
      date: addDaysToDate(date, -1),
      title: `${label} tomorrow: ${entry.name}`,
      body: `${formatWeekdayDayMonth(date)}. Tap to ask the monastery to pray for their repose.`,
      route: `/requests/new?departed=${entry.id}`,
    }));
}

/** The reminders dated `fromDate` or later, earliest first. */
export async function listMemorialReminders(
  database: Database,
  fromDate: IsoDate,
): Promise<MemorialReminder[]> {
  const { departed } = await listNames(database);
  return departed
    .flatMap((entry) => listEntryReminders(entry, fromDate))
    .sort((first, second) => first.date.localeCompare(second.date));
}
