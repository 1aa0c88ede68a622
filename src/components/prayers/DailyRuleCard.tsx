import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { artwork } from '@/constants/artwork';
import { spacing } from '@/constants/layout';
import { useOpenSection } from '@/hooks/prayers/useOpenSection';
import { useToday } from '@/hooks/useToday';
import type { DailyRuleId } from '@/lib/prayers/dailyRule';
import { findReplacement, getAppointedSummary } from '@/lib/prayers/seasons';

const CARDS = {
  morning: { label: 'Morning', image: artwork.dawn },
  evening: { label: 'Evening', image: artwork.dusk },
};

export function DailyRuleCard({ ruleId }: { ruleId: DailyRuleId }): ReactElement {
  const openSection = useOpenSection();
  const today = useToday();
  const { label, image } = CARDS[ruleId];
  const { title, prayerCount, minutes } = getAppointedSummary(ruleId, today);
  const contents = findReplacement(ruleId, today) ? title : `${prayerCount} prayers`;

  return (
    <SurfaceCard onPress={() => openSection(ruleId)} style={styles.card}>
      <Picture source={image} contentPosition="top" style={styles.picture} />
      <View style={styles.texts}>
        <AppText variant="itemTitle">{label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {`${contents} · ${minutes} min`}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 1.45 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
