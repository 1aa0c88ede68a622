import { Appearance } from 'react-native';

import type { NativeAppearance } from '@/lib/services/nativeAppearance';

const COLOR_SCHEMES = { light: 'light', night: 'dark', system: 'unspecified' } as const;

export function createNativeAppearance(): NativeAppearance {
  return { setTheme: (theme) => Appearance.setColorScheme(COLOR_SCHEMES[theme]) };
}
