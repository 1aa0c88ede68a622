import type { Page } from '@playwright/test';

import { press, setOnline } from '../support/app';
import { API_URL } from '../support/environment';
import { defineScreenshots } from '../support/screenshots';

async function addNames(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a baptismal name' }).fill(text);
  await press(page, 'Add name');
}

async function submitForm(page: Page): Promise<void> {
  await press(page, /^I agree/, 'checkbox');
  await press(page, 'Submit');
}

defineScreenshots('requests', async (page, capture) => {
  await page.goto('/requests');
  await page.getByText('No requests yet').waitFor();
  await capture('requests-empty');

  await press(page, 'New request');
  await press(page, 'Repose', 'tab');
  await capture('requests-form-empty');
  await press(page, 'Import from my list');
  await capture('requests-picker-empty');
  await press(page, 'Close');

  await press(page, 'Health', 'tab');
  await addNames(page, 'Anna, Nicholas, infant Maria');
  await capture('requests-form');
  await addNames(page, 'anna, Maximilian Alexander Constantine of Thessalonica');
  await capture('requests-form-notices');
  await page.getByRole('textbox', { name: 'Add a baptismal name' }).clear();
  await page.getByText('Tick the box above to submit').scrollIntoViewIfNeeded();
  await capture('requests-form-end');
  await submitForm(page);
  await page.getByText('Your request is sent').waitFor();
  await capture('requests-sent');

  await page.route(`${API_URL}/requests`, (route) =>
    route.fulfill({ status: 422, json: { detail: [{ loc: ['body', 'names'] }] } }),
  );
  await page.goto('/requests/new');
  await press(page, 'Repose', 'tab');
  await addNames(page, 'John, Elizabeth, Peter');
  await submitForm(page);
  await page.getByText('Your request was not sent').waitFor();
  await capture('requests-failed');

  await setOnline(page, false);
  await press(page, 'My requests');
  await press(page, 'New request');
  await addNames(page, 'Michael, Sophia');
  await submitForm(page);
  await page.getByText('Your request is queued').waitFor();
  await capture('requests-queued');

  await press(page, 'My requests');
  await capture('requests-history');
  await press(page, 'Delete the request for Michael, Sophia');
  await capture('requests-delete');
});
