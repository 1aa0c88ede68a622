import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface YearFilterProps {
  years: number[];
  /** Null selects every year. */
  selectedYear: number | null;
  onChange: (year: number | null) => void;
}

export function YearFilter({ years, selectedYear, onChange }: YearFilterProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ScrollView
      role="radiogroup"
      aria-label="Year"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {[null, ...years].map((year) => {
        const isSelected = year === selectedYear;
        return (
          <Touchable
            key={year ?? 'all'}
            role="radio"
            aria-label={year === null ? 'All years' : String(year)}
            aria-checked={isSelected}
            onPress={() => onChange(year)}
            style={[
              styles.chip,
              isSelected
                ? { backgroundColor: colors.primary, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.divider },
            ]}
          >
            <AppText variant="smallLabel" color={isSelected ? 'onPrimary' : 'onSurface'}>
              {year ?? 'All'}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.lg },
  chips: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
