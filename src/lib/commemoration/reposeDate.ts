import {
  buildIsoDate,
  getDateParts,
  type IsoDate,
  isSupportedDate,
  MIN_YEAR,
} from '@/lib/calendar/dates';
import { MONTH_NAMES } from '@/lib/calendar/formatDate';

/** The three inputs of a date, as typed. */
export interface DateFields {
  day: string;
  month: string;
  year: string;
}

export function toDateFields(date: IsoDate | null): DateFields {
  if (!date) {
    return { day: '', month: '', year: '' };
  }
  const { day, month, year } = getDateParts(date);
  return { day: String(day), month: String(month), year: String(year) };
}

/** 1 to 12 for a month's name or its first three or more letters; otherwise the text as a number. */
function parseMonth(text: string): number {
  const prefix = text.toLowerCase();
  const index = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix));
  return prefix.length >= 3 && index >= 0 ? index + 1 : Number(text);
}

/** Three empty fields are valid and give a null date. `error` is the user's message. */
export function parseReposeDate(
  fields: DateFields,
  today: IsoDate,
): { date: IsoDate | null; error?: string } {
  const day = fields.day.trim();
  const month = fields.month.trim();
  const year = fields.year.trim();

  if (!day && !month && !year) {
    return { date: null };
  }
  if (!day || !month || !year) {
    return { date: null, error: 'Fill in the day, month and year, or leave all three empty.' };
  }
  if (!/^\d{4}$/.test(year) || Number(year) < MIN_YEAR) {
    return { date: null, error: `Write the year in four digits, from ${MIN_YEAR} on.` };
  }
  const date = buildIsoDate(Number(year), parseMonth(month), Number(day));
  if (!isSupportedDate(date)) {
    return { date: null, error: 'There is no such date. Check the day, month and year.' };
  }
  if (date > today) {
    return { date: null, error: 'This date has not come yet.' };
  }
  return { date };
}
