import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, TONES } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { getDateParts, getWeekday, WEEKDAY } from '@/lib/calendar/dates';
import { describeDay, isGreatFeast } from '@/lib/calendar/dayLabels';
import { formatShortMonth } from '@/lib/calendar/formatDate';
import type { CalendarDay } from '@/lib/calendar/types';

import { listGridMarks } from './dayMarks';

const MARK_SIZE = 16;

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  /** The cell is wide enough for "19 Mar". */
  isWide: boolean;
  onPress: () => void;
}

function getBackground(day: CalendarDay, isSelected: boolean): ColorName {
  if (isGreatFeast(day)) return isSelected ? 'rubric' : 'rubricContainer';
  if (isSelected) return 'primary';
  return day.fast === 'none' || day.fast === 'fast_free' ? 'surface' : 'surfaceVariant';
}

export function DayCell({ day, isToday, isSelected, isWide, onPress }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const dayNumber = getDateParts(day.date).day;
  const oldStyle = getDateParts(day.oldStyleDate);
  const showsOldStyleMonth = isWide && (dayNumber === 1 || oldStyle.day === 1);
  const isRubric = isGreatFeast(day) || getWeekday(day.date) === WEEKDAY.sunday;
  const marks = listGridMarks(day);
  const markSize = marks.length > 2 ? MARK_SIZE * 0.75 : MARK_SIZE;
  const resolveColor = (color: ColorName): ColorName => (isSelected ? 'onPrimary' : color);

  return (
    <Touchable
      aria-label={[isToday && 'Today', describeDay(day), isSelected && 'selected']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: colors[getBackground(day, isSelected)], borderColor: colors.surface },
      ]}
    >
      {isToday && (
        <View
          style={[
            styles.todayOutline,
            isSelected && styles.innerOutline,
            { borderColor: colors[resolveColor('primary')] },
          ]}
        />
      )}
      <AppText
        variant="itemTitle"
        color={resolveColor(isRubric ? 'rubric' : 'onSurface')}
        maxScale={maxTextScales.caption}
      >
        {dayNumber}
      </AppText>
      <AppText
        variant="smallCaption"
        color={resolveColor('onSurfaceVariant')}
        maxScale={maxTextScales.caption}
      >
        {showsOldStyleMonth ? `${oldStyle.day} ${formatShortMonth(oldStyle.month)}` : oldStyle.day}
      </AppText>
      <View style={styles.marks}>
        {marks.map(({ icon, tone }) => (
          <Icon
            key={icon}
            name={icon}
            size={markSize}
            color={resolveColor(TONES[tone].foreground)}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The border is the gap between cells, so the whole width of a column takes presses.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.icon,
  },
  todayOutline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radii.icon - 1 },
  innerOutline: { inset: 2, borderWidth: 1, borderRadius: radii.icon - 3 },
  marks: { flexDirection: 'row', alignItems: 'center', height: MARK_SIZE + 2 },
});
