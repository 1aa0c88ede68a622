import { randomUUID } from 'expo-crypto';

import type { IsoDate } from '@/lib/calendar/dates';
import { formatRankedName } from '@/lib/commemoration/ranks';
import type { CommemorationName } from '@/lib/commemoration/types';
import type { PrayerRequestCreate, RequestKind } from '@/lib/feed/types';

import { MAX_NAME_COUNT, MAX_NAME_LENGTH } from './limits';
import { countCodePoints, getNameKey, quoteNames, splitNames } from './text';
import type { RequestDraft } from './types';

export function createDraft(kind: RequestKind = 'health'): RequestDraft {
  const id = randomUUID();
  return { id, kind, names: [], serviceType: '', note: '', pendingText: '', notices: [] };
}

/** A draft with the content of `request` and a new id, and therefore a new Idempotency-Key. */
export function copyToDraft(request: PrayerRequestCreate): RequestDraft {
  const { kind, names, serviceType, note } = request;
  return { ...createDraft(kind), names, serviceType, note };
}

export function isDraftEmpty({ names, pendingText, note }: RequestDraft): boolean {
  return names.length === 0 && pendingText.trim() === '' && note.trim() === '';
}

/** At least 1: a form without names shows one empty slip. */
export function countSlips(nameCount: number): number {
  return Math.max(1, Math.ceil(nameCount / MAX_NAME_COUNT));
}

export function splitIntoSlips(names: string[]): string[][] {
  return Array.from({ length: countSlips(names.length) }, (_, index) =>
    names.slice(index * MAX_NAME_COUNT, (index + 1) * MAX_NAME_COUNT),
  );
}

export function isNameTooLong(name: string): boolean {
  return countCodePoints(name) > MAX_NAME_LENGTH;
}

export function describeLongNames(names: string[]): string {
  return `Please shorten ${quoteNames(names)}. A name can have up to ${MAX_NAME_LENGTH} characters.`;
}

function describeDuplicates(names: string[]): string {
  return `Written once, not twice: ${quoteNames(names)}. If these are different people, add a rank to tell them apart, such as “infant” or “nun”.`;
}

function separateDuplicates(
  existingNames: string[],
  candidates: string[],
): { newNames: string[]; duplicates: string[] } {
  const keys = new Set(existingNames.map(getNameKey));
  const newNames: string[] = [];
  const duplicates: string[] = [];
  for (const name of candidates) {
    const key = getNameKey(name);
    (keys.has(key) ? duplicates : newNames).push(name);
    keys.add(key);
  }
  return { newNames, duplicates };
}

/** Moves the names in `pendingText` to `names`. A name that is too long or has no room stays. */
export function addPendingNames(draft: RequestDraft): RequestDraft {
  const { newNames, duplicates } = separateDuplicates(draft.names, splitNames(draft.pendingText));
  const longNames = newNames.filter(isNameTooLong);
  const validNames = newNames.filter((name) => !isNameTooLong(name));
  const freeLineCount = countSlips(draft.names.length) * MAX_NAME_COUNT - draft.names.length;
  const excessNames = validNames.slice(freeLineCount);

  return {
    ...draft,
    names: [...draft.names, ...validNames.slice(0, freeLineCount)],
    pendingText: [...longNames, ...excessNames].join(', '),
    notices: [
      longNames.length > 0 && describeLongNames(longNames),
      excessNames.length > 0 &&
        `A slip holds ${MAX_NAME_COUNT} names, so there is no room for ${quoteNames(excessNames)}. Remove a name, or clear the last line and send the rest in another request.`,
      duplicates.length > 0 && describeDuplicates(duplicates),
    ].filter((notice) => notice !== false),
  };
}

/** Adds entries of the commemoration list with their ranks, on as many slips as they need. */
export function addListedNames(
  draft: RequestDraft,
  entries: CommemorationName[],
  today: IsoDate,
): RequestDraft {
  const namesWithoutRank: string[] = [];
  const candidates = entries.map((entry) => {
    const rankedName = formatRankedName(entry, today);
    if (!isNameTooLong(rankedName)) {
      return rankedName;
    }
    namesWithoutRank.push(entry.name);
    return entry.name;
  });
  const { newNames, duplicates } = separateDuplicates(draft.names, candidates);

  return {
    ...draft,
    names: [...draft.names, ...newNames],
    notices: [
      namesWithoutRank.length > 0 &&
        `Written without the rank: ${quoteNames(namesWithoutRank)}. A rank and a name together can have up to ${MAX_NAME_LENGTH} characters.`,
      duplicates.length > 0 && describeDuplicates(duplicates),
    ].filter((notice) => notice !== false),
  };
}
