import { useMemo } from 'react';

import { useCalendarStyle, useFeed } from '@/hooks/feed/useFeed';
import { getCalendarDay, listCalendarDays } from '@/lib/calendar/calendarDay';
import type { IsoDate } from '@/lib/calendar/dates';
import { getMonthRange } from '@/lib/calendar/months';
import type { CalendarDay } from '@/lib/calendar/types';

export function useCalendarDay(date: IsoDate): CalendarDay {
  const calendarStyle = useCalendarStyle();
  const feasts = useFeed()?.feasts;
  return useMemo(() => getCalendarDay(date, calendarStyle, feasts), [date, calendarStyle, feasts]);
}

/** Every day of the month that contains `date`. */
export function useCalendarMonth(date: IsoDate): CalendarDay[] {
  const calendarStyle = useCalendarStyle();
  const feasts = useFeed()?.feasts;
  const [firstDate, lastDate] = getMonthRange(date);
  return useMemo(
    () => listCalendarDays(firstDate, lastDate, calendarStyle, feasts),
    [firstDate, lastDate, calendarStyle, feasts],
  );
}
