import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import type { Paragraph } from '@/lib/prayers/sections';
import { type CommemoratedNames, parseSegments, toPlainText } from '@/lib/prayers/segments';

import { SpokenText } from './SpokenText';

interface ParagraphRowProps {
  paragraph: Paragraph;
  names: CommemoratedNames;
}

function PrayerTitle({
  paragraph: { prayer, prayerNumber },
}: {
  paragraph: Paragraph;
}): ReactElement {
  return (
    <View style={[styles.title, prayerNumber > 1 && styles.laterTitle]}>
      {prayerNumber === 1 && <Icon name="orthodox-cross" size={34} color="rubric" />}
      <AppText role="heading" variant="display" align="center" maxScale={maxTextScales.tab}>
        {prayer.title}
      </AppText>
      {prayer.subtitle && (
        <AppText
          variant="rubric"
          color="onSurfaceVariant"
          align="center"
          maxScale={maxTextScales.title}
        >
          {prayer.subtitle}
        </AppText>
      )}
      <OrnamentDivider />
    </View>
  );
}

function ParagraphContent({ paragraph, names }: ParagraphRowProps): ReactElement {
  const { kind, text } = paragraph;
  switch (kind) {
    case 'title':
      return <PrayerTitle paragraph={paragraph} />;
    case 'subheading':
      return (
        <AppText
          role="heading"
          variant="itemTitle"
          color="rubric"
          align="center"
          maxScale={maxTextScales.title}
          style={styles.subheading}
        >
          {text}
        </AppText>
      );
    case 'rubric':
      return (
        <AppText variant="rubric" color="rubric">
          {toPlainText(text)}
        </AppText>
      );
    default:
      return <SpokenText kind={kind} segments={parseSegments(text, names)} />;
  }
}

export const ParagraphRow = memo(function ParagraphRow(props: ParagraphRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ParagraphContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: 6 },
  title: { alignItems: 'center', gap: spacing.xs },
  laterTitle: { paddingTop: spacing.xl },
  subheading: { paddingTop: spacing.md },
});
