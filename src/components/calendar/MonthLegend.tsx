import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import type { CalendarDay } from '@/lib/calendar/types';

import {
  FAST_MARKS,
  GREAT_FEAST_MARK,
  listGridMarks,
  MEMORIAL_MARK,
  MONASTERY_FEAST_MARK,
} from './dayMarks';

const { strict, oil, fish, dairy, fast_free: fastFree } = FAST_MARKS;
const LEGEND_MARKS = [
  strict,
  oil,
  fish,
  dairy,
  fastFree,
  GREAT_FEAST_MARK,
  MONASTERY_FEAST_MARK,
  MEMORIAL_MARK,
];

/** Explains the icons that occur in `days`. */
export function MonthLegend({ days }: { days: CalendarDay[] }): ReactElement {
  const { colors } = useTheme();
  const usedIcons = new Set(days.flatMap(listGridMarks).map((mark) => mark.icon));

  return (
    <View style={[styles.legend, { borderColor: colors.divider }]}>
      <View style={styles.entries}>
        {LEGEND_MARKS.filter((mark) => usedIcons.has(mark.icon)).map(({ label, icon, tone }) => (
          <View key={icon} style={styles.entry}>
            <Icon name={icon} size={16} color={TONES[tone].foreground} />
            <AppText variant="smallCaption" color="onSurfaceVariant">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="smallCaption" color="onSurfaceVariant">
        Small numbers show the old-style date.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, columnGap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
