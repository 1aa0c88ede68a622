import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/ui/IconSquare';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { ConfessionLockContext, useConfessionLock } from '@/context/ConfessionLockContext';
import { useTheme } from '@/context/ThemeProvider';
import { useNoteCacheCleanup } from '@/hooks/confession/useConfessionNotes';
import { useLockController } from '@/hooks/confession/useLockController';
import { useIsAppInactive, useScreenCaptureBlock } from '@/hooks/confession/useScreenPrivacy';

import { LockedScreen } from './LockedScreen';

/** Unmounts a screen while the notes are locked. Its route stays, so unlocking returns to it. */
function LockGate({ children }: PropsWithChildren): ReactNode {
  const { status } = useConfessionLock();

  if (status === 'checking') {
    return (
      <Screen>
        <TopBar title="My confession" />
      </Screen>
    );
  }
  return status === 'locked' ? <LockedScreen /> : children;
}

export function ConfessionLayout(): ReactElement {
  const { colors } = useTheme();
  const lock = useLockController();
  const isAppInactive = useIsAppInactive();
  useNoteCacheCleanup(lock.status === 'unlocked');
  useScreenCaptureBlock();

  return (
    <ConfessionLockContext value={lock}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <LockGate>{children}</LockGate>}
      />
      {isAppInactive && (
        <View
          testID="privacy-cover"
          style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
        >
          <IconSquare icon="shield-lock-outline" size={72} />
        </View>
      )}
    </ConfessionLockContext>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
