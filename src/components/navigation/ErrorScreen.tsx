import { type ErrorBoundaryProps, router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { logError } from '@/lib/logError';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logError('Rendering a screen', error), [error]);

  async function goHome(): Promise<void> {
    router.dismissTo('/');
    await retry();
  }

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <PlaceholderCard
          icon="alert-circle-outline"
          title="This page did not open"
          message="Your names, notes and requests are safe."
        >
          <PillButton icon="refresh" label="Try again" onPress={retry} />
          <PillButton variant="text" label="Go to Home" onPress={goHome} />
        </PlaceholderCard>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
