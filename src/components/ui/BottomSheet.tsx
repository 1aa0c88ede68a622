import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** `children` is a list that scrolls by itself; the sheet then takes the full height. */
  hasOwnScroll?: boolean;
}

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 250;

/** Slides up on mount. Modal's own slide animation would move the backdrop too. */
function SlideInView({ style, children }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

export function BottomSheet({
  title,
  isVisible,
  onClose,
  hasOwnScroll,
  children,
}: BottomSheetProps): ReactElement {
  const { colors, isNight } = useTheme();
  const insets = useSafeAreaInsets();
  // At night the background colour would not stand out from the backdrop.
  const backgroundColor = isNight ? colors.surface : colors.background;

  return (
    <ModalFrame label={title} isVisible={isVisible} onClose={onClose} style={styles.frame}>
      <SlideInView
        style={[
          styles.sheet,
          hasOwnScroll && styles.fullHeight,
          { backgroundColor, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="barTitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />
        </View>
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </SlideInView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
