import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PictureHero } from '@/components/ui/PictureHero';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useCalendarDay } from '@/hooks/calendar/useCalendarDays';
import { useOpenDay } from '@/hooks/calendar/useOpenDay';
import { useMonasteryImage } from '@/hooks/feed/useMonasteryImage';
import { useToday } from '@/hooks/useToday';
import { describeDay } from '@/lib/calendar/dayLabels';

import { BothDates } from './BothDates';
import { DayBadges } from './DayBadges';
import { type DayMark, listDayMarks } from './dayMarks';
import { DayTitle } from './DayTitle';

const PICTURE_HEIGHT = 212;
const LARGE_TEXT_PICTURE_HEIGHT = 150;

function toImageMark(mark: DayMark): DayMark {
  return { ...mark, tone: mark.tone === 'rubric' ? 'rubricFilled' : 'onImage' };
}

export function TodayHero(): ReactElement {
  const { isLargeText } = useTheme();
  const day = useCalendarDay(useToday());
  const image = useMonasteryImage();
  const openDay = useOpenDay();

  return (
    <Touchable aria-label={`Today, ${describeDay(day)}`} onPress={() => openDay(day.date)}>
      <PictureHero
        source={image}
        clearHeight={isLargeText ? LARGE_TEXT_PICTURE_HEIGHT : PICTURE_HEIGHT}
        style={styles.hero}
      >
        <BothDates day={day} color="onImageAccent" />
        <DayTitle day={day} color="onImage" />
        <View style={styles.footer}>
          <DayBadges marks={listDayMarks(day).map(toImageMark)} style={styles.badges} />
          {!isLargeText && <Icon name="chevron-right" color="onImage" />}
        </View>
      </PictureHero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.hero },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: { flex: 1 },
});
