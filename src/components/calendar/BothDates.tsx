import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { formatOldStyleDate } from '@/lib/calendar/dayLabels';
import { formatWeekdayDayMonth } from '@/lib/calendar/formatDate';
import type { CalendarDay } from '@/lib/calendar/types';

/** The civil and the old-style date. Where they exceed one line, it breaks between them. */
export function BothDates({ day, color }: { day: CalendarDay; color: ColorName }): ReactElement {
  const { isLargeText } = useTheme();
  const variant = isLargeText ? 'smallCaption' : 'eyebrow';

  return (
    <View style={!isLargeText && styles.row}>
      <AppText variant={variant} color={color}>
        {formatWeekdayDayMonth(day.date)}
        {!isLargeText && ' ·'}
      </AppText>
      <AppText variant={variant} color={color}>
        {formatOldStyleDate(day)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
