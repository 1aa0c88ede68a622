import { type ErrorBoundaryProps, usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ThemeProvider } from '@/context/ThemeProvider';
import { useOpenTab } from '@/hooks/useOpenTab';
import { logError } from '@/lib/logError';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

function ErrorMessage({
  error,
  retry,
  children,
}: PropsWithChildren<ErrorBoundaryProps>): ReactElement {
  useEffect(() => logError('Rendering a screen', error), [error]);

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <PlaceholderCard
          icon="alert-circle-outline"
          title="This page did not open"
          message="Your names, notes and requests are safe."
        >
          <PillButton icon="refresh" label="Try again" onPress={retry} />
          {children}
        </PlaceholderCard>
      </ScreenScroll>
    </Screen>
  );
}

/** Replaces one screen that threw while rendering. The navigator and the providers stay mounted. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactElement {
  const openTab = useOpenTab();
  const isHome = usePathname() === '/';

  return (
    <ErrorMessage {...props}>
      {!isHome && <PillButton variant="text" label="Go to Home" onPress={() => openTab('/')} />}
    </ErrorMessage>
  );
}

/**
 * Replaces the navigator and the providers when a layout throws. The default theme follows the
 * native colour scheme, which `AppShell` has set to the user's theme.
 */
export function RootErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider settings={DEFAULT_SETTINGS}>
      <ErrorMessage {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
