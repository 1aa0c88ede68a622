import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useTheme } from '@/context/ThemeProvider';
import { useCalendarMonth } from '@/hooks/calendar/useCalendarDays';
import { useOpenDay } from '@/hooks/calendar/useOpenDay';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/lib/calendar/dates';
import { shiftMonth } from '@/lib/calendar/months';

import { DayCard } from './DayCard';
import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthLegend } from './MonthLegend';
import { MonthPicker } from './MonthPicker';
import { MonthSwipe } from './MonthSwipe';

/** From this text scale, a list of days replaces the grid. */
const DAY_LIST_TEXT_SCALE = 1.5;
/** In a shorter window the selected day's card is out of sight below the grid. */
const DAY_CARD_WINDOW_HEIGHT = 740;

export function MonthScreen(): ReactElement {
  const { textScale } = useTheme();
  const { height } = useWindowDimensions();
  const today = useToday();
  const openDay = useOpenDay();
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Changing the list's key scrolls it back to the selected day.
  const [listKey, setListKey] = useState(0);
  const selectedDate = chosenDate ?? today;
  const days = useCalendarMonth(selectedDate);
  const selectedDay = days.find((day) => day.date === selectedDate);

  /** Selects today in the current month, and `date` in any other. */
  function showMonth(date: IsoDate): void {
    setChosenDate(date.slice(0, 7) === today.slice(0, 7) ? null : date);
    setListKey((key) => key + 1);
    setIsPickerVisible(false);
  }

  function showAdjacentMonth(monthCount: number): void {
    const firstDate = shiftMonth(selectedDate, monthCount);
    if (firstDate !== null) showMonth(firstDate);
  }

  function selectDay(date: IsoDate): void {
    setChosenDate(date === today ? null : date);
    if (date === selectedDate || height < DAY_CARD_WINDOW_HEIGHT) openDay(date);
  }

  return (
    <Screen isAboveTabBar>
      <MonthHeader
        date={selectedDate}
        onShiftMonth={showAdjacentMonth}
        onPressToday={() => showMonth(today)}
        onPressTitle={() => setIsPickerVisible(true)}
      />
      {textScale >= DAY_LIST_TEXT_SCALE ? (
        <DayList key={listKey} days={days} today={today} initialDate={selectedDate} />
      ) : (
        <ScreenScroll>
          <SurfaceCard>
            <MonthSwipe onSwipe={showAdjacentMonth}>
              <MonthGrid
                days={days}
                today={today}
                selectedDate={selectedDate}
                onPressDay={selectDay}
              />
            </MonthSwipe>
            <MonthLegend days={days} />
          </SurfaceCard>
          {selectedDay && <DayCard day={selectedDay} isToday={selectedDate === today} />}
        </ScreenScroll>
      )}
      <BottomSheet
        title="Go to month"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      >
        <MonthPicker date={selectedDate} onSelect={showMonth} />
      </BottomSheet>
    </Screen>
  );
}
