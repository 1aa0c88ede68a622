import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { radii } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useNextMonasteryFeast } from '@/hooks/calendar/useMonasteryFeasts';
import { useOpenDay } from '@/hooks/calendar/useOpenDay';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getDateParts, type IsoDate } from '@/lib/calendar/dates';
import { formatDaysUntil } from '@/lib/calendar/dayLabels';
import { formatShortMonth, formatWeekday, formatWeekdayDayMonth } from '@/lib/calendar/formatDate';

function DateSquare({ date }: { date: IsoDate }): ReactElement {
  const { colors } = useTheme();
  const { month, day } = getDateParts(date);

  return (
    <View style={[styles.dateSquare, { backgroundColor: colors.rubricContainer }]}>
      <AppText variant="eyebrow" color="rubric">
        {formatShortMonth(month)}
      </AppText>
      <AppText variant="barTitle" color="rubric">
        {day}
      </AppText>
    </View>
  );
}

/** Renders nothing until a feed has supplied the monastery's feasts. */
export function NextFeastCard(): ReactElement | null {
  const { isLargeText } = useTheme();
  const today = useToday();
  const occurrence = useNextMonasteryFeast(today);
  const openDay = useOpenDay();
  if (!occurrence) return null;

  const { feast, date } = occurrence;
  const fullDate = formatWeekdayDayMonth(date);
  const daysUntil = formatDaysUntil(countDaysBetween(today, date));

  return (
    <SurfaceCard
      isPadded
      aria-label={`Next monastery feast, ${feast.title}, ${fullDate}, ${daysUntil}`}
      onPress={() => openDay(date)}
      style={styles.card}
    >
      {!isLargeText && <DateSquare date={date} />}
      <View style={styles.texts}>
        <AppText variant="eyebrow" color="rubric">
          Next monastery feast
        </AppText>
        <AppText variant="itemTitle">{feast.title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {isLargeText ? `${fullDate}\n${daysUntil}` : `${formatWeekday(date)} · ${daysUntil}`}
        </AppText>
      </View>
      {!isLargeText && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  dateSquare: {
    minWidth: 56,
    minHeight: 56,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
  texts: { flex: 1, gap: 2 },
});
