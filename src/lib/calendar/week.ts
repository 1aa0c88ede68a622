import { WEEKDAY } from './dates';
import { formatWeekday } from './formatDate';
import { OFFSET, type LiturgicalDate } from './liturgicalDate';

const TONE_COUNT = 8;
const BRIGHT_WEEK_TONES = [1, 2, 3, 4, 5, 6, 8];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function getTone({ paschaOffset, daysSincePascha }: LiturgicalDate): number | null {
  if (paschaOffset >= OFFSET.lazarusSaturday && paschaOffset < OFFSET.pascha) return null;
  const weeksSinceThomasSunday = Math.floor(daysSincePascha / 7) - 1;
  return BRIGHT_WEEK_TONES[daysSincePascha] ?? (weeksSinceThomasSunday % TONE_COUNT) + 1;
}

function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

export function getWeekTitle(day: LiturgicalDate): string {
  const { paschaOffset, daysSincePascha } = day;
  const isSunday = day.weekday === WEEKDAY.sunday;
  const unit = isSunday ? 'Sunday' : 'week';
  // The weeks of Pascha start on a Sunday; all other weeks end on one.
  if (paschaOffset <= OFFSET.prodigalSunday || paschaOffset > OFFSET.pentecost) {
    const weekNumber = Math.ceil((daysSincePascha - OFFSET.pentecost) / 7);
    return `${formatOrdinal(weekNumber)} ${unit} after Pentecost`;
  }
  if (paschaOffset <= OFFSET.meatfareSunday) return `Meatfare ${unit}`;
  if (paschaOffset <= OFFSET.cheesefareSunday) return `Cheesefare ${unit}`;
  if (paschaOffset <= OFFSET.palmSunday) {
    const weekNumber = Math.ceil((paschaOffset - OFFSET.cheesefareSunday) / 7);
    return `${formatOrdinal(weekNumber)} ${unit} of Great Lent`;
  }
  if (paschaOffset < OFFSET.pascha) return 'Holy Week';
  if (paschaOffset === OFFSET.pascha) return 'Sunday of Pascha';
  if (paschaOffset < OFFSET.thomasSunday) return `Bright ${formatWeekday(day.date)}`;
  return `${formatOrdinal(Math.floor(paschaOffset / 7) + 1)} ${unit} of Pascha`;
}
