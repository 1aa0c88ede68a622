import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LoadFailureCard } from '@/components/ui/LoadFailureCard';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useBookmarks } from '@/hooks/prayers/useBookmarks';
import { useOpenSection } from '@/hooks/prayers/useOpenSection';
import { useToday } from '@/hooks/useToday';
import type { Bookmark } from '@/lib/prayers/bookmarks';
import { buildExcerpt } from '@/lib/prayers/search';
import { buildSection, getOpeningText } from '@/lib/prayers/sections';

function BookmarkCard({ sectionId, prayerId }: Bookmark): ReactElement | null {
  const { isLargeText } = useTheme();
  const openSection = useOpenSection();
  const section = buildSection(sectionId, useToday());
  const prayer = section.prayers.find(({ id }) => id === prayerId);

  if (!prayer) return null;
  return (
    <SurfaceCard
      isAccented
      onPress={() => openSection(sectionId, { prayer: prayerId })}
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <View style={styles.titleRow}>
        <AppText variant="itemTitle" style={styles.title}>
          {prayer.title}
        </AppText>
        <Icon name="bookmark" size={20} color="rubric" />
      </View>
      <AppText variant="serifCaption" color="onSurfaceVariant" numberOfLines={2}>
        {buildExcerpt(getOpeningText(section, prayerId), '').after}
      </AppText>
      <AppText variant="smallCaption" color="onSurfaceVariant">
        {section.title}
      </AppText>
    </SurfaceCard>
  );
}

export function BookmarkList(): ReactElement | null {
  const { data: bookmarks, isError, refetch } = useBookmarks();

  if (isError) return <LoadFailureCard title="Your bookmarks did not open" onRetry={refetch} />;
  if (!bookmarks) return null;
  if (bookmarks.length === 0) {
    return (
      <PlaceholderCard
        title="No bookmarks yet"
        message="While you read a prayer, tap the ribbon at the top to keep it here."
      />
    );
  }
  return (
    <View style={styles.grid}>
      {bookmarks.map((bookmark) => (
        <BookmarkCard key={`${bookmark.sectionId}/${bookmark.prayerId}`} {...bookmark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: 170, gap: spacing.xs, padding: spacing.md },
  fullWidth: { flexBasis: '100%' },
  titleRow: { flexDirection: 'row', gap: spacing.xs },
  title: { flex: 1 },
});
