import { addDaysToDate, toLocalIsoDate } from '@/lib/calendar/dates';
import { type FeastOccurrence, listUpcomingFeasts } from '@/lib/calendar/monasteryFeasts';
import type { MemorialReminder } from '@/lib/commemoration/memorialReminders';
import type { ContentFeed } from '@/lib/feed/types';
import type { NotificationContent, Repeat } from '@/lib/services/notifier';
import type { ReminderPreferences } from '@/lib/settings/settings';

import { type FeastChoices, isFeastChosen } from './feastChoices';
import { PRAYER_REMINDERS } from './prayerReminders';
import { getNextOccurrence, toInstant } from './timeOfDay';

export const FEAST_TIME = '08:00';
/** Early enough to reach the vigil. */
export const FEAST_EVE_TIME = '15:00';
const MEMORIAL_TIME = '08:00';
const MAX_FEAST_COUNT = 12;
/** iOS discards pending notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;

export interface ScheduleSources {
  preferences: ReminderPreferences;
  feed: Pick<ContentFeed, 'feasts' | 'calendarStyle'> | null;
  feastChoices: FeastChoices;
  memorials: readonly MemorialReminder[];
}

export interface Reminder {
  id: string;
  when: Date;
  repeat: Repeat;
  route: string;
  content: NotificationContent;
}

function listPrayerReminders(preferences: ReminderPreferences, now: Date): Reminder[] {
  return PRAYER_REMINDERS.filter(({ alertKey }) => preferences[alertKey]).map(
    ({ id, title, body, route, timeKey }) => ({
      id,
      when: getNextOccurrence(preferences[timeKey], now),
      repeat: 'daily',
      route,
      content: { kind: 'prayer', title, body },
    }),
  );
}

function listChosenFeasts(
  { preferences, feed, feastChoices }: ScheduleSources,
  now: Date,
): FeastOccurrence[] {
  if (!preferences.feastAlerts || !feed) {
    return [];
  }
  const feasts = feed.feasts.filter((feast) => isFeastChosen(feast, feastChoices));
  const fromDate = toLocalIsoDate(getNextOccurrence(FEAST_TIME, now));
  return listUpcomingFeasts(feasts, feed.calendarStyle, fromDate, MAX_FEAST_COUNT);
}

function buildFeastReminder({ feast, date }: FeastOccurrence): Reminder {
  return {
    id: `feast-${date}-${feast.id}`,
    when: toInstant(date, FEAST_TIME),
    repeat: 'none',
    route: `/calendar/${date}`,
    content: { kind: 'feast', title: feast.title, body: 'The monastery keeps this feast today.' },
  };
}

function buildEveReminder({ feast, date }: FeastOccurrence): Reminder {
  return {
    id: `eve-${date}-${feast.id}`,
    when: toInstant(addDaysToDate(date, -1), FEAST_EVE_TIME),
    repeat: 'none',
    route: `/calendar/${date}`,
    content: {
      kind: 'feast',
      title: `Tomorrow: ${feast.title}`,
      body: 'The feast begins with this evening’s service.',
    },
  };
}

function buildMemorialReminder({ id, date, title, body, route }: MemorialReminder): Reminder {
  return {
    id,
    when: toInstant(date, MEMORIAL_TIME),
    repeat: 'none',
    route,
    content: { kind: 'memorial', title, body },
  };
}

/** The notifications that should be pending at `now`: prayers, feasts, then the rest by date. */
export function buildSchedule(sources: ScheduleSources, now: Date): Reminder[] {
  const { preferences, memorials } = sources;
  const feasts = listChosenFeasts(sources, now);
  const eveReminders = preferences.feastEveAlerts ? feasts.map(buildEveReminder) : [];
  const otherReminders = [...eveReminders, ...memorials.map(buildMemorialReminder)]
    .filter(({ when }) => when > now)
    .sort((left, right) => left.when.getTime() - right.when.getTime());

  return [
    ...listPrayerReminders(preferences, now),
    ...feasts.map(buildFeastReminder),
    ...otherReminders,
  ].slice(0, MAX_REMINDER_COUNT);
}
