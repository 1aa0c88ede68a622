import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0\u00A0KB'],
  [434_069, '434\u00A0KB'],
  [999_600, '1.0\u00A0MB'],
  [6_000_000, '6.0\u00A0MB'],
  [1_240_000_000, '1.2\u00A0GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
