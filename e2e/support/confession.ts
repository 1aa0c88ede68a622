import { expect, type Page } from '@playwright/test';

import { press } from './app';

export async function writeNote(page: Page, text: string): Promise<void> {
  await press(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Your note' }).fill(text);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: text })).toBeVisible();
}

/** Hides and shows the page, which the preview reports as the app's background and active states. */
export async function leaveAndReturn(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
