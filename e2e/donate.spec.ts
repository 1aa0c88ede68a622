import { expect, test } from '@playwright/test';

import { press } from './support/app';
import { API_URL } from './support/environment';

let donate: { payUrl: string; iban: string };

test.beforeEach(async ({ page }) => {
  ({ donate } = await (await page.request.get(`${API_URL}/feed`)).json());
  // The preview opens links with window.open. Recording its calls keeps the test off the internet.
  await page.addInitScript(() => {
    window.open = (url) => {
      sessionStorage.setItem('openedUrl', String(url));
      return null;
    };
  });
  await page.goto('/');
});

function getOpenedUrl(page): Promise<string | null> {
  return page.evaluate(() => sessionStorage.getItem('openedUrl'));
}

test('acceptance 12: Give online opens the payUrl of the feed', async ({ page }) => {
  await press(page, 'Donate');

  await press(page, 'Give online');

  await expect.poll(() => getOpenedUrl(page)).toBe(donate.payUrl);
});

test('Copy puts the IBAN on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Donate');

  await press(page, /^Copy IBAN/);

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(donate.iban);
});

test('Call opens the dialer with the number', async ({ page }) => {
  await press(page, 'Contacts');

  await press(page, 'Call +1 202 555 0142');

  await expect.poll(() => getOpenedUrl(page)).toBe('tel:+12025550142');
});
