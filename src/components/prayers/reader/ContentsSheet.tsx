import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { CardListItem } from '@/components/ui/CardListItem';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import type { Prayer } from '@/content/prayers/types';
import { useBookmarkedPrayerIds } from '@/hooks/prayers/useBookmarks';
import type { Section } from '@/lib/prayers/sections';

const NUMBER_WIDTH = 26;
const HEIGHT_ABOVE_CURRENT_ROW = 120;

interface ContentsSheetProps {
  isVisible: boolean;
  section: Section;
  /** The index in `section.prayers` of the prayer being read. */
  currentIndex: number;
  onSelect: (prayerId: string) => void;
  onClose: () => void;
}

export function ContentsSheet({
  isVisible,
  section,
  currentIndex,
  onSelect,
  onClose,
}: ContentsSheetProps): ReactElement {
  const bookmarkedIds = useBookmarkedPrayerIds(section.id);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - HEIGHT_ABOVE_CURRENT_ROW);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function renderPrayer(prayer: Prayer, index: number): ReactElement {
    const isCurrent = index === currentIndex;
    const isBookmarked = bookmarkedIds.includes(prayer.id);
    const labelParts = [
      prayer.title,
      prayer.subtitle,
      isCurrent && 'reading now',
      isBookmarked && 'bookmarked',
    ];

    return (
      <View key={prayer.id} onLayout={isCurrent ? scrollToRow : undefined}>
        <CardListItem
          isFirst={index === 0}
          isLast={index === section.prayers.length - 1}
          dividerInset={spacing.card + NUMBER_WIDTH + spacing.md}
        >
          <ListRow
            aria-label={labelParts.filter(Boolean).join(', ')}
            title={prayer.title}
            subtitle={prayer.subtitle}
            isHighlighted={isCurrent}
            leading={
              <AppText
                variant="itemTitle"
                color="rubric"
                maxScale={maxTextScales.tab}
                style={styles.number}
              >
                {index + 1}
              </AppText>
            }
            trailing={
              <View style={styles.marks}>
                {isBookmarked && <Icon name="bookmark" size={20} color="rubric" />}
                {isCurrent && <Icon name="check" size={20} color="primary" />}
              </View>
            }
            onPress={() => onSelect(prayer.id)}
          />
        </CardListItem>
      </View>
    );
  }

  return (
    <BottomSheet title="Contents" isVisible={isVisible} onClose={onClose} hasOwnScroll>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {section.prayers.map(renderPrayer)}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  number: { minWidth: NUMBER_WIDTH },
  marks: { flexDirection: 'row', gap: spacing.xs },
});
