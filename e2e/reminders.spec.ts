import { expect, type Page, test } from '@playwright/test';

import { press, setClock } from './support/app';
import { advanceToNotification, answerPermissionPrompt, pickTime } from './support/reminders';

/** Opens Settings on a fresh install, with the clock running from `localTime`. */
async function openSettings(page: Page, localTime: string) {
  await setClock(page, localTime);
  await page.goto('/');
  await page.getByText('Holy Protection Monastery').waitFor();
  await press(page, 'Settings');
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 8: tapping the notification set for a minute from now opens the morning prayers', async ({
  page,
}) => {
  await openSettings(page, '2027-02-01T07:00:00');
  answerPermissionPrompt(page, true);
  await setClock(page, '2027-02-01T07:05:00');
  await pickTime(page, 'Morning prayers', '07:06');
  await setVisibility(page, 'hidden');

  await advanceToNotification(page, 'prayer-morning', '2027-02-01T07:05:59');
  await press(page, 'Notification: Morning prayers');
  await setVisibility(page, 'visible');

  await expect(page).toHaveURL('/prayers/morning');
  await expect(page.getByText(/name of the Father/).first()).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL('/');
});

test('in the foreground a banner opens the evening prayers', async ({ page }) => {
  await openSettings(page, '2027-02-01T20:00:00');
  answerPermissionPrompt(page, true);
  await press(page, 'Evening prayers', 'switch');

  await advanceToNotification(page, 'prayer-evening', '2027-02-01T21:00:00');
  await press(page, 'Open');

  await expect(page).toHaveURL('/prayers/evening');
  await expect(page.getByText('It is 21:00')).toBeHidden();
});

test('a feast notification opens its day', async ({ page }) => {
  await openSettings(page, '2027-10-14T07:00:00');
  answerPermissionPrompt(page, true);
  await press(page, /^Feast notifications/, 'switch');

  await advanceToNotification(page, 'feast-2027-10-14-protection', '2027-10-14T08:00:00');
  await press(page, /^Notification: Protection/);

  await expect(page).toHaveURL('/calendar/2027-10-14');
  await expect(page.getByRole('switch', { name: /Remind me/ })).toBeChecked();
});

test('a time stored without the permission fires once it is granted', async ({ page }) => {
  await openSettings(page, '2027-02-01T06:00:00');
  answerPermissionPrompt(page, false);
  await press(page, 'Morning prayers', 'switch');
  const notice = page.getByRole('button', { name: /^Notifications off — open system settings/ });
  await notice.waitFor();

  answerPermissionPrompt(page, true);
  await notice.click();
  await expect(notice).toBeHidden();
  await advanceToNotification(page, 'prayer-morning', '2027-02-01T07:00:00');

  await expect(page.getByText('It is 07:00')).toBeVisible();
});
