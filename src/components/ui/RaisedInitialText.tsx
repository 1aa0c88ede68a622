import type { PropsWithChildren, ReactElement } from 'react';

import { fontFamilies, RAISED_INITIAL_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useTextStyle } from '@/hooks/useTextStyle';

import { TextSpan } from './AppText';

interface RaisedInitialTextProps extends PropsWithChildren {
  text: string;
  variant?: 'prayer' | 'article';
}

/**
 * A paragraph whose first letter is large and red; `children` are spans that follow `text`.
 *
 * It uses the font's own line spacing. A `lineHeight` would also apply to the line with the large
 * letter: Android would clip that line's descenders, and iOS the top of the letter.
 */
export function RaisedInitialText({
  text,
  variant = 'prayer',
  children,
}: RaisedInitialTextProps): ReactElement {
  const { colors } = useTheme();
  const { style, maxFontSizeMultiplier } = useTextStyle(variant);
  const { fontFamily, fontSize } = style;
  const [initial = ''] = text;
  // A digit or a quotation mark stays at the size of the text.
  const raisedLetter = initial === initial.toLowerCase() ? '' : initial;
  const initialStyle = {
    fontFamily: fontFamilies.serifBold,
    fontSize: fontSize * RAISED_INITIAL_SCALE,
    color: colors.rubric,
  };

  return (
    <TextSpan
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={{ fontFamily, fontSize, color: colors.onSurface }}
    >
      <TextSpan style={initialStyle}>{raisedLetter}</TextSpan>
      {text.slice(raisedLetter.length)}
      {children}
    </TextSpan>
  );
}
