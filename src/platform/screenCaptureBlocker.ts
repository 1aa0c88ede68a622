import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureBlocker } from '@/lib/services/screenCaptureBlocker';

const MAX_BLUR_INTENSITY = 1;

export function createScreenCaptureBlocker(): ScreenCaptureBlocker {
  // On Android FLAG_SECURE also blanks the app switcher, and the switcher functions throw.
  const hasSwitcherProtection = Platform.OS === 'ios';
  // Counted here instead of by the library's keys, because a second key can black out iOS.
  let blockCount = 0;

  return {
    async blockCapture() {
      blockCount += 1;
      if (blockCount === 1) {
        await Promise.all([
          preventScreenCaptureAsync(),
          hasSwitcherProtection && enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        ]);
      }
    },
    async allowCapture() {
      blockCount -= 1;
      if (blockCount === 0) {
        await Promise.all([
          allowScreenCaptureAsync(),
          hasSwitcherProtection && disableAppSwitcherProtectionAsync(),
        ]);
      }
    },
  };
}
