import { press, setClock } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('calendar', async (page, capture) => {
  await setClock(page, '2025-04-07T07:05:00');
  await page.goto('/');
  await page.getByText('Next monastery feast').waitFor();
  await capture('calendar-home');

  await page.getByRole('button', { name: /^Next monastery feast/ }).scrollIntoViewIfNeeded();
  await capture('calendar-next-feast');

  await press(page, 'Calendar', 'tab');
  await capture('calendar-month');

  await press(page, 'April 2025, choose a month');
  await capture('calendar-picker');

  await press(page, 'September');
  await capture('calendar-month-september');

  for (const [name, date] of [
    ['monastery-feast', '2025-04-25'],
    ['great-feast', '2025-10-14'],
    ['memorial', '2026-02-14'],
    ['ordinary', '2025-09-24'],
  ]) {
    await page.goto(`/calendar/${date}`);
    await page.getByRole('heading', { name: 'Readings' }).waitFor();
    await capture(`calendar-day-${name}`);
  }

  await page.getByText('Ask your priest').scrollIntoViewIfNeeded();
  await capture('calendar-day-end');

  await page.goto('/calendar/2100-01-01');
  await page.getByText('This day is not in the calendar').waitFor();
  await capture('calendar-day-unsupported');
});
