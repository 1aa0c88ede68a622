import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { IsoDate } from '@/lib/calendar/dates';
import type { CalendarDay } from '@/lib/calendar/types';

import { DayCard } from './DayCard';

interface DayListProps {
  days: CalendarDay[];
  today: IsoDate;
  /** The list opens scrolled to this day. */
  initialDate: IsoDate;
}

export function DayList({ days, today, initialDate }: DayListProps): ReactElement {
  return (
    <FlashList
      data={days}
      initialScrollIndex={days.findIndex((day) => day.date === initialDate)}
      keyExtractor={(day) => day.date}
      renderItem={({ item: day }) => (
        <View style={styles.item}>
          <DayCard day={day} isToday={day.date === today} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
