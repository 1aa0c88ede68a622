import {
  addDaysToDate,
  buildIsoDate,
  countDaysInMonth,
  getDateParts,
  type IsoDate,
} from '@/lib/calendar/dates';

export interface MemorialDay {
  label: '3rd day' | '9th day' | '40th day' | 'Anniversary';
  date: IsoDate;
}

/** The day of repose is day 1. */
function getNumberedDay(reposeDate: IsoDate, dayNumber: number): IsoDate {
  return addDaysToDate(reposeDate, dayNumber - 1);
}

export function isWithinFortyDays(reposeDate: IsoDate, today: IsoDate): boolean {
  return today <= getNumberedDay(reposeDate, 40);
}

/** The anniversary of 29 February is 28 February in a common year. */
function getAnniversary(reposeDate: IsoDate, year: number): IsoDate {
  const { month, day } = getDateParts(reposeDate);
  return buildIsoDate(year, month, Math.min(day, countDaysInMonth(year, month)));
}

function getNextAnniversary(reposeDate: IsoDate, fromDate: IsoDate): IsoDate {
  const year = Math.max(getDateParts(fromDate).year, getDateParts(reposeDate).year + 1);
  const anniversary = getAnniversary(reposeDate, year);
  return anniversary >= fromDate ? anniversary : getAnniversary(reposeDate, year + 1);
}

/** The 3rd, 9th and 40th day, past or not, and the first anniversary on or after `fromDate`. */
export function listMemorialDays(reposeDate: IsoDate, fromDate: IsoDate): MemorialDay[] {
  return [
    { label: '3rd day', date: getNumberedDay(reposeDate, 3) },
    { label: '9th day', date: getNumberedDay(reposeDate, 9) },
    { label: '40th day', date: getNumberedDay(reposeDate, 40) },
    { label: 'Anniversary', date: getNextAnniversary(reposeDate, fromDate) },
  ];
}

/** All four memorial days until the 40th day; after it, only the next anniversary. */
export function listCurrentMemorialDays(reposeDate: IsoDate, today: IsoDate): MemorialDay[] {
  const days = listMemorialDays(reposeDate, today);
  return isWithinFortyDays(reposeDate, today) ? days : days.filter(({ date }) => date >= today);
}
