import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { spacing } from '@/constants/layout';
import { useNamesForPrayers } from '@/hooks/commemoration/useNamesForPrayers';
import { useGoBack } from '@/hooks/useGoBack';
import type { ReadingPlan } from '@/lib/prayers/readingPlan';
import type { Paragraph } from '@/lib/prayers/sections';

import { ParagraphRow } from './ParagraphRow';

// A paragraph that shows only its bottom edge is not the position. The threshold must stay below
// the height of the shortest row, or a remount at that row would report the next one.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 2, minimumViewTime: 150 };

// The top bar, the progress row and the shortest prayer together are at least this tall.
const MIN_HEIGHT_ABOVE_FOOTER = 200;

function SeasonNotice({ plan }: { plan: ReadingPlan }): ReactElement | null {
  const router = useRouter();
  const { section, usualPrayerId } = plan;

  if (!section.notice) return null;
  return (
    <View style={styles.notice}>
      <NoticeBanner icon="white-balance-sunny" message={section.notice} />
      {usualPrayerId && (
        <PillButton
          variant="text"
          label="Read the usual text instead"
          onPress={() => router.setParams({ prayer: usualPrayerId })}
        />
      )}
    </View>
  );
}

/** Tall enough for the last prayer to scroll to the top, where it can be bookmarked. */
function SectionEnd(): ReactElement {
  const { height } = useWindowDimensions();
  const goBack = useGoBack();

  return (
    <View style={[styles.end, { minHeight: height - MIN_HEIGHT_ABOVE_FOOTER }]}>
      <OrnamentDivider />
      <AppText variant="serifCaption" color="onSurfaceVariant" align="center">
        The end, and glory be to God.
      </AppText>
      <PillButton variant="tonal" icon="check" label="Finish" onPress={goBack} />
    </View>
  );
}

interface ParagraphListProps {
  plan: ReadingPlan;
  /** Read on mount only. */
  initialIndex: number;
  onVisibleRangeChange: (firstIndex: number, lastIndex: number) => void;
}

export function ParagraphList({
  plan,
  initialIndex,
  onVisibleRangeChange,
}: ParagraphListProps): ReactElement {
  const names = useNamesForPrayers();
  // Scrolling to index 0 would hide the notice above it.
  const [initialScrollIndex] = useState(initialIndex > 0 ? initialIndex : undefined);

  const renderParagraph = useCallback(
    ({ item }: ListRenderItemInfo<Paragraph>) => <ParagraphRow paragraph={item} names={names} />,
    [names],
  );

  function reportVisibleRange({ viewableItems }: { viewableItems: ViewToken<Paragraph>[] }): void {
    const indexes = viewableItems.flatMap((token) => token.index ?? []);
    if (indexes.length > 0) onVisibleRangeChange(Math.min(...indexes), Math.max(...indexes));
  }

  return (
    <FlashList
      testID="prayer-text"
      data={plan.section.paragraphs}
      renderItem={renderParagraph}
      keyExtractor={(paragraph) => paragraph.id}
      getItemType={(paragraph) => paragraph.kind}
      initialScrollIndex={initialScrollIndex}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleRange}
      ListHeaderComponent={<SeasonNotice plan={plan} />}
      ListFooterComponent={SectionEnd}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  end: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    // Clears the floating toolbar.
    paddingBottom: 96,
  },
});
