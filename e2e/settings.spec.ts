import { expect, type Page, test } from '@playwright/test';

import { press, setOnline } from './support/app';

const NIGHT_TEXT_COLOR = 'rgb(236, 230, 222)';

function getOpeningParagraph(page: Page) {
  return page.getByText(/^For generations its bell/);
}

async function openArticle(page: Page): Promise<void> {
  await press(page, 'About the monastery');
  await press(page, /^Destroyed church/);
}

test('acceptance 3: at 150% the body of an article is 1.5 times its default size', async ({
  page,
}) => {
  await page.goto('/articles/destroyed_church');
  await expect(getOpeningParagraph(page)).toHaveCSS('font-size', '18px');
  await page.goto('/settings');

  for (let percent = 100; percent < 150; percent += 10) {
    await press(page, 'Larger text');
  }
  await press(page, 'Back');
  await openArticle(page);

  await expect(getOpeningParagraph(page)).toHaveCSS('font-size', '27px');
});

test('acceptance 4: choosing Night switches every screen without a restart', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Settings');

  await press(page, 'Night', 'radio');

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    NIGHT_TEXT_COLOR,
  );
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Lampada' })).toHaveCSS('color', NIGHT_TEXT_COLOR);
  await openArticle(page);
  await expect(getOpeningParagraph(page)).toHaveCSS('color', NIGHT_TEXT_COLOR);
});

test('an article keeps its images after a restart offline', async ({ page }) => {
  await page.goto('/articles/destroyed_church');
  await page.getByText('Saved for offline').waitFor();
  await setOnline(page, false);

  await page.reload();

  const image = page.getByRole('img', { name: /old engraving/ }).first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});
