import { expect, type Page, test } from '@playwright/test';

import { press, setClock, setOnline } from './support/app';

const SEVENTH_PRAYER_VERSE = 'paragraph-prayer-7.5';

// A position must still hold after the reader has mounted the rest of the text and saved it.
const SETTLE_DURATION_MS = 700;

/** The test id of the paragraph that lies just below the top edge of the text. */
function getFirstParagraph(page: Page) {
  return page.getByTestId('prayer-text').evaluate((list) => {
    const probeY = list.getBoundingClientRect().top + 20;
    return [...list.querySelectorAll('[data-testid^="paragraph-"]')]
      .find((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        return top <= probeY && bottom > probeY;
      })
      ?.getAttribute('data-testid');
  });
}

async function expectFirstParagraph(page: Page, testId: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await expect.poll(() => getFirstParagraph(page)).toBe(testId);
}

async function scrollToSeventhPrayer(page: Page) {
  await page.goto('/prayers/morning');
  const verse = page.getByTestId(SEVENTH_PRAYER_VERSE);
  // The verse can reach the top only when a screenful of text is mounted after it.
  const laterPrayer = page.getByTestId('paragraph-prayer-9.0');
  while ((await laterPrayer.count()) === 0) {
    // mouse.wheel() returns before it scrolls, and could move the text after the verse is aligned.
    await page.getByTestId('prayer-text').evaluate((list) => list.scrollBy(0, 500));
  }
  await verse.evaluate((row) => row.scrollIntoView());
  await expectFirstParagraph(page, SEVENTH_PRAYER_VERSE);
}

async function pressUntilDisabled(page: Page, name: string) {
  while (await page.getByRole('button', { name }).isEnabled()) {
    await press(page, name);
  }
}

test.beforeEach(({ page }) => setClock(page, '2027-02-01T07:05:00'));

test('acceptance 1: the morning prayers open on a fresh install in airplane mode', async ({
  page,
}) => {
  await setOnline(page, false);
  await page.goto('/');

  await press(page, 'Prayers', 'tab');
  await press(page, /^Morning/);

  await expect(page.getByText('In the name of the Father')).toBeInViewport();
});

test('the same paragraph stays first from 100% to 200% to 80%', async ({ page }) => {
  await scrollToSeventhPrayer(page);
  await press(page, 'Text');

  await pressUntilDisabled(page, 'Larger text');
  await expectFirstParagraph(page, SEVENTH_PRAYER_VERSE);

  await pressUntilDisabled(page, 'Smaller text');
  await expectFirstParagraph(page, SEVENTH_PRAYER_VERSE);
});

test('the same paragraph stays first after rotation', async ({ page }) => {
  await scrollToSeventhPrayer(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expectFirstParagraph(page, SEVENTH_PRAYER_VERSE);
});

test('the same paragraph is first after a restart and Continue', async ({ page }) => {
  await scrollToSeventhPrayer(page);

  await page.goto('/');
  await press(page, /^Continue/);

  await expectFirstParagraph(page, SEVENTH_PRAYER_VERSE);
});

test('a search result opens with its paragraph first', async ({ page }) => {
  await page.goto('/prayers');
  await page.getByRole('textbox').fill('threefold sun');

  await press(page, /Seventh prayer/);

  await expectFirstParagraph(page, 'paragraph-prayer-7.5');
});

test('a link into a long section can be scrolled back to the previous prayer', async ({ page }) => {
  await page.goto('/prayers/before-communion?prayer=prayer-11');
  await expectFirstParagraph(page, 'paragraph-prayer-11.0');

  await page.getByTestId('paragraph-prayer-10.0').evaluate((row) => row.scrollIntoView());

  await expect(page.getByRole('button', { name: 'Bookmark Tenth prayer' })).toBeVisible();
});

test('the last prayer of a section can be bookmarked', async ({ page }) => {
  await page.goto('/prayers/evening?prayer=before-sleep');

  await expectFirstParagraph(page, 'paragraph-before-sleep.0');

  await expect(page.getByRole('button', { name: 'Bookmark On going to sleep' })).toBeVisible();
});
