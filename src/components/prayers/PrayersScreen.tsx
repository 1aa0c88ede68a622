import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CardListItem } from '@/components/ui/CardListItem';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ScreenTitle } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { usePrayerSearch } from '@/hooks/prayers/usePrayerSearch';
import { formatCount } from '@/lib/text/format';

import { PrayerBookContents } from './PrayerBookContents';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';

export function PrayersScreen(): ReactElement {
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const results = usePrayerSearch(query);

  const header = (
    <View style={styles.header}>
      <ScreenTitle title="Prayers">
        <Badge icon="check-circle-outline" label="Works offline" tone="success" />
      </ScreenTitle>
      <SearchField query={typedQuery} onChange={setTypedQuery} />
      {results.length > 0 && (
        <SectionLabel title={`${formatCount(results.length, 'prayer')} found`} />
      )}
    </View>
  );
  const noMatches = (
    <PlaceholderCard
      icon="magnify"
      title="No prayer has these words"
      message="Check the spelling, or try fewer words."
    >
      <PillButton variant="tonal" label="Show all prayers" onPress={() => setTypedQuery('')} />
    </PlaceholderCard>
  );

  // One list holds the contents and the results, so the field keeps its focus as they alternate.
  return (
    <Screen isAboveTabBar>
      <FlashList
        data={results}
        keyExtractor={({ section, paragraph }) => `${section.id}/${paragraph.prayer.id}`}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === results.length - 1}>
            <SearchResultRow result={item} query={query} />
          </CardListItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={query === '' ? <PrayerBookContents /> : noMatches}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
