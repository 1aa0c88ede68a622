import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useCalendarDay } from '@/hooks/calendar/useCalendarDays';
import { useCalendarStyle } from '@/hooks/feed/useFeed';
import { useToday } from '@/hooks/useToday';
import {
  addDaysToDate,
  type IsoDate,
  isSupportedDate,
  MAX_YEAR,
  MIN_YEAR,
} from '@/lib/calendar/dates';
import { formatDayTitle } from '@/lib/calendar/formatDate';

import { DayFastCard } from './DayFastCard';
import { DayFeastCard } from './DayFeastCard';
import { DayReadings } from './DayReadings';
import { DaySaints } from './DaySaints';

const CALENDAR_STYLE_NAMES = { julian: 'old (Julian)', revised_julian: 'new (revised Julian)' };

/** The width of the top bar's three buttons and its spacing. */
const BAR_CONTROLS_WIDTH = 164;
/** The average width of a character of the top bar's title, at 100% text. */
const TITLE_CHARACTER_WIDTH = 11;

/** The title of `date` in the longest form that fits on one line of the top bar. */
function useBarTitle(date: IsoDate): string {
  const today = useToday();
  const { width } = useWindowDimensions();
  const titleScale = Math.min(useTheme().textScale, maxTextScales.tab);
  const maxLength = (width - BAR_CONTROLS_WIDTH) / (TITLE_CHARACTER_WIDTH * titleScale);
  return formatDayTitle(date, today, maxLength);
}

function DayDetail({ date }: { date: IsoDate }): ReactElement {
  const router = useRouter();
  const day = useCalendarDay(date);
  const calendarStyle = useCalendarStyle();
  const title = useBarTitle(date);
  const previousDate = addDaysToDate(date, -1);
  const nextDate = addDaysToDate(date, 1);

  return (
    <ScreenWithTabBar activeTab="calendar">
      <TopBar title={title}>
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
      <ScreenScroll key={date} tabIndex={0}>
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
