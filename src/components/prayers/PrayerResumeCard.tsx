import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useOpenSection } from '@/hooks/prayers/useOpenSection';
import { useReadingPositions } from '@/hooks/prayers/useReadingPositions';
import { useClockValue, useToday } from '@/hooks/useToday';
import { type DailyRuleId, findPositionToContinue, getDailyRuleId } from '@/lib/prayers/dailyRule';
import { getAppointedSummary } from '@/lib/prayers/seasons';

import { ReadingProgress } from './ReadingProgress';
import { SECTION_ICONS } from './sectionIcons';

const EYEBROWS: Record<DailyRuleId, string> = { morning: 'On rising', evening: 'Before sleep' };

/** Home's card: the reading in progress, or else the rule for this time of day. */
export function PrayerResumeCard(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const openSection = useOpenSection();
  const today = useToday();
  const dailyRuleId = useClockValue(getDailyRuleId);
  const positions = useReadingPositions() ?? [];

  const position = findPositionToContinue(positions, dailyRuleId);
  const sectionId = position?.sectionId ?? dailyRuleId;
  const { title, prayerCount, minutes } = getAppointedSummary(sectionId, today);
  const isFinished = positions.some(
    (saved) => saved.sectionId === sectionId && saved.progress === 'finished',
  );

  return (
    <SurfaceCard
      isPadded
      isAccented
      onPress={() => openSection(sectionId)}
      style={!isLargeText && styles.row}
    >
      {!isLargeText && <IconSquare icon={SECTION_ICONS[sectionId]} size={52} />}
      <View style={!isLargeText && styles.texts}>
        <AppText variant="eyebrow" color="primary">
          {position ? 'Continue' : EYEBROWS[dailyRuleId]}
        </AppText>
        <AppText variant="itemTitle">{title}</AppText>
        {position ? (
          <ReadingProgress prayerNumber={position.prayerNumber} prayerCount={prayerCount} />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            {isFinished ? 'Read today' : `About ${minutes} minutes`}
          </AppText>
        )}
      </View>
      {/* The whole card is the button, so this only looks like one. */}
      <View style={[styles.pill, { backgroundColor: colors.primary }]}>
        <AppText variant="label" color="onPrimary" align="center">
          Open
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.pill },
});
