import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that renders raw text
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useTextStyle } from '@/hooks/useTextStyle';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's limit on the combined font scale. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const scaledText = useTextStyle(variant, maxScale);

  return (
    <Text
      maxFontSizeMultiplier={scaledText.maxFontSizeMultiplier}
      style={[scaledText.style, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** Unstyled text. Inside other text it inherits everything but its own `style`. */
export function TextSpan(props: TextProps): ReactElement {
  return <Text {...props} />;
}
