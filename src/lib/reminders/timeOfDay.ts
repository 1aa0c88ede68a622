import { addDaysToDate, type IsoDate, toLocalIsoDate } from '@/lib/calendar/dates';

/** A wall-clock time as 'HH:mm'. */
export type TimeOfDay = string;

/** The time that the device's clock shows at `instant`. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return [instant.getHours(), instant.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** The instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: IsoDate, time: TimeOfDay): Date {
  // ECMAScript parses a date and time without an offset as local time.
  return new Date(`${date}T${time}:00`);
}

/**
 * The first instant after `now` at which the clock shows `time`. A day on which a daylight saving
 * change skips `time` is passed over: iOS would repeat the shifted time on every later day.
 */
export function getNextOccurrence(time: TimeOfDay, now: Date): Date {
  const today = toLocalIsoDate(now);
  const occurrence = [0, 1, 2]
    .map((dayCount) => toInstant(addDaysToDate(today, dayCount), time))
    .find((instant) => instant > now && toTimeOfDay(instant) === time);
  if (!occurrence) {
    throw new RangeError(`time must have the format HH:mm, but is "${time}".`);
  }
  return occurrence;
}
