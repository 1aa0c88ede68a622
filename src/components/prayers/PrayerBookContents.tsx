import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/layout';

import { BookmarkList } from './BookmarkList';
import { DailyRuleCard } from './DailyRuleCard';
import { SectionRow } from './SectionRow';

export function PrayerBookContents(): ReactElement {
  const router = useRouter();

  return (
    <View style={styles.contents}>
      <SectionLabel title="Daily rule" />
      <AdaptiveRow>
        <DailyRuleCard ruleId="morning" />
        <DailyRuleCard ruleId="evening" />
      </AdaptiveRow>
      <RowGroup dividerInset={ICON_ROW_INSET}>
        <SectionRow sectionId="before-communion" />
        <SectionRow sectionId="after-communion" />
        <ListRow
          icon="book-open-outline"
          title="Canons"
          subtitle="Four canons and the Akathist"
          onPress={() => router.navigate('/prayers/canons')}
        />
      </RowGroup>
      <SectionLabel title="Bookmarks" />
      <BookmarkList />
      <SectionLabel title="More prayers" />
      <RowGroup dividerInset={ICON_ROW_INSET}>
        <SectionRow sectionId="occasions" />
        <SectionRow sectionId="departed" />
        <SectionRow sectionId="paschal-hours" />
      </RowGroup>
      <PillButton
        variant="text"
        icon="information-outline"
        label="About this translation"
        onPress={() => router.navigate('/prayers/about')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { gap: spacing.md },
});
