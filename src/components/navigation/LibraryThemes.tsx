import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { useTheme } from '@/context/ThemeProvider';

/** Passes the app's colour tokens to Paper and to the navigators. */
export function LibraryThemes({ children }: PropsWithChildren): ReactElement {
  const { colors, isNight } = useTheme();

  const paperTheme = useMemo(() => {
    const baseTheme = isNight ? MD3DarkTheme : MD3LightTheme;
    const aliases = { error: colors.rubric, outlineVariant: colors.divider };
    return { ...baseTheme, colors: { ...baseTheme.colors, ...colors, ...aliases } };
  }, [colors, isNight]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isNight ? DarkTheme : DefaultTheme;
    const { background, primary } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, primary, card: background } };
  }, [colors, isNight]);

  return (
    <PaperProvider theme={paperTheme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
