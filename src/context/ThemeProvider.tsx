import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { lightColors, nightColors, type Palette } from '@/constants/colors';
import { maxTextScales, STACKED_LAYOUT_SCALE } from '@/constants/typography';
import type { Settings } from '@/lib/settings/settings';

import { useRequiredContext } from './useRequiredContext';

export interface Theme {
  colors: Palette;
  isNight: boolean;
  /** The app's own setting. */
  fontScale: number;
  /** The size of interface text on screen: `fontScale` times the system's scale, capped. */
  textScale: number;
  /** True when side-by-side controls should stack. */
  isLargeText: boolean;
}

function createTheme(isNight: boolean, fontScale: number, systemFontScale: number): Theme {
  const textScale = Math.min(fontScale * systemFontScale, maxTextScales.interface);
  return {
    colors: isNight ? nightColors : lightColors,
    isNight,
    fontScale,
    textScale,
    isLargeText: textScale >= STACKED_LAYOUT_SCALE,
  };
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps extends PropsWithChildren {
  settings: Pick<Settings, 'theme' | 'fontScale'>;
}

export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactElement {
  const { theme: themeSetting, fontScale } = settings;
  const systemScheme = useColorScheme();
  const systemFontScale = useWindowDimensions().fontScale;
  const isNight = themeSetting === 'system' ? systemScheme === 'dark' : themeSetting === 'night';
  const theme = useMemo(
    () => createTheme(isNight, fontScale, systemFontScale),
    [isNight, fontScale, systemFontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives its children the night palette in either theme: photo viewer, banners, dark artwork. */
export function NightSurface({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const nightTheme = useMemo(() => ({ ...theme, colors: nightColors }), [theme]);

  return <ThemeContext value={nightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
