import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeProvider';
import { listDayNames } from '@/lib/calendar/dayLabels';
import type { CalendarDay } from '@/lib/calendar/types';

import { getTitleColor } from './dayMarks';

/** A longer title would take more than two lines at the display size. */
const MAX_DISPLAY_LENGTH = 48;

/** The day's principal feast or saint, as the headline of a card. */
export function DayTitle({ day, ...textProps }: AppTextProps & { day: CalendarDay }): ReactElement {
  const { isLargeText } = useTheme();
  const [title] = listDayNames(day);
  // With large text, a word such as "Transfiguration" is wider than a small phone at that size.
  const variant = isLargeText || title.length > MAX_DISPLAY_LENGTH ? 'barTitle' : 'display';

  return (
    <AppText variant={variant} color={getTitleColor(day)} {...textProps}>
      {title}
    </AppText>
  );
}
