import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useSavedImages } from '@/hooks/feed/useSavedImages';
import { ARTICLE_SECTION_LABELS, ARTICLE_SECTIONS } from '@/lib/articles/articleSections';
import type { Article, ArticleSection } from '@/lib/feed/types';

const THUMBNAIL_SIZE = 48;

const DEFAULT_THUMBNAILS: Record<ArticleSection, number> = {
  history: artwork.winter,
  destroyed_church: artwork.oldChurch,
  miracles: artwork.dusk,
  holy_objects: artwork.lamp,
};

export function ArticleList({ articles }: { articles: Article[] }): ReactElement {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { getImageUri } = useSavedImages();
  const orderedArticles = ARTICLE_SECTIONS.flatMap((section) =>
    articles.filter((article) => article.section === section),
  );

  if (orderedArticles.length === 0) {
    return (
      <PlaceholderCard
        icon="dome"
        title="No articles yet"
        message="The monastery’s history will appear here once it is published."
      />
    );
  }
  return (
    <RowGroup dividerInset={isLargeText ? 0 : spacing.card + THUMBNAIL_SIZE + spacing.md}>
      {orderedArticles.map(({ id, section, title, images: [imageUrl] }) => (
        <ListRow
          key={id}
          title={ARTICLE_SECTION_LABELS[section]}
          subtitle={title === ARTICLE_SECTION_LABELS[section] ? undefined : title}
          leading={
            !isLargeText && (
              <Picture
                source={imageUrl ? getImageUri(imageUrl) : DEFAULT_THUMBNAILS[section]}
                style={styles.thumbnail}
              />
            )
          }
          onPress={() => router.navigate(`/articles/${section}`)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.icon },
});
