import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useCalendarDay } from '@/hooks/calendar/useCalendarDays';
import { useCalendarStyle } from '@/hooks/feed/useFeed';
import { useToday } from '@/hooks/useToday';
import {
  addDaysToDate,
  getDateParts,
  type IsoDate,
  isSupportedDate,
  MAX_YEAR,
  MIN_YEAR,
} from '@/lib/calendar/dates';
import { formatWeekdayDayMonth } from '@/lib/calendar/formatDate';

import { DayFastCard } from './DayFastCard';
import { DayFeastCard } from './DayFeastCard';
import { DayReadings } from './DayReadings';
import { DaySaints } from './DaySaints';

const CALENDAR_STYLE_NAMES = { julian: 'old (Julian)', revised_julian: 'new (revised Julian)' };

function DayDetail({ date }: { date: IsoDate }): ReactElement {
  const router = useRouter();
  const day = useCalendarDay(date);
  const calendarStyle = useCalendarStyle();
  const { year } = getDateParts(date);
  const yearSuffix = year === getDateParts(useToday()).year ? '' : ` ${year}`;
  const previousDate = addDaysToDate(date, -1);
  const nextDate = addDaysToDate(date, 1);

  return (
    <ScreenWithTabBar activeTab="calendar">
      <TopBar title={formatWeekdayDayMonth(date) + yearSuffix}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          disabled={!isSupportedDate(previousDate)}
          onPress={() => router.setParams({ date: previousDate })}
        />
        <IconButton
          icon="chevron-right"
          label="Next day"
          disabled={!isSupportedDate(nextDate)}
          onPress={() => router.setParams({ date: nextDate })}
        />
      </TopBar>
      <ScreenScroll key={date}>
        <DayFeastCard day={day} />
        <DayFastCard day={day} />
        {day.saints.length > 0 && <DaySaints saints={day.saints} />}
        <DayReadings groups={day.readingGroups} />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          Fasting and readings follow the Slavic usage of the Orthodox Church in America, on the{' '}
          {CALENDAR_STYLE_NAMES[calendarStyle]} calendar. Ask your priest how to keep the fast.
        </AppText>
      </ScreenScroll>
    </ScreenWithTabBar>
  );
}

/** `date` comes from a link and may be any text. */
export function DayScreen({ date }: { date: string }): ReactElement {
  return isSupportedDate(date) ? (
    <DayDetail date={date} />
  ) : (
    <NotFoundScreen
      title="This day is not in the calendar"
      message={`The calendar covers the years ${MIN_YEAR} to ${MAX_YEAR}.`}
    />
  );
}
