import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';

const BUTTON_HEIGHT = 52;

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  hasDivider?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, hasDivider, onPress }: ToolbarButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();

  return (
    <>
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        {!isLargeText && <Icon name={icon} size={22} color="primary" />}
        <AppText variant="label" color="primary" maxScale={maxTextScales.tab}>
          {label}
        </AppText>
      </Touchable>
    </>
  );
}

interface ReaderToolbarProps {
  onOpenContents: () => void;
  onOpenTextSettings: () => void;
  /** Omitted when the monastery has no recording of the section. */
  onListen?: () => void;
}

export function ReaderToolbar({
  onOpenContents,
  onOpenTextSettings,
  onListen,
}: ReaderToolbarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      {/* Hides the text that would show below the toolbar. */}
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View
        style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <ToolbarButton icon="format-list-bulleted" label="Contents" onPress={onOpenContents} />
        <ToolbarButton
          icon="format-letter-case"
          label="Text"
          hasDivider
          onPress={onOpenTextSettings}
        />
        {onListen && (
          <ToolbarButton icon="headphones" label="Listen" hasDivider onPress={onListen} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: spacing.md + BUTTON_HEIGHT / 2,
  },
  toolbar: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: BUTTON_HEIGHT,
  },
  divider: { width: 1, height: 24 },
});
