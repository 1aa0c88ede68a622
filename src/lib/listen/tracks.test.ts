import { buildTrack, buildTracks } from '@test/builders/track';

import { getTrackKey, selectVisibleTracks } from './tracks';

const [first, second, third] = buildTracks(3);

test("keeps the URL's extension in the key, because iOS reads the format from it", () => {
  expect(getTrackKey(first)).toMatch(/^[\w.-]+\.mp3$/);
});

test('lists a saved track that left the feed after the tracks of the feed', () => {
  expect(selectVisibleTracks([second, third], [first], true)).toEqual([second, third, first]);
});

test('lists only saved tracks offline, in the order of the feed', () => {
  expect(selectVisibleTracks([first, second, third], [third, first], false)).toEqual([
    first,
    third,
  ]);
});

test('lists a replaced recording beside the saved one that it replaces', () => {
  const replacement = buildTrack(1, { url: '/media/new.mp3' });

  expect(selectVisibleTracks([replacement], [first], true)).toEqual([replacement, first]);
});
