import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextFeastCard } from '@/components/calendar/NextFeastCard';
import { TodayHero } from '@/components/calendar/TodayHero';
import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { SectionTiles } from '@/components/navigation/SectionTiles';
import { PrayerResumeCard } from '@/components/prayers/PrayerResumeCard';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { Picture } from '@/components/ui/Picture';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useFeed } from '@/hooks/feed/useFeed';

function HomeHeader(): ReactElement {
  const router = useRouter();
  const monasteryName = useFeed()?.monastery.name;

  return (
    <View style={styles.header}>
      <Picture source={artwork.logo} style={styles.logo} />
      <View style={styles.titles}>
        <AppText role="heading" variant="display" maxScale={maxTextScales.tab}>
          Lampada
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" maxScale={maxTextScales.caption}>
          {monasteryName || 'Prayer book and calendar'}
        </AppText>
      </View>
      <IconButton
        icon="cog-outline"
        label="Open settings"
        color="onSurfaceVariant"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen isAboveTabBar>
      <ScreenScroll refreshControl={<FeedRefreshControl />}>
        <HomeHeader />
        <TodayHero />
        <PrayerResumeCard />
        <NextFeastCard />
        <SectionLabel title="All sections" />
        <SectionTiles />
        <OrnamentDivider />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
    paddingTop: spacing.xs,
  },
  logo: { width: 46, height: 46, borderRadius: radii.field },
  titles: { flex: 1 },
});
