import type { PropsWithChildren, ReactElement, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface ScreenProps extends PropsWithChildren {
  /** The tab bar below already covers the bottom inset. */
  isAboveTabBar?: boolean;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ isAboveTabBar, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Android is edge-to-edge and no longer resizes the window, so both systems use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, styles.column, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with its gutters and the gap between cards. */
export function ScreenScroll({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** Actions that stay below the scrolling body. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
