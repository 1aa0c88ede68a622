import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { describeFast, FAST_SEASON_LABELS, getFastKind } from '@/lib/calendar/dayLabels';
import type { CalendarDay } from '@/lib/calendar/types';

import { FAST_MARKS } from './dayMarks';

function LabelledValue({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconSquare icon={icon} size={40} />
      <View style={styles.texts}>
        <AppText variant="eyebrow" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="label">{value}</AppText>
      </View>
    </View>
  );
}

/** The fast and the tone, with the fasting rule in plain terms. */
export function DayFastCard({ day }: { day: CalendarDay }): ReactElement {
  const { icon, label } = FAST_MARKS[getFastKind(day)];

  return (
    <SurfaceCard isPadded>
      <AdaptiveRow>
        <LabelledValue icon={icon} label="Fast" value={label} />
        {day.tone !== null && (
          <LabelledValue icon="music-clef-treble" label="Tone" value={`Tone ${day.tone}`} />
        )}
      </AdaptiveRow>
      <AppText variant="caption" color="onSurfaceVariant">
        {day.fastSeason && `${FAST_SEASON_LABELS[day.fastSeason]}. `}
        {describeFast(day)}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
