import type { IsoDate } from '@/lib/calendar/dates';
import { formatDayMonthYear } from '@/lib/calendar/formatDate';
import { getNameKey, LINE_BREAK, normalizeName, splitNames } from '@/lib/requests/text';

import { getActiveRank, RANKS } from './ranks';
import { parseReposeDate } from './reposeDate';
import {
  type CommemorationName,
  LIST_LABELS,
  NAME_LISTS,
  type NameDetails,
  type NameList,
  type NameLists,
} from './types';

const TITLE = 'My commemoration list';

const NUMBERED_LINE = /^\d+\. (.+)$/;
const DATE_SUFFIX = /^(.+) † (\d{1,2}) (\w+) (\d{4})$/;
const RANK_SUFFIX = /^(.+) \(([^()]+)\)$/;

function formatEntry(entry: CommemorationName, today: IsoDate): string {
  const rank = getActiveRank(entry, today);
  const rankSuffix = rank ? ` (${rank})` : '';
  const dateSuffix = entry.reposeDate ? ` † ${formatDayMonthYear(entry.reposeDate)}` : '';
  return entry.name + rankSuffix + dateSuffix;
}

/** Both lists, as lines like "1. John (priest) † 29 January 2011". Comments are left out. */
export function formatListText(lists: NameLists, today: IsoDate): string {
  const sections = NAME_LISTS.filter((list) => lists[list].length > 0).map((list) => {
    const lines = lists[list].map((entry, index) => `${index + 1}. ${formatEntry(entry, today)}`);
    return [LIST_LABELS[list], ...lines].join('\n');
  });
  return [TITLE, ...sections].join('\n\n');
}

/** A suffix that is not a valid date or rank for `list` stays part of the name. */
function parseEntry(text: string, list: NameList, today: IsoDate): NameDetails {
  const [, textBeforeDate = '', day = '', month = '', year = ''] = DATE_SUFFIX.exec(text) ?? [];
  const reposeDate = list === 'departed' ? parseReposeDate({ day, month, year }, today).date : null;
  const rankedName = reposeDate ? textBeforeDate : text;
  const [, textBeforeRank = '', rankText = ''] = RANK_SUFFIX.exec(rankedName) ?? [];
  const rank = RANKS[list].find((knownRank) => knownRank === rankText.toLowerCase()) ?? '';
  const name = rank ? textBeforeRank : rankedName;
  return { list, name, rank, note: '', reposeDate, hasReminders: false };
}

function findHeadingList(line: string): NameList | undefined {
  const heading = line.replace(/:$/, '').toLowerCase();
  return NAME_LISTS.find((list) => LIST_LABELS[list].toLowerCase() === heading);
}

/** Reads the output of `formatListText` or a plain list. Names above any heading go to `defaultList`. */
export function parseListText(text: string, defaultList: NameList, today: IsoDate): NameDetails[] {
  let headingList: NameList | undefined;

  return text.split(LINE_BREAK).flatMap((rawLine) => {
    const line = normalizeName(rawLine);
    if (line === TITLE || findHeadingList(line)) {
      headingList = findHeadingList(line);
      return [];
    }
    // A numbered line under a heading is one entry, even when the name contains a comma.
    const numberedEntry = headingList && NUMBERED_LINE.exec(line)?.[1];
    const entries = numberedEntry ? [numberedEntry] : splitNames(rawLine);
    return entries.map((entry) => parseEntry(entry, headingList ?? defaultList, today));
  });
}

function getEntryKey({ list, name, rank, reposeDate }: NameDetails): string {
  return JSON.stringify([list, getNameKey(name), rank, reposeDate]);
}

/** Each existing entry cancels one equal imported name, so importing a text twice adds nothing. */
export function omitExistingNames(
  names: NameDetails[],
  lists: NameLists,
  today: IsoDate,
): NameDetails[] {
  const unmatchedCounts = new Map<string, number>();
  for (const entry of [...lists.living, ...lists.departed]) {
    const key = getEntryKey({ ...entry, rank: getActiveRank(entry, today) });
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  return names.filter((details) => {
    const key = getEntryKey(details);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount <= 0;
  });
}
