import { expect, test } from '@playwright/test';

import { press, setClock } from './support/app';
import { findMails } from './support/mailbox';

test('a worshipper prays, reads an article and sends a request that reaches the mailbox', async ({
  page,
}) => {
  // All tests share one mailbox.
  const firstName = `Anna ${crypto.randomUUID().slice(0, 8)}`;
  await setClock(page, '2027-02-01T07:05:00');
  await page.goto('/');

  await press(page, /Morning prayers/);
  await expect(page.getByRole('heading', { name: 'Opening prayers' })).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Monastery', 'tab');
  await press(page, /^Destroyed church/);
  await expect(page.getByRole('heading', { name: 'Built by the villages' })).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Requests');
  for (const name of [firstName, 'Nicholas']) {
    await page.getByRole('textbox', { name: 'Add a baptismal name' }).fill(name);
    await press(page, 'Add name');
  }
  await press(page, /^I agree/, 'checkbox');
  await press(page, 'Submit');

  await expect(page.getByText('Your request is sent')).toBeVisible();
  await expect
    .poll(() => findMails(firstName))
    .toEqual([expect.stringContaining(`For the health of:\n\n1. ${firstName}\n2. Nicholas`)]);
});

test('a tab opens from a screen that was pushed over another tab', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Donate');

  await press(page, 'Prayers', 'tab');

  await expect(page.getByRole('textbox', { name: 'Search the prayer book' })).toBeVisible();
});
