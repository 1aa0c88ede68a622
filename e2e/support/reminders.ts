import type { Page } from '@playwright/test';

import { press, setClock } from './app';

/** Answers the preview's next permission prompt. */
export function answerPermissionPrompt(page: Page, isAllowed: boolean): void {
  page.once('dialog', (dialog) => (isAllowed ? dialog.accept() : dialog.dismiss()));
}

/** Waits until the notification `id` is scheduled, and then moves the clock to `localTime`. */
export async function advanceToNotification(
  page: Page,
  id: string,
  localTime: string,
): Promise<void> {
  await page.locator(`body[data-pending-notifications~="${id}"]`).waitFor({ state: 'attached' });
  await setClock(page, localTime);
}

/** Picks `time` for the row of Settings with this title. */
export async function pickTime(page: Page, title: string, time: string): Promise<void> {
  await press(page, new RegExp(`^${title} time`));
  await page.getByLabel('Time', { exact: true }).fill(time);
  await press(page, 'Save');
}
