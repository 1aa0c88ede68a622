import { LECTIONARY } from '@/content/calendar/lectionary';

import { countDaysBetween, toCivilDate, WEEKDAY } from './dates';
import { isInDateRange, MONTH_DAY, OFFSET, type LiturgicalDate } from './liturgicalDate';
import { CYCLE_START_OFFSET, getPaschaDate } from './pascha';

// A lectionary row is identified by the offset from Pascha on which it is read when no week is
// skipped or repeated. The Sundays are numbered from Pentecost.
const LAST_MATTHEW_WEEK_SUNDAY = 126; // 11th: its week is the last with Matthew on every day
const LAST_SUNDAY_BEFORE_LUKE = 168; // 17th
const FOREFATHERS_GOSPEL_ROW = 245; // 28th
const FOREFATHERS_EPISTLE_ROW = 252; // 29th
const LAST_SUNDAY_BEFORE_ZACCHAEUS = 266; // 31st
const ZACCHAEUS_ROW = 273; // 32nd

const DATES_WITHOUT_DAILY_READINGS = ['12-24', '12-25', '12-26', '01-01', '01-05', '01-06'];

/** The offsets from Pascha, within one cycle, at which the order of the readings changes. */
interface CycleOffsets {
  sundayAfterElevation: number;
  forefathersSunday: number;
  saturdayBeforeTheophany: number;
  sundayAfterTheophany: number;
  nextPascha: number;
}

function computeCycleOffsets({ cycleYear, calendarStyle }: LiturgicalDate): CycleOffsets {
  const paschaDate = getPaschaDate(cycleYear);
  const findSundayOnOrAfter = (churchDate: string): number =>
    Math.ceil(countDaysBetween(paschaDate, toCivilDate(churchDate, calendarStyle)) / 7) * 7;
  return {
    sundayAfterElevation: findSundayOnOrAfter(`${cycleYear}-09-15`),
    forefathersSunday: findSundayOnOrAfter(`${cycleYear}-12-11`),
    saturdayBeforeTheophany: findSundayOnOrAfter(`${cycleYear}-12-31`) - 1,
    sundayAfterTheophany: findSundayOnOrAfter(`${cycleYear + 1}-01-07`),
    nextPascha: countDaysBetween(paschaDate, getPaschaDate(cycleYear + 1)),
  };
}

const cycleOffsetsCache = new Map<string, CycleOffsets>();

function getCycleOffsets(day: LiturgicalDate): CycleOffsets {
  const cacheKey = `${day.calendarStyle} ${day.cycleYear}`;
  const cycle = cycleOffsetsCache.get(cacheKey) ?? computeCycleOffsets(day);
  cycleOffsetsCache.set(cacheKey, cycle);
  return cycle;
}

function getLukanJumpDays(cycle: CycleOffsets): number {
  return LAST_SUNDAY_BEFORE_LUKE - cycle.sundayAfterElevation;
}

/**
 * The rows for the Sundays between the Sunday after Theophany and Zacchaeus: first the Gospels of
 * Luke that the Nativity displaced, then the last Sundays of Matthew.
 */
function listReserveSundayRows(cycle: CycleOffsets): number[] {
  const sundayCount = (cycle.nextPascha + CYCLE_START_OFFSET - cycle.sundayAfterTheophany) / 7 - 1;
  if (sundayCount < 2) return [];
  const rows: number[] = [];
  const firstDisplacedRow = cycle.forefathersSunday + getLukanJumpDays(cycle) + 7;
  for (let row = firstDisplacedRow; row <= LAST_SUNDAY_BEFORE_ZACCHAEUS; row += 7) rows.push(row);
  for (let weeksBack = sundayCount - rows.length - 1; weeksBack >= 0; weeksBack -= 1) {
    rows.push(LAST_SUNDAY_BEFORE_LUKE - weeksBack * 7);
  }
  return rows;
}

function getEpistleRow(paschaOffset: number, cycle: CycleOffsets): number {
  if (paschaOffset === FOREFATHERS_EPISTLE_ROW) return cycle.forefathersSunday;
  return paschaOffset >= ZACCHAEUS_ROW ? paschaOffset - cycle.nextPascha : paschaOffset;
}

function getGospelRow({ paschaOffset, weekday }: LiturgicalDate, cycle: CycleOffsets): number {
  if (paschaOffset > cycle.saturdayBeforeTheophany) {
    // After Theophany the weeks are counted backwards from the next Pascha.
    const countedBackRow = paschaOffset - cycle.nextPascha;
    if (weekday !== WEEKDAY.sunday) return countedBackRow;
    const sundayIndex = (paschaOffset - cycle.sundayAfterTheophany) / 7 - 1;
    return listReserveSundayRows(cycle)[sundayIndex] ?? countedBackRow;
  }
  if (paschaOffset > cycle.sundayAfterElevation) {
    // The Lukan jump: Luke always starts on the Monday after the Sunday after the Elevation.
    const lukanJumpDays = getLukanJumpDays(cycle);
    const row = paschaOffset + lukanJumpDays;
    return row === FOREFATHERS_GOSPEL_ROW ? cycle.forefathersSunday + lukanJumpDays : row;
  }
  if (paschaOffset > LAST_SUNDAY_BEFORE_LUKE) {
    // After an early Pascha, weeks of Matthew are repeated until Luke may start.
    return LAST_MATTHEW_WEEK_SUNDAY - (cycle.sundayAfterElevation - paschaOffset);
  }
  return paschaOffset;
}

/** The lectionary is cyclic: the rows before Zacchaeus are the last weeks after Pentecost. */
function getLectionaryRow(row: number): (typeof LECTIONARY)[number] | undefined {
  return LECTIONARY[(row - CYCLE_START_OFFSET + LECTIONARY.length) % LECTIONARY.length];
}

/** True when the readings of a feast or of a floating day replace the daily ones. */
export function omitsDailyReadings({ monthDay, weekday, paschaOffset }: LiturgicalDate): boolean {
  if (weekday === WEEKDAY.sunday) {
    // After an early start of the next cycle, its Sundays keep their readings.
    return paschaOffset > OFFSET.pascha && isInDateRange(monthDay, '12-11', '01-13');
  }
  if (DATES_WITHOUT_DAILY_READINGS.includes(monthDay)) return true;
  if (weekday !== WEEKDAY.saturday) return false;
  if (monthDay === MONTH_DAY.annunciation) return paschaOffset < OFFSET.lazarusSaturday;
  return monthDay === '01-07';
}

export function getDailyReadings(day: LiturgicalDate): {
  epistle: string | null;
  gospel: string | null;
} {
  const cycle = getCycleOffsets(day);
  return {
    epistle: getLectionaryRow(getEpistleRow(day.paschaOffset, cycle))?.[0] ?? null,
    gospel: getLectionaryRow(getGospelRow(day, cycle))?.[1] ?? null,
  };
}
