import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'primary', fill: 'primaryContainer', border: 'primaryOutline' },
  outline: { text: 'onSurface', border: 'outline' },
  text: { text: 'primary' },
  danger: { text: 'onPrimary', fill: 'rubric' },
  dangerOutline: { text: 'rubric', border: 'rubric' },
  dangerText: { text: 'rubric' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = {
  text: 'onSurfaceVariant',
  fill: 'surfaceVariant',
  border: 'divider',
};

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof APPEARANCES;
  /** Decorative; left out when the text is large and needs the width. */
  icon?: IconName;
  isLoading?: boolean;
  /** Limits the label's font scale, for a button in a bar. */
  maxScale?: number;
}

export function PillButton({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  maxScale,
  disabled,
  style,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { text, fill, border }: Appearance = disabled ? DISABLED_APPEARANCE : APPEARANCES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        !fill && !border && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[text]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={20} color={text} />}
      <AppText variant="label" color={text} align="center" maxScale={maxScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  textButton: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
