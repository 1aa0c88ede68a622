import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { Touchable } from './Touchable';

interface SurfaceCardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  isPadded?: boolean;
  /** Draws a gold border. */
  isAccented?: boolean;
}

export function SurfaceCard({
  onPress,
  isPadded,
  isAccented,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    {
      backgroundColor: colors.surface,
      borderColor: isAccented ? colors.primaryOutline : colors.divider,
    },
    style,
  ];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden', boxShadow: shadows.card },
  padded: { padding: spacing.card, gap: spacing.md },
});
