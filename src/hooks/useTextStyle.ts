import type { TextStyle } from 'react-native';

import {
  maxTextScales,
  type TextToken,
  textTokens,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';

interface ScaledText {
  style: TextStyle & { fontSize: number; lineHeight: number };
  /** Caps the system's scale, which React Native applies on top of `style`. */
  maxFontSizeMultiplier: number;
}

/** The variant's style at the app's font scale. `maxScale` replaces the variant's own limit. */
export function useTextStyle(variant: TextVariant, maxScale?: number): ScaledText {
  const { fontScale } = useTheme();
  const { maxScale: variantMaxScale, ...token }: TextToken = textTokens[variant];
  const limit = maxScale ?? variantMaxScale ?? maxTextScales.interface;
  const scale = Math.min(fontScale, limit);

  return {
    style: { ...token, fontSize: token.fontSize * scale, lineHeight: token.lineHeight * scale },
    maxFontSizeMultiplier: limit / scale,
  };
}
