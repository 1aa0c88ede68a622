import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { MissingFeed } from '@/components/feed/MissingFeed';
import { SectionTiles } from '@/components/navigation/SectionTiles';
import { AppText } from '@/components/ui/AppText';
import { PictureHero } from '@/components/ui/PictureHero';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ScreenTitle } from '@/components/ui/TopBar';
import { radii, spacing } from '@/constants/layout';
import { useFeed } from '@/hooks/feed/useFeed';
import { useMonasteryImage } from '@/hooks/feed/useMonasteryImage';

import { ArticleList } from './ArticleList';

export function MonasteryScreen(): ReactElement {
  const feed = useFeed();
  const image = useMonasteryImage();

  return (
    <Screen isAboveTabBar>
      <ScreenScroll refreshControl={<FeedRefreshControl />}>
        {feed ? (
          <>
            <PictureHero source={image} clearHeight={210} style={styles.hero}>
              <AppText role="heading" variant="display" color="onImage">
                {feed.monastery.name || 'The monastery'}
              </AppText>
            </PictureHero>
            <SectionLabel title="About the monastery" />
            <ArticleList articles={feed.articles} />
          </>
        ) : (
          <>
            <ScreenTitle title="Monastery" />
            <MissingFeed subject="The articles" />
          </>
        )}
        <SectionLabel title="Visit and support" />
        <SectionTiles sectionIds={['galleries', 'requests', 'donate', 'contacts']} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: spacing.sm, borderRadius: radii.hero },
});
