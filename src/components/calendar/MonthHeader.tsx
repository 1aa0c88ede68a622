import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { getDateParts, type IsoDate } from '@/lib/calendar/dates';
import { formatMonth, formatShortMonth } from '@/lib/calendar/formatDate';
import { shiftMonth } from '@/lib/calendar/months';

/** The window width from which "September 2025" fits beside the controls. */
const FULL_MONTH_NAME_WINDOW_WIDTH = 390;

interface MonthHeaderProps {
  date: IsoDate;
  onShiftMonth: (monthCount: number) => void;
  onPressToday: () => void;
  onPressTitle: () => void;
}

export function MonthHeader({
  date,
  onShiftMonth,
  onPressToday,
  onPressTitle,
}: MonthHeaderProps): ReactElement {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const { year, month } = getDateParts(date);
  const hasFullName = isLargeText || width >= FULL_MONTH_NAME_WINDOW_WIDTH;

  return (
    <View style={[styles.header, !isLargeText && styles.row]}>
      <Touchable
        aria-label={`${formatMonth(month)} ${year}, choose a month`}
        onPress={onPressTitle}
        style={[styles.row, !isLargeText && styles.fill]}
      >
        <AppText
          variant="display"
          maxScale={isLargeText ? maxTextScales.tab : 1}
          style={styles.title}
        >
          {hasFullName ? formatMonth(month) : formatShortMonth(month)} {year}
        </AppText>
        <Icon name="menu-down" size={20} color="onSurfaceVariant" />
      </Touchable>
      <View style={styles.row}>
        <PillButton
          variant="text"
          label="Today"
          maxScale={isLargeText ? maxTextScales.caption : 1}
          onPress={onPressToday}
          style={styles.todayButton}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={shiftMonth(date, -1) === null}
          onPress={() => onShiftMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={shiftMonth(date, 1) === null}
          onPress={() => onShiftMonth(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  todayButton: { marginRight: 'auto', paddingHorizontal: 0, paddingVertical: 0 },
});
