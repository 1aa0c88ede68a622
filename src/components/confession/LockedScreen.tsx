import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useConfessionLock } from '@/context/ConfessionLockContext';

export function LockedScreen(): ReactElement {
  const { hasPromptFailed, unlockNotes } = useConfessionLock();

  return (
    <Screen>
      <TopBar title="My confession" />
      <ScreenScroll contentContainerStyle={styles.content}>
        <IconSquare icon="lock-outline" size={64} />
        <AppText role="heading" variant="display" align="center">
          Your notes are locked
        </AppText>
        <OrnamentDivider />
        <AppText aria-live="polite" color="onSurfaceVariant" align="center">
          {hasPromptFailed
            ? 'The phone did not confirm that it is you. Try again with your fingerprint, face or passcode.'
            : 'Unlock them as you unlock your phone.'}
        </AppText>
        <PillButton icon="fingerprint" label="Unlock" onPress={unlockNotes} style={styles.button} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 72 },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
