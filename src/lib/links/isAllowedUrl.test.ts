import { isAllowedUrl } from './isAllowedUrl';

test.each([
  'https://example.org',
  'HTTPS://example.org',
  'tel:+12025550142',
  'mailto:office@example.org',
])('allows %s', (url) => {
  expect(isAllowedUrl(url)).toBe(true);
});

test.each([
  'http://example.org',
  'javascript:alert(1)',
  'file:///a',
  'intent://a',
  'lampada://confession',
  '/media/a.jpg',
  '',
])('refuses "%s"', (url) => {
  expect(isAllowedUrl(url)).toBe(false);
});
