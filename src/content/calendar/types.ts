/** Scripture references under the label that the day screen shows beside them. */
export type ReadingsByLabel = Readonly<Record<string, readonly string[]>>;

/**
 * One row of a calendar table. Strings are ASCII only, because Hermes stores any other string as
 * UTF-16. docs/calendar.md gives the naming style.
 */
export interface Commemoration {
  /** A value of `FEAST_RANK`; 0 when absent. */
  rank?: number;
  /** The relaxation that this date gives to a fast day. */
  fastException?: 'oil' | 'fish';
  /** True on the days of general commemoration of the departed. */
  isMemorial?: boolean;
  feasts?: readonly string[];
  saints?: readonly string[];
  readings?: ReadingsByLabel;
}

/** Keyed by 'MM-DD'. */
export type CommemorationsByDate = Readonly<Record<string, Commemoration>>;

/** A commemoration kept when one of `weekdays` (0 is Sunday) falls within a range of dates. */
export interface FloatingCommemoration extends Commemoration {
  weekdays: readonly number[];
  /** Inclusive church dates as 'MM-DD'. The range may cross the new year. */
  range: readonly [first: string, last: string];
}
