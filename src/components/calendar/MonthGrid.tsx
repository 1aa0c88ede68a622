import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { type IsoDate, WEEKDAY } from '@/lib/calendar/dates';
import { WEEKDAY_NAMES } from '@/lib/calendar/formatDate';
import { groupIntoWeeks } from '@/lib/calendar/months';
import type { CalendarDay } from '@/lib/calendar/types';

import { DayCell } from './DayCell';

/** The window width, at 100% text, from which a cell fits an old-style month name. */
const WIDE_CELL_WINDOW_WIDTH = 360;

interface MonthGridProps {
  days: CalendarDay[];
  today: IsoDate;
  selectedDate: IsoDate;
  onPressDay: (date: IsoDate) => void;
}

export function MonthGrid({ days, today, selectedDate, onPressDay }: MonthGridProps): ReactElement {
  const { textScale } = useTheme();
  const isWide = useWindowDimensions().width / textScale >= WIDE_CELL_WINDOW_WIDTH;

  // Cells are keyed by date, so the release of a swipe cannot press a day of the new month.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {WEEKDAY_NAMES.map((name, weekday) => (
          <AppText
            key={name}
            variant="eyebrow"
            color={weekday === WEEKDAY.sunday ? 'rubric' : 'onSurfaceVariant'}
            align="center"
            maxScale={isWide ? maxTextScales.tab : 1}
            style={styles.column}
          >
            {name.slice(0, 3)}
          </AppText>
        ))}
      </View>
      {groupIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekday) => (
            <View key={weekday} style={styles.column}>
              {day && (
                <DayCell
                  key={day.date}
                  day={day}
                  isToday={day.date === today}
                  isSelected={day.date === selectedDate}
                  isWide={isWide}
                  onPress={() => onPressDay(day.date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.xs },
  week: { flexDirection: 'row' },
  weekdayNames: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  column: { flex: 1, flexDirection: 'row' },
});
