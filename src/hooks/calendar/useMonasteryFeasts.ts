import { useCalendarStyle, useFeed } from '@/hooks/feed/useFeed';
import type { IsoDate } from '@/lib/calendar/dates';
import {
  type FeastOccurrence,
  listFeastsBetween,
  listUpcomingFeasts,
} from '@/lib/calendar/monasteryFeasts';
import type { MonasteryFeast } from '@/lib/feed/types';

export function useMonasteryFeastsOn(date: IsoDate): MonasteryFeast[] {
  const calendarStyle = useCalendarStyle();
  const feasts = useFeed()?.feasts ?? [];
  return listFeastsBetween(feasts, calendarStyle, date, date).map(({ feast }) => feast);
}

/** The first feast on or after `date`; undefined when the feed has none. */
export function useNextMonasteryFeast(date: IsoDate): FeastOccurrence | undefined {
  const calendarStyle = useCalendarStyle();
  const feasts = useFeed()?.feasts ?? [];
  return listUpcomingFeasts(feasts, calendarStyle, date, 1)[0];
}
