import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
      <View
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
      </View>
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
