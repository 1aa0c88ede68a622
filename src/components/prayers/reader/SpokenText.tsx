import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { RaisedInitialText } from '@/components/ui/RaisedInitialText';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useTextStyle } from '@/hooks/useTextStyle';
import type { Segment } from '@/lib/prayers/segments';

interface SegmentsProps {
  segments: Segment[];
}

function SegmentSpans({ segments }: SegmentsProps): ReactElement[] {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('rubric').style;
  const segmentStyles = {
    spoken: undefined,
    rubric: { fontFamily, fontSize, color: colors.rubric },
    names: styles.names,
  };

  return segments.map(({ kind, text }, index) => (
    <TextSpan key={index} style={segmentStyles[kind]}>
      {text}
    </TextSpan>
  ));
}

/** A leading rubric, such as "Irmos:", gets its own line so that the initial opens the next. */
function TextWithInitial({ segments }: SegmentsProps): ReactElement {
  const label = segments[0]?.kind === 'rubric' ? segments[0].text : null;
  const [opening, ...otherSegments] = segments.slice(label ? 1 : 0);

  return (
    <>
      {label && (
        <AppText variant="rubric" color="rubric">
          {label}
        </AppText>
      )}
      <RaisedInitialText text={opening?.text.trimStart() ?? ''}>
        <SegmentSpans segments={otherSegments} />
      </RaisedInitialText>
    </>
  );
}

interface SpokenTextProps extends SegmentsProps {
  kind: 'text' | 'continuation' | 'verse' | 'refrain';
}

export function SpokenText({ kind, segments }: SpokenTextProps): ReactElement {
  const { colors } = useTheme();

  if (kind === 'text') return <TextWithInitial segments={segments} />;

  // As in printed prayer books, a red first letter marks where each verse and refrain begins.
  const [opening, ...otherSegments] = segments;
  const openingText = opening?.text ?? '';
  return (
    <AppText variant="prayer" style={kind === 'refrain' && styles.refrain}>
      <TextSpan style={kind !== 'continuation' && { color: colors.rubric }}>
        {openingText.charAt(0)}
      </TextSpan>
      {openingText.slice(1)}
      <SegmentSpans segments={otherSegments} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  names: { fontFamily: fontFamilies.serifBold },
  refrain: { fontFamily: fontFamilies.serifItalic },
});
