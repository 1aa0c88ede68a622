import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { ICON_ROW_INSET } from './Divider';
import { RowGroup } from './RowGroup';

// Data that arrives sooner than this shows no loading state at all.
const APPEAR_DELAY_MS = 300;
const PULSE_DURATION_MS = 1200;

function PulsingRows({ rowCount }: { rowCount: number }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const createFade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS / 2,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([createFade(0.55), createFade(1)]));
    const animation = Animated.sequence([createFade(1), ...(isMotionReduced ? [] : [pulse])]);
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View style={{ opacity }}>
      <RowGroup dividerInset={ICON_ROW_INSET}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.square, { backgroundColor: colors.divider }]} />
            <View style={styles.lines}>
              <View style={[styles.title, { backgroundColor: colors.divider }]} />
              <View style={[styles.subtitle, { backgroundColor: colors.surfaceVariant }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const [isDelayOver, setIsDelayOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      {isDelayOver && <PulsingRows rowCount={rowCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.card },
  square: { width: 44, height: 44, borderRadius: radii.icon },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '50%', height: 14, borderRadius: radii.pill },
  subtitle: { width: '75%', height: 10, borderRadius: radii.pill },
});
