import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ReminderHost } from '@/components/reminders/ReminderHost';
import { Toast } from '@/components/ui/Toast';
import { fontFiles } from '@/constants/fonts';
import { AppProviders } from '@/context/AppProviders';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useFeedSync } from '@/hooks/feed/useFeedSync';
import { logError, logRejection } from '@/lib/logError';

import { LibraryThemes } from './LibraryThemes';

/** A component of its own, so that a refresh does not re-render the navigator. */
function FeedSync(): null {
  useFeedSync();
  return null;
}

function RootNavigator(): ReactElement {
  const { colors, isNight } = useTheme();
  const { nativeAppearance } = useServices();
  const { theme } = useSettings().settings;
  // The feed and the reminders are synchronized after the first screen is drawn.
  const isLaunched = useDeferredValue(true, false);
  const systemBarStyle = isNight ? 'light' : 'dark';

  useEffect(() => nativeAppearance.setTheme(theme), [nativeAppearance, theme]);
  useEffect(() => {
    // The native root view shows during transitions and behind the keyboard.
    logRejection('Setting the root background', setBackgroundColorAsync(colors.background));
  }, [colors.background]);
  useEffect(hideSplashScreen, []);

  return (
    <GestureHandlerRootView>
      <LibraryThemes>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        <Stack screenOptions={{ headerShown: false }} />
        {isLaunched && <FeedSync />}
        {isLaunched && <ReminderHost />}
        <Toast />
      </LibraryThemes>
    </GestureHandlerRootView>
  );
}

export function AppShell(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);

  useEffect(() => {
    if (fontError) {
      logError('Loading the fonts', fontError);
    }
  }, [fontError]);

  // The providers read the settings while the fonts load. Without the fonts, system fonts serve.
  return <AppProviders>{(areFontsLoaded || fontError) && <RootNavigator />}</AppProviders>;
}
