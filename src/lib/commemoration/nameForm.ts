import type { IsoDate } from '@/lib/calendar/dates';
import { isNameTooLong } from '@/lib/requests/draft';
import { MAX_NAME_LENGTH } from '@/lib/requests/limits';
import { normalizeName } from '@/lib/requests/text';

import { getActiveRank, RANKS } from './ranks';
import { type DateFields, parseReposeDate, toDateFields } from './reposeDate';
import type { CommemorationName, NameDetails, NameList } from './types';

/** The editor's fields, as typed. */
export interface NameForm extends Omit<NameDetails, 'reposeDate'> {
  dateFields: DateFields;
}

export function createNameForm(
  list: NameList,
  entry: CommemorationName | undefined,
  today: IsoDate,
): NameForm {
  return {
    list,
    name: entry?.name ?? '',
    rank: entry ? getActiveRank(entry, today) : '',
    note: entry?.note ?? '',
    hasReminders: entry?.hasReminders ?? false,
    dateFields: toDateFields(entry?.reposeDate ?? null),
  };
}

function findNameError(name: string): string | undefined {
  if (name === '') {
    return 'Write the name.';
  }
  return isNameTooLong(name) ? `A name can have up to ${MAX_NAME_LENGTH} characters.` : undefined;
}

interface ParsedNameForm {
  /** Valid only when both errors are undefined. */
  details: NameDetails;
  nameError?: string;
  dateError?: string;
}

/** Leaves out what does not apply to `form.list`: a rank of the other list, a date of repose. */
export function parseNameForm(form: NameForm, today: IsoDate): ParsedNameForm {
  const { list } = form;
  const name = normalizeName(form.name);
  const dateFields = list === 'departed' ? form.dateFields : toDateFields(null);
  const { date: reposeDate, error: dateError } = parseReposeDate(dateFields, today);

  return {
    details: {
      list,
      name,
      rank: RANKS[list].includes(form.rank) ? form.rank : '',
      note: normalizeName(form.note),
      reposeDate,
      hasReminders: form.hasReminders && reposeDate !== null,
    },
    nameError: findNameError(name),
    dateError,
  };
}
