import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: text beside it states the same progress. */
export function ProgressBar({ progress, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
