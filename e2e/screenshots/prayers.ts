import { press, setClock } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('prayer book', async (page, capture) => {
  await page.goto('/prayers');
  await page.getByText('Daily rule', { exact: true }).waitFor();
  await capture('prayers');

  await page.getByRole('textbox').fill('lover of mankind');
  await capture('prayers-search');
  await page.getByRole('textbox').fill('xylophone');
  await capture('prayers-no-match');
  await press(page, 'Clear the search');

  await page.getByRole('button', { name: 'About this translation' }).scrollIntoViewIfNeeded();
  await capture('prayers-end');

  await press(page, 'About this translation');
  await capture('prayers-about');
  await press(page, 'Back');

  await press(page, /^Canons/);
  await capture('prayers-canons');
  await press(page, /^Canon of Repentance/);
  await capture('reader-canon');

  await page.goto('/prayers/matins');
  await page.getByText('This prayer is not in the prayer book').waitFor();
  await capture('reader-not-found');
});

defineScreenshots('reader', async (page, capture) => {
  await page.goto('/prayers/evening');
  await page.getByRole('heading', { name: 'Opening prayers' }).waitFor();
  await capture('reader');

  await press(page, 'Bookmark Opening prayers');
  await press(page, 'Text');
  await capture('reader-text-sheet');
  await press(page, 'Close');

  await press(page, 'Contents');
  await capture('reader-contents');
  await press(page, 'The Lord’s Prayer');
  await press(page, 'Bookmark The Lord’s Prayer');
  await capture('reader-bookmarked');

  await page.goto('/');
  await page.getByRole('button', { name: /^Continue/ }).scrollIntoViewIfNeeded();
  await capture('home-continue');

  await press(page, 'Prayers', 'tab');
  await page.getByRole('button', { name: /^The Lord’s Prayer/ }).scrollIntoViewIfNeeded();
  await capture('prayers-bookmarks');

  await page.goto('/prayers/akathist-theotokos?prayer=ikos-1');
  await page.getByRole('heading', { name: 'Ikos 1' }).waitFor();
  await capture('reader-akathist');

  await page.goto('/prayers/evening?prayer=before-sleep');
  await page.getByRole('heading', { name: 'On going to sleep' }).waitFor();
  await capture('reader-end');

  await setClock(page, '2027-05-03T07:05:00');
  await page.goto('/prayers/morning');
  await page.getByRole('heading', { name: 'Paschal Hours' }).waitFor();
  await capture('reader-bright-week');
});
