import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeastReminderRow } from '@/components/reminders/FeastReminderRow';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useMonasteryFeastsOn } from '@/hooks/calendar/useMonasteryFeasts';
import { formatName, formatOldStyleDate, listDayNames } from '@/lib/calendar/dayLabels';
import type { CalendarDay } from '@/lib/calendar/types';

import { DayBadges } from './DayBadges';
import { listFeastMarks } from './dayMarks';
import { DayTitle } from './DayTitle';

/** The head of the day screen: its feasts, and a reminder for each feast of the monastery. */
export function DayFeastCard({ day }: { day: CalendarDay }): ReactElement {
  const monasteryFeasts = useMonasteryFeastsOn(day.date);
  const [title] = listDayNames(day);
  const marks = listFeastMarks(day);

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <View>
          <AppText variant="eyebrow" color="onSurfaceVariant" align="center">
            {formatOldStyleDate(day)}
          </AppText>
          {day.weekTitle !== title && (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {day.weekTitle}
            </AppText>
          )}
        </View>
        <DayTitle role="heading" day={day} align="center" />
        {day.feasts.slice(1).map((feast) => (
          <AppText key={feast} variant="serifBody" align="center">
            {formatName(feast)}
          </AppText>
        ))}
        <OrnamentDivider />
        {marks.length > 0 && <DayBadges marks={marks} style={styles.badges} />}
      </View>
      {monasteryFeasts.map((feast) => (
        <Fragment key={feast.id}>
          <Divider />
          {(feast.title !== title || monasteryFeasts.length > 1) && (
            <AppText variant="itemTitle" style={styles.feastTitle}>
              {feast.title}
            </AppText>
          )}
          <FeastReminderRow feast={feast} />
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, padding: spacing.card },
  badges: { justifyContent: 'center', paddingTop: 0 },
  feastTitle: { paddingHorizontal: spacing.card, paddingTop: spacing.md },
});
