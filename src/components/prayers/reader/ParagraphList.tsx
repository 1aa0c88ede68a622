import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { spacing } from '@/constants/layout';
import { type TextWindowOptions, useTextWindow } from '@/hooks/prayers/useTextWindow';
import { useGoBack } from '@/hooks/useGoBack';
import type { ReadingPlan } from '@/lib/prayers/readingPlan';
import type { CommemoratedNames } from '@/lib/prayers/segments';

import { ParagraphRow } from './ParagraphRow';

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

interface ParagraphListProps extends Omit<TextWindowOptions, 'rowCount'> {
  plan: ReadingPlan;
  names: CommemoratedNames;
}

export function ParagraphList({ plan, names, ...windowOptions }: ParagraphListProps): ReactElement {
  const { paragraphs } = plan.section;
  const textWindow = useTextWindow({ ...windowOptions, rowCount: paragraphs.length });
  const { startIndex, anchorIndex, endIndex } = textWindow;

  function renderRows(fromIndex: number, toIndex: number): ReactElement[] {
    return paragraphs.slice(fromIndex, toIndex).map((paragraph, offset) => (
      <View
        key={paragraph.id}
        testID={`paragraph-${paragraph.id}`}
        onLayout={(event) => textWindow.onRowLayout(fromIndex + offset, event)}
      >
        {fromIndex + offset === 0 && <SeasonNotice plan={plan} />}
        <ParagraphRow paragraph={paragraph} names={names} />
      </View>
    ));
  }

  return (
    <ScrollView
      testID="prayer-text"
      // Anchors child 1, the later block, while the earlier one is filled. With this prop set,
      // no child is flattened, so the empty earlier block keeps index 0.
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      // The indicator would measure only the mounted text; the progress bar replaces it.
      showsVerticalScrollIndicator={false}
      // Lets a keyboard scroll the text.
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={textWindow.onScroll}
    >
      <View testID="earlier-paragraphs" onLayout={textWindow.onEarlierBlockLayout}>
        {renderRows(startIndex, anchorIndex)}
      </View>
      <View testID="later-paragraphs" onLayout={textWindow.onLaterBlockLayout}>
        {renderRows(anchorIndex, endIndex)}
      </View>
      {endIndex === paragraphs.length && <SectionEnd />}
    </ScrollView>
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
