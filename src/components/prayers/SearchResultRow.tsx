import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useOpenSection } from '@/hooks/prayers/useOpenSection';
import { buildExcerpt, type SearchResult } from '@/lib/prayers/search';
import { getOpeningText } from '@/lib/prayers/sections';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
}

export function SearchResultRow({
  result: { section, paragraph },
  query,
}: SearchResultRowProps): ReactElement {
  const { colors } = useTheme();
  const openSection = useOpenSection();
  const { prayer } = paragraph;
  const text = paragraph.kind === 'title' ? getOpeningText(section, prayer.id) : paragraph.text;
  const { before, match, after } = buildExcerpt(text, query);

  function openResult(): void {
    Keyboard.dismiss();
    openSection(section.id, { prayer: prayer.id, paragraph: paragraph.id });
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      <AppText variant="eyebrow" color="primary">
        {section.title}
      </AppText>
      <AppText variant="itemTitle">{prayer.title}</AppText>
      {prayer.subtitle && (
        <AppText variant="caption" color="onSurfaceVariant">
          {prayer.subtitle}
        </AppText>
      )}
      <AppText variant="serifBody" color="onSurfaceVariant">
        {before}
        <TextSpan
          style={[
            styles.match,
            { color: colors.onSurface, backgroundColor: colors.primaryContainer },
          ]}
        >
          {match}
        </TextSpan>
        {after}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: spacing.card },
  match: { fontFamily: fontFamilies.serifBold },
});
