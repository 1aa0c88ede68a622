import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

export function LampHero(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const background = { backgroundColor: colors.lampBackground };

  return (
    <View style={[styles.hero, !isLargeText && styles.row, background]}>
      <Picture source={artwork.lamp} style={[styles.lamp, background]} />
      <View style={isLargeText ? styles.textsBelow : styles.textsBeside}>
        <AppText variant="eyebrow" color="onImageAccent">
          Your offering
        </AppText>
        <AppText role="heading" variant="display" color="onImage">
          Keep the lamps burning
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', borderRadius: radii.hero, overflow: 'hidden' },
  row: { flexDirection: 'row-reverse' },
  lamp: { alignSelf: 'center', width: '58%', maxWidth: 260, aspectRatio: 0.92 },
  textsBeside: { flex: 1, gap: spacing.xs, paddingLeft: spacing.lg + spacing.xs },
  textsBelow: { alignSelf: 'stretch', gap: spacing.xs, padding: spacing.lg },
});
