import { press } from '../support/app';
import { advanceToNotification, answerPermissionPrompt } from '../support/reminders';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('reminders', async (page, capture) => {
  const scrollToReminders = () =>
    page
      .getByRole('heading', { name: 'Reminders' })
      .evaluate((heading) => heading.scrollIntoView());

  await page.goto('/settings');
  await scrollToReminders();
  await capture('reminders-off');

  await press(page, /^Evening prayers time/);
  await capture('reminders-time');

  answerPermissionPrompt(page, false);
  await press(page, 'Save');
  await press(page, /^Feast notifications/, 'switch');
  await scrollToReminders();
  await capture('reminders-denied');

  await page.goto('/calendar/2027-10-14');
  await page.getByRole('button', { name: /^Notifications off/ }).scrollIntoViewIfNeeded();
  await capture('reminders-feast-denied');

  answerPermissionPrompt(page, true);
  await press(page, /^Notifications off/);
  await capture('reminders-feast');

  await page.goto('/settings');
  await scrollToReminders();
  await capture('reminders-on');

  await advanceToNotification(page, 'prayer-evening', '2027-04-07T21:00:00');
  await page.getByText('It is 21:00').waitFor();
  await capture('reminders-banner');
});
