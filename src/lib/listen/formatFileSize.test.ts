import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0 KB'],
  [434_069, '434 KB'],
  [999_600, '1.0 MB'],
  [6_000_000, '6.0 MB'],
  [1_240_000_000, '1.2 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
