import { buildEmptyFeed, buildFeed } from '@test/builders/feed';

import { parseFeed } from './parseFeed';

test.each([
  ['the sample feed', buildFeed()],
  ['an empty feed', buildEmptyFeed()],
])('returns %s unchanged', (_name, feed) => {
  expect(parseFeed(feed)).toEqual(feed);
});

test.each([
  ['null', null],
  ['an HTML page', '<html></html>'],
  ['another JSON object', { status: 'login required' }],
  ['a feed without its contacts', buildFeed({ contacts: undefined })],
])('rejects %s', (_name, value) => {
  expect(() => parseFeed(value)).toThrow('ContentFeed');
});

test('accepts unknown fields', () => {
  expect(parseFeed(buildFeed({ announcements: [] })).version).toBe(1);
});

test('leaves out only the item that has an unknown value', () => {
  const [track] = buildFeed().tracks;

  const feed = parseFeed(buildFeed({ tracks: [{ ...track, collection: 'sermon' }, track] }));

  expect(feed.tracks).toEqual([track]);
});

test('uses the Julian calendar for an unknown calendarStyle', () => {
  expect(parseFeed(buildFeed({ calendarStyle: 'coptic' })).calendarStyle).toBe('julian');
});
