import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

export interface ListRowProps extends ViewProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  /** Decorative; left out when the text is large and needs the width. */
  icon?: IconName;
  /** Shown instead of `icon`, at every text size. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. It must not be a control when the row is one. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleVariant = 'itemTitle',
  icon,
  leading,
  trailing,
  isHighlighted,
  onPress,
  style,
  ...viewProps
}: ListRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const rowStyle = [
    styles.row,
    isHighlighted && { backgroundColor: colors.primaryContainer },
    style,
  ];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconSquare icon={icon} />)}
      <View style={styles.texts}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="onSurfaceVariant" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
