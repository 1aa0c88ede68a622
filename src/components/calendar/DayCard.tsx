import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useOpenDay } from '@/hooks/calendar/useOpenDay';
import { describeDay, listDayNames } from '@/lib/calendar/dayLabels';
import type { CalendarDay } from '@/lib/calendar/types';

import { BothDates } from './BothDates';
import { DayBadges } from './DayBadges';
import { getTitleColor, listDayMarks } from './dayMarks';

/** The summary of a day, which opens its detail. */
export function DayCard({ day, isToday }: { day: CalendarDay; isToday: boolean }): ReactElement {
  const { isLargeText } = useTheme();
  const openDay = useOpenDay();
  const [title, subtitle] = listDayNames(day);
  const showsTodayLabel = isToday && isLargeText;

  return (
    <SurfaceCard
      isPadded
      isAccented={showsTodayLabel}
      aria-label={`Open ${isToday ? 'today, ' : ''}${describeDay(day)}`}
      onPress={() => openDay(day.date)}
      style={styles.card}
    >
      {showsTodayLabel && (
        <AppText variant="eyebrow" color="primary">
          Today
        </AppText>
      )}
      <BothDates day={day} color="onSurfaceVariant" />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="barTitle" color={getTitleColor(day)}>
            {title}
          </AppText>
          {subtitle && !isLargeText ? (
            <AppText variant="serifBody" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {!isLargeText && <Icon name="chevron-right" color="onSurfaceVariant" />}
      </View>
      <DayBadges marks={listDayMarks(day)} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
