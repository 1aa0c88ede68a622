import type { IsoDate } from '@/lib/calendar/dates';

export type NameList = 'living' | 'departed';

export const NAME_LISTS: readonly NameList[] = ['living', 'departed'];

export const LIST_LABELS: Record<NameList, string> = { living: 'Living', departed: 'Departed' };

/** The part of an entry that the user edits. */
export interface NameDetails {
  list: NameList;
  name: string;
  /** One of `RANKS`, or empty. It goes with the name into requests and shared text. */
  rank: string;
  /** The private comment. It is never sent or shared. */
  note: string;
  reposeDate: IsoDate | null;
  hasReminders: boolean;
}

export interface CommemorationName extends NameDetails {
  id: string;
  /** Ascending within a list; the values can have gaps. */
  position: number;
  /** The date on which `rank` was chosen. */
  rankDate: IsoDate;
  createdAt: string;
}

export type NameLists = Record<NameList, CommemorationName[]>;
