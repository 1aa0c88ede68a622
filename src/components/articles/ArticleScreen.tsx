import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingFeed } from '@/components/feed/MissingFeed';
import { ReadingSheet } from '@/components/settings/ReadingSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useFeed } from '@/hooks/feed/useFeed';
import { useSavedImages } from '@/hooks/feed/useSavedImages';
import { ARTICLE_SECTION_LABELS } from '@/lib/articles/articleSections';
import { estimateReadingMinutes } from '@/lib/articles/estimateReadingMinutes';
import type { Article } from '@/lib/feed/types';

import { ArticleBody } from './ArticleBody';

function ArticleHeading({ article }: { article: Article }): ReactElement {
  const { isImageSaved } = useSavedImages();

  return (
    <View style={styles.heading}>
      <AppText variant="eyebrow" color="rubric" align="center">
        {ARTICLE_SECTION_LABELS[article.section]}
      </AppText>
      <AppText role="heading" variant="display" align="center">
        {article.title}
      </AppText>
      <OrnamentDivider />
      <View style={styles.details}>
        <AppText variant="caption" color="onSurfaceVariant">
          {estimateReadingMinutes(article.body)} min read
        </AppText>
        {article.images.every(isImageSaved) && (
          <View style={styles.savedMark}>
            <Icon name="check-circle-outline" size={18} color="success" />
            <AppText variant="caption" color="onSurfaceVariant">
              Saved for offline
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

export function ArticleScreen({ section }: { section: string }): ReactElement {
  const feed = useFeed();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const article = feed?.articles.find((candidate) => candidate.section === section);

  if (feed && !article) {
    return (
      <NotFoundScreen
        title="This article is not here"
        message="The monastery may have removed it."
      />
    );
  }
  return (
    <Screen>
      <TopBar title="About the monastery">
        <Touchable
          aria-label="Text size and theme"
          onPress={() => setIsSheetVisible(true)}
          style={styles.textButton}
        >
          <AppText variant="barTitle" maxScale={1}>
            Aa
          </AppText>
        </Touchable>
      </TopBar>
      {article ? (
        <ScreenScroll tabIndex={0} contentContainerStyle={styles.content}>
          <ArticleHeading article={article} />
          <ArticleBody markdown={article.body} />
          <OrnamentDivider />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          <MissingFeed subject="The article" />
        </ScreenScroll>
      )}
      <ReadingSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  textButton: { alignItems: 'center', justifyContent: 'center' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  heading: { gap: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  savedMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
