import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, RAISED_INITIAL_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useTextStyle } from '@/hooks/useTextStyle';

import { AppText, type AppTextProps, TextSpan } from './AppText';

interface RaisedInitialTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Spans that follow `text` in the same paragraph. */
  children?: ReactNode;
}

/** A paragraph whose first letter is large and red. */
export function RaisedInitialText({
  text,
  children,
  variant = 'prayer',
  style,
  ...textProps
}: RaisedInitialTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize } = useTextStyle(variant, textProps.maxScale).style;
  const [initial = ''] = text;
  // A digit or a quotation mark stays at the size of the text.
  const raisedLetter = initial === initial.toLowerCase() ? '' : initial;
  // The letter is taller than its line, so the paragraph has padding for it to rise into.
  const risePadding = { paddingTop: fontSize * 0.4 };

  return (
    <AppText variant={variant} style={[risePadding, style]} {...textProps}>
      <TextSpan
        style={[
          styles.initial,
          { color: colors.rubric, fontSize: fontSize * RAISED_INITIAL_SCALE },
        ]}
      >
        {raisedLetter}
      </TextSpan>
      {text.slice(raisedLetter.length)}
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  initial: { fontFamily: fontFamilies.serifBold },
});
