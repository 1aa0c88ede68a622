import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { buildIsoDate, getDateParts, type IsoDate, MAX_YEAR, MIN_YEAR } from '@/lib/calendar/dates';
import { MONTH_NAMES } from '@/lib/calendar/formatDate';

/** Fits "September" at 100% text. */
const MIN_MONTH_WIDTH = 100;

interface MonthPickerProps {
  /** A date of the month that is highlighted. */
  date: IsoDate;
  /** Receives the first day of the chosen month. */
  onSelect: (firstDate: IsoDate) => void;
}

export function MonthPicker({ date, onSelect }: MonthPickerProps): ReactElement {
  const { textScale } = useTheme();
  const current = getDateParts(date);
  const [year, setYear] = useState(current.year);

  function renderYearButton(icon: IconName, label: string, yearCount: number): ReactElement {
    const targetYear = Math.min(MAX_YEAR, Math.max(MIN_YEAR, year + yearCount));
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={targetYear === year}
        onPress={() => setYear(targetYear)}
      />
    );
  }

  return (
    <>
      <View style={styles.yearRow}>
        {renderYearButton('chevron-double-left', 'Ten years earlier', -10)}
        {renderYearButton('chevron-left', 'Previous year', -1)}
        <AppText
          aria-live="polite"
          variant="display"
          align="center"
          maxScale={maxTextScales.tab}
          style={styles.year}
        >
          {year}
        </AppText>
        {renderYearButton('chevron-right', 'Next year', 1)}
        {renderYearButton('chevron-double-right', 'Ten years later', 10)}
      </View>
      <View style={styles.months}>
        {MONTH_NAMES.map((name, index) => (
          <PillButton
            key={name}
            label={name}
            variant={year === current.year && index + 1 === current.month ? 'primary' : 'outline'}
            onPress={() => onSelect(buildIsoDate(year, index + 1, 1))}
            style={[styles.month, { minWidth: MIN_MONTH_WIDTH * textScale }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center' },
  year: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
});
