import { overrideFeed, press, setOnline } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('donate', async (page, capture) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/donate');
  await page.getByText('Give online').waitFor();
  await capture('donate');

  await page.getByText('Reference').scrollIntoViewIfNeeded();
  await press(page, /^Copy IBAN/);
  await capture('donate-copied');

  await setOnline(page, false);
  await page.getByText('You are offline').scrollIntoViewIfNeeded();
  await capture('donate-offline');
});

defineScreenshots('donate with no details', async (page, capture) => {
  await overrideFeed(page, (feed) => ({
    ...feed,
    donate: Object.fromEntries(Object.keys(feed.donate).map((name) => [name, ''])),
  }));
  await page.goto('/donate');
  await page.getByText('No donation details yet').scrollIntoViewIfNeeded();
  await capture('donate-empty');
});
