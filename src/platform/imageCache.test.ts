import { Image } from 'expo-image';

import { createImageCache } from './imageCache';

jest.mock('expo-file-system', () => ({ Paths: { cache: { size: 5000 } } }));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn() } }));

const CACHED_URI = 'https://monastery.example.org/media/domes.jpg';

test.each([
  [CACHED_URI, true],
  ['https://monastery.example.org/media/porch.jpg', false],
])('hasImage(%s) resolves to %s', async (uri, expected) => {
  jest
    .mocked(Image.getCachePathAsync)
    .mockImplementation(async (key) => (key === CACHED_URI ? '/cache/1f3a' : null));

  expect(await createImageCache().hasImage(uri)).toBe(expected);
});

test('getSizeBytes resolves to the size of the cache directory', async () => {
  expect(await createImageCache().getSizeBytes()).toBe(5000);
});
