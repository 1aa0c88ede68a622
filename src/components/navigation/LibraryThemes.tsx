import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
// Paper's Babel plugin has no mapping for MD3DarkTheme: importing it bundles the whole library.
import {
  DefaultTheme as PaperBaseTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { useTheme } from '@/context/ThemeProvider';

/** Passes the app's colour tokens to Paper and to the navigators. */
export function LibraryThemes({ children }: PropsWithChildren): ReactElement {
  const { colors, isNight } = useTheme();

  const paperTheme = useMemo(() => {
    const aliases = { error: colors.rubric, outlineVariant: colors.divider };
    return {
      ...PaperBaseTheme,
      dark: isNight,
      colors: { ...PaperBaseTheme.colors, ...colors, ...aliases },
    };
  }, [colors, isNight]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isNight ? DarkTheme : DefaultTheme;
    const { background, primary } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, primary, card: background } };
  }, [colors, isNight]);

  return (
    <PaperThemeProvider theme={paperTheme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperThemeProvider>
  );
}
