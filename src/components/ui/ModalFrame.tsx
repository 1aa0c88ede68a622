import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  /** Called by the backdrop, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Positions `children` in the window. */
  style: StyleProp<ViewStyle>;
}

export function ModalFrame({
  label,
  isVisible,
  onClose,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which `children` include.
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.fill, { paddingTop: insets.top + spacing.lg }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
