import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { Picture } from './Picture';

interface PictureHeroProps extends PropsWithChildren {
  source: number | string;
  /** The height of the picture that the text leaves uncovered. */
  clearHeight: number;
  style?: StyleProp<ViewStyle>;
}

const FADE_HEIGHT = 44;
/** How far the picture continues under the text. */
const OVERLAP_HEIGHT = 72;

/** A picture that fades into a dark panel holding `children`, which use the `onImage` colours. */
export function PictureHero({
  source,
  clearHeight,
  style,
  children,
}: PictureHeroProps): ReactElement {
  const { imageScrim } = useTheme().colors;
  // The hexadecimal suffixes are opacities: 0%, and the 76% that keeps white text legible.
  const clear = `${imageScrim}00`;
  const legible = `${imageScrim}C2`;

  return (
    <View style={[styles.hero, { backgroundColor: imageScrim }, style]}>
      <Picture
        source={source}
        contentPosition="top"
        // Keeps the previous picture on screen until a new source has loaded.
        recyclingKey={null}
        style={[styles.layer, { height: clearHeight + OVERLAP_HEIGHT }]}
      />
      <LinearGradient
        colors={[clear, legible, imageScrim]}
        locations={[0, FADE_HEIGHT / (FADE_HEIGHT + OVERLAP_HEIGHT), 1]}
        style={[
          styles.layer,
          { top: clearHeight - FADE_HEIGHT, height: FADE_HEIGHT + OVERLAP_HEIGHT + 1 },
        ]}
      />
      <View style={[styles.content, { marginTop: clearHeight }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.card },
});
