import type { IsoDate } from './dates';

export type FastLevel = 'none' | 'fish' | 'oil' | 'strict' | 'fast_free';

/** What is permitted in addition to the day's `FastLevel`. */
export type FastAllowance = 'dairy' | 'caviar' | 'wine' | 'oil';

export type FastSeason = 'great_lent' | 'apostles_fast' | 'dormition_fast' | 'nativity_fast';

export interface Fasting {
  fast: FastLevel;
  fastAllowance: FastAllowance | null;
  fastSeason: FastSeason | null;
}

export const FEAST_RANK = {
  simple: 0,
  presanctified: 1,
  sixStichera: 2,
  doxology: 3,
  polyeleos: 4,
  vigil: 5,
  great: 6,
  majorOfTheotokos: 7,
  majorOfLord: 8,
} as const;

export interface ReadingGroup {
  /** "Epistle", "Vespers", "St Basil" */
  label: string;
  references: readonly string[];
}

export interface CalendarDay extends Fasting {
  date: IsoDate;
  /** The Julian date, in both calendar styles. */
  oldStyleDate: IsoDate;
  paschaOffset: number;
  /** "3rd week after Pentecost" */
  weekTitle: string;
  /** 1 to 8; null from Lazarus Saturday to Holy Saturday. */
  tone: number | null;
  /** The highest `FEAST_RANK` of the day's commemorations. */
  feastRank: number;
  /** The principal feast is first. */
  feasts: string[];
  saints: string[];
  /** True on memorial Saturdays and Radonitsa. */
  isMemorial: boolean;
  /** Every reference of `readingGroups`, once each. */
  readings: string[];
  readingGroups: ReadingGroup[];
  monasteryFeast: boolean;
}
