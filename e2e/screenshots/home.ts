import { press } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('home and settings', async (page, capture) => {
  await page.goto('/');
  await page.getByText('Holy Protection Monastery').waitFor();
  await capture('home');

  await page.getByRole('button', { name: 'Contacts' }).scrollIntoViewIfNeeded();
  await capture('home-tiles');

  await press(page, 'Settings');
  await capture('settings');

  await page.getByText('No account.').scrollIntoViewIfNeeded();
  await capture('settings-end');

  await page.goto('/no-such-page');
  await page.getByText('This page is not here').waitFor();
  await capture('not-found');
});
