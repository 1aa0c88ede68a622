import type { IconName } from '@/components/ui/Icon';
import type { ColorName, Tone } from '@/constants/colors';
import { FAST_LABELS, type FastKind, getFastKind, getRankLabel } from '@/lib/calendar/dayLabels';
import type { CalendarDay } from '@/lib/calendar/types';

/** A property of a day, drawn as an icon in the grid and as a badge elsewhere. */
export interface DayMark {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const FAST_MARKS: Record<FastKind, DayMark> = {
  strict: { label: FAST_LABELS.strict, icon: 'barley', tone: 'neutral' },
  oil: { label: FAST_LABELS.oil, icon: 'water', tone: 'neutral' },
  fish: { label: FAST_LABELS.fish, icon: 'fish', tone: 'neutral' },
  dairy: { label: FAST_LABELS.dairy, icon: 'cheese', tone: 'neutral' },
  fast_free: { label: FAST_LABELS.fast_free, icon: 'white-balance-sunny', tone: 'primary' },
  none: { label: FAST_LABELS.none, icon: 'silverware-fork-knife', tone: 'neutral' },
};

export const GREAT_FEAST_MARK: DayMark = {
  label: 'Great feast',
  icon: 'orthodox-cross',
  tone: 'rubric',
};
export const MONASTERY_FEAST_MARK: DayMark = {
  label: 'Monastery feast',
  icon: 'dome',
  tone: 'primary',
};
export const MEMORIAL_MARK: DayMark = { label: 'Memorial day', icon: 'candle', tone: 'neutral' };

/** The marks of a day other than its fast. */
export function listFeastMarks(day: CalendarDay): DayMark[] {
  const rankLabel = getRankLabel(day);
  return [
    ...(rankLabel === null ? [] : [{ ...GREAT_FEAST_MARK, label: rankLabel }]),
    ...(day.monasteryFeast ? [MONASTERY_FEAST_MARK] : []),
    ...(day.isMemorial ? [MEMORIAL_MARK] : []),
  ];
}

export function listDayMarks(day: CalendarDay): DayMark[] {
  return [...listFeastMarks(day), FAST_MARKS[getFastKind(day)]];
}

/** The marks that the month grid draws: a day with no fast has no fasting icon. */
export function listGridMarks(day: CalendarDay): DayMark[] {
  return listDayMarks(day).filter((mark) => mark !== FAST_MARKS.none);
}

export function getTitleColor(day: CalendarDay): ColorName {
  return getRankLabel(day) === null ? 'onSurface' : 'rubric';
}
