import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { ModalFrame } from './ModalFrame';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Keep',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame label={title} isVisible={isVisible} onClose={onCancel} style={styles.frame}>
      <View
        style={[styles.dialog, { backgroundColor: colors.surface, marginBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="barTitle">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          <AdaptiveRow>
            <PillButton variant="outline" label={cancelLabel} onPress={onCancel} />
            <PillButton variant="danger" label={confirmLabel} onPress={onConfirm} />
          </AdaptiveRow>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.lg + spacing.xs },
  message: { marginBottom: spacing.sm },
});
