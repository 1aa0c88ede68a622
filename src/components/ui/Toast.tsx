import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nightColors } from '@/constants/colors';
import { radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { NightSurface, useTheme } from '@/context/ThemeProvider';
import { useShowToast, useToastMessage } from '@/context/ToastProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';

// Long enough for a slow reader to reach the action.
const VISIBLE_DURATION_MS = 10_000;
// Clears the tab bar and the footers' buttons.
const BOTTOM_OFFSET = 80;

/** Shows the message set through `useShowToast`. */
export function Toast(): ReactNode {
  const message = useToastMessage();
  const showToast = useShowToast();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => showToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, showToast]);

  if (!message) {
    return null;
  }
  const { text, action } = message;

  return (
    <NightSurface>
      <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        <AppText
          maxScale={maxTextScales.caption}
          style={[styles.text, isLargeText && action && styles.ownRow]}
        >
          {text}
        </AppText>
        {action && (
          <PillButton
            variant="text"
            label={action.label}
            maxScale={maxTextScales.caption}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          color="onSurfaceVariant"
          onPress={() => showToast(null)}
        />
      </View>
    </NightSurface>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: nightColors.surfaceVariant,
    boxShadow: shadows.floating,
  },
  text: { flexGrow: 1, flexBasis: 0, minWidth: 0, paddingVertical: spacing.sm },
  ownRow: { flexBasis: '100%', paddingRight: spacing.lg },
});
