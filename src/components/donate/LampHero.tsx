import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

// At 100% text, the longest word and the eyebrow each fit on one line.
const TEXT_COLUMN_WIDTH = 146;

export function LampHero(): ReactElement {
  const { colors, isLargeText, textScale } = useTheme();
  // The picture's sides fade into the card, so that its glow ends without an edge.
  const opaque = colors.lampBackground;
  const transparent = `${opaque}00`;
  const background = { backgroundColor: opaque };
  const textColumn = { width: TEXT_COLUMN_WIDTH * Math.max(1, textScale) };

  return (
    <View style={[styles.hero, !isLargeText && styles.row, background]}>
      <View style={[styles.lamp, isLargeText ? styles.lampAbove : styles.lampBeside]}>
        <Picture source={artwork.lamp} style={[StyleSheet.absoluteFill, background]} />
        <LinearGradient
          colors={[opaque, transparent, transparent, opaque]}
          locations={[0, 0.2, 0.8, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={isLargeText ? styles.textsBelow : [styles.textsBeside, textColumn]}>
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
  row: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  lamp: { maxWidth: 260, aspectRatio: 0.92 },
  lampAbove: { width: '58%' },
  lampBeside: { flex: 1 },
  textsBeside: {
    gap: spacing.xs,
    paddingLeft: spacing.lg + spacing.xs,
    paddingVertical: spacing.md,
  },
  textsBelow: { alignSelf: 'stretch', gap: spacing.xs, padding: spacing.lg },
});
