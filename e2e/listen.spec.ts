import { expect, type Page, test } from '@playwright/test';

import { press, setOnline } from './support/app';
import { API_URL } from './support/environment';

const CHOIR_URL = '/listen?collection=choir';

/** The elapsed time comes from the audio element, so it advances only while audio is decoded. */
async function expectAudioToAdvance(page: Page) {
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:0[2-9] of/,
    { timeout: 15_000 },
  );
}

test('acceptance 10: a downloaded track plays offline, and deleting it frees its size', async ({
  page,
}) => {
  await page.goto(CHOIR_URL);
  await press(page, /^Download Cherubic Hymn/);
  const savedStatus = await page.getByText(/^Saved · /).innerText();
  const listedSize = savedStatus.replace('Saved · ', '');

  await setOnline(page, false);
  await page.goto('/settings');
  await expect(page.getByText(`1 saved recording · ${listedSize}`)).toBeVisible();

  await page.goto(CHOIR_URL);
  await expect(page.getByText('Offline — showing saved items')).toBeVisible();
  await press(page, /^Play Cherubic Hymn/);
  await press(page, /^Open the player/);
  await expectAudioToAdvance(page);

  await press(page, 'Delete');
  await expect(page.getByText(`This frees ${listedSize}.`)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Listen offline')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText('No saved recordings')).toBeVisible();
});

test('a stream seeks to its end and the next track starts', async ({ page }) => {
  await page.goto(CHOIR_URL);
  await press(page, 'Play all');
  await press(page, /^Open the player/);
  await expectAudioToAdvance(page);

  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.95, y: height / 2 } });

  await expect(page.getByText('Choir · 2 of 5')).toBeVisible({ timeout: 15_000 });
  await expectAudioToAdvance(page);
});

test('a stream that fails says so and plays on a retry', async ({ page }) => {
  const mediaUrl = `${API_URL}/media/*.mp3`;
  await page.route(mediaUrl, (route) => route.fulfill({ status: 404 }));
  await page.goto(CHOIR_URL);
  await press(page, 'Play all');
  await press(page, /^Open the player/);
  await expect(page.getByText('This recording could not play')).toBeVisible();

  await page.unroute(mediaUrl);
  await press(page, 'Try again');

  await expectAudioToAdvance(page);
});
