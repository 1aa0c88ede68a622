import { expect, type Page, test } from '@playwright/test';

import { press } from './support/app';

const FIRST_CAPTION = 'The monastery on Christmas Eve';
const VIEWPORT_WIDTH = 390;

async function openFirstPhoto(page: Page): Promise<void> {
  await press(page, /^Nativity at the monastery/);
  await press(page, FIRST_CAPTION);
  await expect
    .poll(() => getFullImage(page).evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(1200);
}

function getFullImage(page: Page) {
  return page.getByRole('img', { name: FIRST_CAPTION }).locator('img[src$="winter-view.jpg"]');
}

async function getScale(page: Page): Promise<number> {
  return (await getFullImage(page).boundingBox()).width / VIEWPORT_WIDTH;
}

async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(120, 420, { steps: 10 });
  await page.mouse.up();
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/galleries');
});

test('a swipe shows the next photo', async ({ page }) => {
  await openFirstPhoto(page);

  await swipeLeft(page);

  await expect(page.getByText('2 of 7')).toBeVisible();
});

test('after a double tap, a swipe pans the zoomed photo', async ({ page }) => {
  await openFirstPhoto(page);
  await page.mouse.dblclick(195, 420);
  await expect.poll(() => getScale(page)).toBe(2.5);
  const centeredBox = await getFullImage(page).boundingBox();

  await swipeLeft(page);

  await expect
    .poll(async () => (await getFullImage(page).boundingBox()).x)
    .toBeLessThan(centeredBox.x - 100);
  await expect(page.getByText('1 of 7')).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openFirstPhoto(page);
  const session = await page.context().newCDPSession(page);

  for (let radius = 30; radius <= 150; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getScale(page)).toBeGreaterThan(2);
});

test('a photo that was viewed opens offline, and other albums are hidden', async ({ page }) => {
  await openFirstPhoto(page);
  await press(page, 'Close');
  await press(page, 'Back');

  // Unlike `setOnline`, this leaves the HTTP cache enabled, which stands in for the image cache.
  await page.context().setOffline(true);

  await expect(page.getByText(/more photos will appear/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Theophany/ })).toBeHidden();
  await openFirstPhoto(page);
});

test('an album of which only thumbnails were seen is not listed offline', async ({ page }) => {
  await press(page, /^Nativity at the monastery/);
  const thumbnail = page.getByRole('button', { name: FIRST_CAPTION }).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  await press(page, 'Back');

  await page.context().setOffline(true);

  await expect(page.getByText(/No saved photos|more photos will appear/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Nativity at the monastery/ })).toBeHidden();
});

test('a video plays inline', async ({ page }) => {
  await press(page, 'Videos', 'tab');

  await press(page, 'Play Bells at Vespers');

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
