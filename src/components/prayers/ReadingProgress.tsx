import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';

interface ReadingProgressProps {
  prayerNumber: number;
  prayerCount: number;
  style?: StyleProp<ViewStyle>;
}

export function ReadingProgress({
  prayerNumber,
  prayerCount,
  style,
}: ReadingProgressProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <ProgressBar progress={prayerNumber / prayerCount} style={styles.bar} />
      <AppText variant="caption" color="onSurfaceVariant" maxScale={maxTextScales.caption}>
        {`${prayerNumber} of ${prayerCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
