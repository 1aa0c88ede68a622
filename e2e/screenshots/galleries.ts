import { overrideFeed, press, setOnline } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('galleries', async (page, capture) => {
  await page.goto('/galleries');
  await page.getByRole('heading', { name: '2026' }).waitFor();
  await capture('galleries');

  await press(page, '2025', 'radio');
  await capture('galleries-year');

  await press(page, /^Patronal feast/);
  await capture('galleries-album');

  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .nth(1)
    .click();
  await page.getByText('2 of 9').waitFor();
  await capture('galleries-viewer');

  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, 'Videos', 'tab');
  await capture('galleries-videos');

  await press(page, /^A festal peal/);
  await capture('galleries-video-playing');

  // Unlike `setOnline`, this leaves the HTTP cache enabled, which stands in for the image cache.
  await page.context().setOffline(true);
  await page.getByText('Videos need a connection').waitFor();
  await capture('galleries-videos-offline');

  await press(page, 'Photos', 'tab');
  await page.getByText(/more photos will appear/).waitFor();
  await capture('galleries-offline');

  await press(page, /^Patronal feast/);
  await capture('galleries-album-offline');
});

defineScreenshots('gallery failures', async (page, capture) => {
  await page.route('**/feed', (route) => route.abort());
  await page.route('**/media/{winter,video}-*', (route) => route.abort());
  await page.goto('/galleries');
  await page.getByText('The galleries did not load').waitFor();
  await capture('galleries-no-feed');

  await page.unroute('**/feed');
  await press(page, 'Retry');
  await press(page, 'Videos', 'tab');
  await press(page, 'Play Bells at Vespers');
  await page.getByText('The video did not play').waitFor();
  await capture('galleries-video-failed');

  await press(page, 'Photos', 'tab');
  await press(page, /^Nativity/);
  await capture('galleries-album-broken');

  await press(page, 'The monastery on Christmas Eve');
  await page.getByRole('heading', { name: 'The photo did not load' }).waitFor();
  await capture('galleries-viewer-failed');

  await press(page, 'Close');
  await press(page, 'Back');
  await setOnline(page, false);
  await page.getByRole('heading', { name: 'No saved photos' }).waitFor();
  await capture('galleries-none-saved');

  await setOnline(page, true);
  await overrideFeed(page, (feed) => ({ ...feed, version: feed.version + 1, albums: [] }));
  await page.goto('/galleries');
  await page.getByText('No albums yet').waitFor();
  await capture('galleries-empty');
});
