import { buildEntry } from '@test/builders/commemoration';
import { buildDraft, buildNames } from '@test/builders/requests';

import { addListedNames, addPendingNames } from './draft';

const TODAY = '2027-02-01';

test('removes a duplicate and suggests a rank', () => {
  const draft = addPendingNames(buildDraft({ names: ['Anna'], pendingText: 'ANNA, John' }));

  expect(draft.names).toEqual(['Anna', 'John']);
  expect(draft.notices).toEqual([expect.stringMatching(/“ANNA”.*add a rank/)]);
});

test('leaves a name of 41 characters in the field, with a notice', () => {
  const longName = 'a'.repeat(41);

  const draft = addPendingNames(buildDraft({ names: [], pendingText: `${longName}, John` }));

  expect(draft).toMatchObject({
    names: ['John'],
    pendingText: longName,
    notices: [expect.stringContaining('up to 40 characters')],
  });
});

test.each([
  ['astral', '𐍈'],
  ['decomposed', 'e\u0308'],
])('accepts a name of 40 %s characters', (_, character) => {
  const draft = addPendingNames(buildDraft({ names: [], pendingText: character.repeat(40) }));

  expect(draft.names).toHaveLength(1);
});

test('leaves the 21st name in the field, with a notice', () => {
  const draft = addPendingNames(buildDraft({ names: [], pendingText: buildNames(21).join('\n') }));

  expect(draft).toMatchObject({
    names: buildNames(20),
    pendingText: 'Name 21',
    notices: [expect.stringContaining('no room for “Name 21”')],
  });
});

test('adds listed names with their ranks, which tell namesakes apart', () => {
  const entries = [buildEntry({ rank: 'nun' }), buildEntry({ note: 'Mother' })];

  const draft = addListedNames(buildDraft({ names: [] }), entries, TODAY);

  expect(draft).toMatchObject({ names: ['nun Anna', 'Anna'], notices: [] });
});

test('leaves out a rank that would take a name past 40 characters, with a notice', () => {
  const name = 'a'.repeat(35);

  const draft = addListedNames(
    buildDraft({ names: [] }),
    [buildEntry({ name, rank: 'priest' })],
    TODAY,
  );

  expect(draft).toMatchObject({
    names: [name],
    notices: [expect.stringContaining('without the rank')],
  });
});
