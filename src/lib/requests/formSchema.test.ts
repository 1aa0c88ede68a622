import openApi from '../../../server/openapi.json';
import { findFormError } from './formSchema';
import { MAX_NAME_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

const VALID_FORM = { names: ['Anna'], note: '', hasConsent: true };

test('has the limits of the server', () => {
  expect(openApi.components.schemas.PrayerRequestCreate.properties).toMatchObject({
    names: { minItems: 1, maxItems: MAX_NAME_COUNT, items: { maxLength: MAX_NAME_LENGTH } },
    note: { maxLength: MAX_NOTE_LENGTH },
  });
});

test('accepts a note of 300 code points after trimming', () => {
  expect(findFormError({ ...VALID_FORM, note: ` ${'🙏'.repeat(300)}\n` })).toBeUndefined();
});

test.each([
  [{ names: [], hasConsent: false }, 'Add at least one name'],
  [{ names: ['a'.repeat(41)], hasConsent: false }, 'Shorten each name to 40 characters'],
  [{ note: 'a'.repeat(301), hasConsent: false }, 'Shorten the note to 300 characters'],
  [{ hasConsent: false }, 'Tick the box above to submit'],
])('reports the topmost invalid field, case %#', (overrides, expectedError) => {
  expect(findFormError({ ...VALID_FORM, ...overrides })).toBe(expectedError);
});
