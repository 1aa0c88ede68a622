import { expect, test } from '@playwright/test';

import { press } from './support/app';
import { leaveAndReturn, writeNote } from './support/confession';

test('acceptance 11: Clear all removes both notes, also after a restart', async ({ page }) => {
  await page.goto('/');
  await press(page, 'My confession');
  await writeNote(page, 'I was impatient at home.');
  await writeNote(page, 'I was idle.');

  await press(page, 'Clear all after confession');
  await expect(page.getByText('Both notes will be erased')).toBeVisible();
  await press(page, 'Clear all');

  await expect(page.getByRole('button', { name: 'Last confession Today' })).toBeVisible();
  await expect(page.getByText(/^I was/)).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Start with the prompts')).toBeVisible();
});

test('an unfinished note survives a lock and a restart', async ({ page }) => {
  const editor = page.getByRole('textbox', { name: 'Your note' });
  await page.goto('/confession');
  await press(page, 'Write a note');
  await editor.pressSequentially('I hurried through');

  await leaveAndReturn(page);
  await expect(editor).toHaveCount(0);
  await press(page, 'Unlock');
  await expect(editor).toHaveValue('I hurried through');

  await page.goto('/confession');
  await expect(page.getByText('I hurried through')).toBeVisible();
});

test('a link to a note stays locked when authentication is refused', async ({ page }) => {
  await page.goto('/confession');
  await writeNote(page, 'I was idle.');
  await press(page, /I was idle/);
  await page.waitForURL(/confession\/./);
  await page.evaluate(() => localStorage.setItem('deviceAuthentication', 'refused'));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your notes are locked' })).toBeVisible();
  expect(await page.content()).not.toContain('I was idle.');
});
