import { array, boolean, object, string, ValidationError } from 'yup';

import { isNameTooLong, splitIntoSlips } from './draft';
import { MAX_NAME_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { countCodePoints, normalizeNote } from './text';

export const LONG_NOTE_MESSAGE = `Shorten the note to ${MAX_NOTE_LENGTH} characters`;

// yup's own `max` for strings counts UTF-16 units; the server counts code points.
const nameSchema = string()
  .required()
  .test('length', `Shorten each name to ${MAX_NAME_LENGTH} characters`, (name) => {
    return !isNameTooLong(name);
  });

const formSchema = object({
  slips: array(array(nameSchema).min(1, 'Add at least one name').max(MAX_NAME_COUNT)),
  note: string().test('length', LONG_NOTE_MESSAGE, (note = '') => {
    return countCodePoints(normalizeNote(note)) <= MAX_NOTE_LENGTH;
  }),
  hasConsent: boolean().isTrue('Tick the box above to submit'),
});

interface FormValues {
  names: string[];
  note: string;
  hasConsent: boolean;
}

/** The message for the topmost field that blocks Submit; undefined for a valid form. */
export function findFormError({ names, note, hasConsent }: FormValues): string | undefined {
  try {
    const values = { slips: splitIntoSlips(names), note, hasConsent };
    formSchema.validateSync(values, { abortEarly: false });
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.errors[0];
    }
    throw error;
  }
}
