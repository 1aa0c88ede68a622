import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';

interface PlaceholderCardProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
}

/** An empty or error state: one sentence, with its action as `children`. */
export function PlaceholderCard({
  title,
  message,
  icon,
  illustration,
  children,
}: PlaceholderCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      {illustration ?? (icon && <IconSquare icon={icon} />)}
      <AppText role="heading" variant="barTitle" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
