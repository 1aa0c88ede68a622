import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nightColors } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { NightSurface, useTheme } from '@/context/ThemeProvider';
import { type ToastMessage, useShowToast, useToastMessage } from '@/context/ToastProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';

// Long enough for a slow reader to reach the action.
const VISIBLE_DURATION_MS = 10_000;
// Clears the tab bar and the footers' buttons.
const BOTTOM_OFFSET = 80;

function ToastCard({ message }: { message: ToastMessage }): ReactElement {
  const showToast = useShowToast();
  const { isLargeText } = useTheme();
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => showToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, showToast]);

  return (
    <NightSurface>
      <View style={styles.toast}>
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

/** Shows the message set through `useShowToast`. */
export function Toast(): ReactElement {
  const message = useToastMessage();
  const insets = useSafeAreaInsets();

  // Always mounted, because KeyboardAvoidingView ignores a keyboard that opened before it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay, { bottom: insets.bottom }]}
    >
      {message && <ToastCard message={message} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginBottom: BOTTOM_OFFSET,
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
