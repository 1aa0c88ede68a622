import { buildEmptyFeed, buildFeed } from '@test/builders/feed';

import { listRequestTypes } from './requestTypes';

test.each([
  ['health', ['Single prayer', 'Forty days', 'One year', 'Moleben']],
  ['repose', ['Single prayer', 'Forty days', 'One year', 'Panikhida']],
])('lists the types that serve %s', (kind, expectedNames) => {
  expect(listRequestTypes(buildFeed(), kind).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['before the first feed', null],
  ['when the feed has no types', buildEmptyFeed()],
])('offers only "Single prayer" %s', (_, feed) => {
  expect(listRequestTypes(feed, 'health')).toEqual([{ name: 'Single prayer', description: '' }]);
});
