import { buildEntry } from '@test/builders/commemoration';

import { formatRankedName } from './ranks';

test.each([
  [{ reposeDate: '2011-01-29' }, '2011-03-09', 'newly departed Anna'],
  [{ reposeDate: '2011-01-29' }, '2011-03-10', 'Anna'],
  [{ reposeDate: '2011-01-29', rank: 'nun' }, '2011-03-09', 'newly departed nun Anna'],
  [{ reposeDate: '2011-01-29', rank: 'nun' }, '2011-03-10', 'nun Anna'],
  [{ reposeDate: '2011-01-29', rank: 'newly departed' }, '2011-03-10', 'Anna'],
  [{ rankDate: '2011-01-29', rank: 'newly departed' }, '2011-03-09', 'newly departed Anna'],
  [{ rankDate: '2011-01-29', rank: 'newly departed' }, '2011-03-10', 'Anna'],
])('writes %j on %s as "%s"', (overrides, today, expectedText) => {
  expect(formatRankedName(buildEntry({ list: 'departed', ...overrides }), today)).toBe(
    expectedText,
  );
});
