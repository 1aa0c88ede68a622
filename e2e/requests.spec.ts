import { expect, type Page, test } from '@playwright/test';

import { press, setOnline } from './support/app';
import { API_URL } from './support/environment';
import { findMails } from './support/mailbox';

/** All tests share one mailbox, so each uses a name of its own. */
function createUniqueName(name: string): string {
  return `${name} ${crypto.randomUUID().slice(0, 8)}`;
}

async function submitNames(page: Page, names: string[]): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a baptismal name' }).fill(names.join(', '));
  await press(page, 'Add name');
  await press(page, /^I agree/, 'checkbox');
  await press(page, 'Submit');
}

/** Opens the editor's inbox, which lists the stored requests, newest first. */
async function openInbox(page: Page): Promise<void> {
  await page.goto(`${API_URL}/admin/requests`);
  await page.getByLabel('User name').fill('editor');
  await page.getByLabel('Password').fill('lampada-dev-password');
  await press(page, 'Log in');
}

test('acceptance 6: a request submitted offline is queued, and sent after reconnecting', async ({
  page,
}) => {
  const name = createUniqueName('Anna');
  await page.goto('/requests/new');
  await setOnline(page, false);
  await submitNames(page, [name, 'Nicholas']);
  await press(page, 'My requests');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();

  await setOnline(page, true);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect.poll(() => findMails(name)).toEqual([expect.stringContaining('2. Nicholas')]);
});

test('acceptance 7: without names, Submit is disabled and a hint asks for a name', async ({
  page,
}) => {
  await page.goto('/');

  await press(page, 'Requests');

  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await expect(page.getByText('Add at least one name')).toBeVisible();
});

test('a response lost after the commit leads to one stored request and one mail', async ({
  page,
}) => {
  const name = createUniqueName('John');
  const lostStatusCodes: number[] = [];
  await page.route(
    `${API_URL}/requests`,
    async (route) => {
      lostStatusCodes.push((await route.fetch()).status());
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await page.goto('/requests/new');

  await submitNames(page, [name]);

  await expect(page.getByText('Your request is sent')).toBeVisible();
  expect(lostStatusCodes).toEqual([204]);
  await openInbox(page);
  await expect(page.getByRole('article').filter({ hasText: name })).toHaveCount(1);
  await expect.poll(() => findMails(name)).toHaveLength(1);
});

test('the server accepts a form that is at every limit', async ({ page }) => {
  const name = createUniqueName('Olga');
  const longNames = [...'abcdefghijklmnopqrs'].map((letter) => `${letter}e\u0308${'𐍈'.repeat(38)}`);
  await page.goto('/requests/new');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(` ${'🙏'.repeat(300)} `);

  await submitNames(page, [...longNames, name]);

  await expect.poll(() => findMails(`20. ${name}`)).toHaveLength(1);
});

test('a request carries no header that identifies the device', async ({ page }) => {
  const appHeaders = ['content-type', 'idempotency-key'];
  const browserHeader = /^(accept|accept-language|origin|referer|user-agent|sec-.*)$/;
  await page.goto('/requests/new');
  const outgoingRequest = page.waitForRequest(`${API_URL}/requests`);

  await submitNames(page, ['Maria']);

  const headerNames = Object.keys((await outgoingRequest).headers());
  expect(headerNames.filter((header) => !browserHeader.test(header)).sort()).toEqual(appHeaders);
});
