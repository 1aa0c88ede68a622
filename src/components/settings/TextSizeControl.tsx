import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ThemedSlider } from '@/components/ui/ThemedSlider';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useSettings } from '@/context/SettingsProvider';
import { useTheme } from '@/context/ThemeProvider';
import {
  FONT_SCALE_STEP,
  formatFontScale,
  MAX_FONT_SCALE,
  MIN_FONT_SCALE,
  normalizeFontScale,
} from '@/lib/settings/fontScale';

export function TextSizeControl(): ReactElement {
  const { colors } = useTheme();
  const { settings, updateSettings } = useSettings();
  const { fontScale } = settings;
  const isSmallest = fontScale <= MIN_FONT_SCALE;
  const isLargest = fontScale >= MAX_FONT_SCALE;
  const buttonStyle = [styles.stepButton, { borderColor: colors.outline }];

  function setFontScale(value: number): void {
    updateSettings({ fontScale: normalizeFontScale(value) });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label="Smaller text"
        disabled={isSmallest}
        onPress={() => setFontScale(fontScale - FONT_SCALE_STEP)}
        style={[buttonStyle, isSmallest && styles.disabled]}
      >
        <AppText variant="serifBody" maxScale={1}>
          A−
        </AppText>
      </Touchable>
      <View style={styles.slider}>
        <ThemedSlider
          label="Text size"
          valueText={formatFontScale(fontScale)}
          minimumValue={MIN_FONT_SCALE * 100}
          maximumValue={MAX_FONT_SCALE * 100}
          step={FONT_SCALE_STEP * 100}
          value={Math.round(fontScale * 100)}
          // Applied on release: resizing the text during the drag would move the slider itself.
          onSlidingComplete={(percent) => setFontScale(percent / 100)}
        />
        <View aria-hidden style={styles.range}>
          {[MIN_FONT_SCALE, MAX_FONT_SCALE].map((limit) => (
            <AppText key={limit} variant="smallCaption" color="onSurfaceVariant" maxScale={1}>
              {formatFontScale(limit)}
            </AppText>
          ))}
        </View>
      </View>
      <Touchable
        aria-label="Larger text"
        disabled={isLargest}
        onPress={() => setFontScale(fontScale + FONT_SCALE_STEP)}
        style={[buttonStyle, isLargest && styles.disabled]}
      >
        <AppText variant="barTitle" maxScale={1}>
          A+
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
  slider: { flex: 1 },
  range: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
