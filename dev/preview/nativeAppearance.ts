import type { NativeAppearance } from '@/lib/services/nativeAppearance';

const COLOR_SCHEMES = { light: 'light', night: 'dark', system: 'light dark' };

export function createPreviewNativeAppearance(): NativeAppearance {
  return {
    setTheme(theme) {
      document.documentElement.style.colorScheme = COLOR_SCHEMES[theme];
    },
  };
}
