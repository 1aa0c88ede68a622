import { expect, type Page, test } from '@playwright/test';

import { press, setClock } from './support/app';

async function openCalendar(page: Page) {
  await setClock(page, '2025-01-15T12:00:00');
  await page.goto('/calendar');
}

test('acceptance 5: Pascha is marked on 20 April 2025 and on 5 May 2024', async ({ page }) => {
  const paschaCell = page.getByRole('button', { name: /Holy Pascha/ });
  await openCalendar(page);

  await press(page, /choose a month/);
  await press(page, 'April');
  await expect(paschaCell).toHaveAccessibleName(/^Sunday 20 April/);

  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, /choose a month/);
  await press(page, 'Previous year');
  await press(page, 'May');
  await expect(paschaCell).toHaveAccessibleName(/^Sunday 5 May/);
});

test('a swipe to the left shows the next month and selects its first day', async ({ page }) => {
  await openCalendar(page);
  await page.getByRole('button', { name: /^Friday 17 January/ }).hover();

  await page.mouse.down();
  await page.mouse.move(60, 260, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Open Saturday 1 February/ })).toBeVisible();
});

test('Back from a day returns to the month that opened it', async ({ page }) => {
  await openCalendar(page);
  await press(page, 'Next month');
  await press(page, /^Open Saturday 1 February/);
  await press(page, 'Next day');

  await press(page, 'Back');

  await expect(page.getByRole('button', { name: /^February 2025/ })).toBeVisible();
});

test.describe('at UTC+13', () => {
  test.use({ timezoneId: 'Pacific/Tongatapu' });

  test('Home changes to the next day at midnight', async ({ page }) => {
    const hero = page.getByRole('button', { name: /^Today,/ });
    await page.clock.install({ time: new Date('2025-04-07T23:50:00+13:00') });
    await page.goto('/');
    await expect(hero).toHaveAccessibleName(/Monday 7 April, 25 March old style/);

    await page.clock.fastForward('11:00');

    await expect(hero).toHaveAccessibleName(/Tuesday 8 April, 26 March old style/);
  });
});
