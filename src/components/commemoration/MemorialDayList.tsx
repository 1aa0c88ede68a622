import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import type { IsoDate } from '@/lib/calendar/dates';
import { formatDayMonthYear } from '@/lib/calendar/formatDate';
import type { MemorialDay } from '@/lib/commemoration/memorialDays';

interface MemorialDayListProps {
  days: MemorialDay[];
  today: IsoDate;
}

/** The next memorial day is set in bold. */
export function MemorialDayList({ days, today }: MemorialDayListProps): ReactElement {
  const { colors } = useTheme();
  const nextDay = days.find(({ date }) => date >= today);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      {days.map((day) => {
        const textProps =
          day === nextDay
            ? ({ variant: 'smallLabel', color: 'primary' } as const)
            : ({ variant: 'caption', color: 'onSurfaceVariant' } as const);
        return (
          <View key={day.label} accessible style={styles.row}>
            <AppText {...textProps}>{day.label}</AppText>
            <AppText {...textProps}>
              {day.date === today ? 'Today' : formatDayMonthYear(day.date)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.icon,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
