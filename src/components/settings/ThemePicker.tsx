import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { lightColors, nightColors, type Palette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useSettings } from '@/context/SettingsProvider';
import { useTheme } from '@/context/ThemeProvider';
import type { ThemeSetting } from '@/lib/settings/settings';

const OPTIONS: { theme: ThemeSetting; label: string; palettes: Palette[] }[] = [
  { theme: 'light', label: 'Light', palettes: [lightColors] },
  { theme: 'night', label: 'Night', palettes: [nightColors] },
  { theme: 'system', label: 'System', palettes: [lightColors, nightColors] },
];

function PaletteSample({ palette }: { palette: Palette }): ReactElement {
  return (
    <View style={[styles.sample, { backgroundColor: palette.background }]}>
      <View
        style={[
          styles.sampleCard,
          { backgroundColor: palette.surface, borderColor: palette.divider },
        ]}
      >
        <View style={[styles.sampleLine, { backgroundColor: palette.onSurface }]} />
        <View style={[styles.sampleLine, styles.shortLine, { backgroundColor: palette.primary }]} />
      </View>
    </View>
  );
}

export function ThemePicker(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { settings, updateSettings } = useSettings();

  return (
    <View role="radiogroup" aria-label="Theme" style={[styles.options, !isLargeText && styles.row]}>
      {OPTIONS.map(({ theme, label, palettes }) => {
        const isSelected = theme === settings.theme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            style={[
              styles.option,
              isLargeText ? styles.wideOption : styles.fill,
              {
                backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
                borderColor: isSelected ? colors.primary : colors.divider,
              },
            ]}
          >
            <View
              style={[
                styles.samples,
                isLargeText && styles.fixedSamples,
                { borderColor: colors.divider },
              ]}
            >
              {palettes.map((palette) => (
                <PaletteSample key={palette.background} palette={palette} />
              ))}
            </View>
            <View style={[styles.caption, isLargeText && styles.fill]}>
              <AppText variant="smallLabel" color={isSelected ? 'primary' : 'onSurface'}>
                {label}
              </AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={18}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  option: { gap: spacing.sm, padding: 6, borderRadius: radii.field, borderWidth: 1.5 },
  wideOption: { flexDirection: 'row', alignItems: 'center' },
  samples: {
    flexDirection: 'row',
    height: 48,
    borderRadius: 8,
    borderWidth: 1,
    overflow: 'hidden',
  },
  fixedSamples: { width: 76 },
  sample: { flex: 1, padding: 6 },
  sampleCard: {
    flex: 1,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 5,
    borderRadius: 5,
    borderWidth: 1,
  },
  sampleLine: { height: 3, borderRadius: radii.pill },
  shortLine: { width: '60%' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
