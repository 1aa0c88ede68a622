import { press } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const SHARED_TEXT = `Living
1. Seraphim (priest)
2. Anna
3. Nicholas (ill)
4. Maria (infant)
5. Michael (travelling)
6. Sophia
7. Catherine

Departed
1. Elizabeth (nun) † 29 January 2011
2. Peter`;

const FURTHER_NAMES =
  'Andrew, Barbara, Basil, Cyril, Daniel, Elias, Eugenia, George, Helen, Irene, James, Julia, Luke, Mark, Natalia, Olga, Paul';

defineScreenshots('commemoration', async (page, capture) => {
  await page.goto('/commemoration');
  await page.getByText('Add the first name').waitFor();
  await capture('commemoration-empty');

  await press(page, 'Add a name');
  await press(page, 'Rank: None');
  await capture('commemoration-add');
  await press(page, 'Close');

  await press(page, 'Import names');
  await page.getByRole('textbox', { name: 'Names' }).fill(SHARED_TEXT);
  await capture('commemoration-import');
  await press(page, 'Back');
  await capture('commemoration-import-discard');
  await press(page, 'Keep');
  await press(page, 'Add 9 names');
  await press(page, 'Dismiss');

  await press(page, 'Edit Anna');
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Mother');
  await capture('commemoration-edit');
  await press(page, 'Close');
  await capture('commemoration-discard');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await page.getByText('Edit name').waitFor({ state: 'detached' });
  await capture('commemoration-living');

  await press(page, /^Edit Nicholas/);
  await press(page, 'Move to Departed');
  await page.getByRole('textbox', { name: 'Day' }).fill('2');
  await page.getByRole('textbox', { name: 'Month' }).fill('4');
  await page.getByRole('textbox', { name: 'Year' }).fill('2027');
  await press(page, /^Remind me/, 'switch');
  await capture('commemoration-move');
  await press(page, 'Save');
  await page.getByText('For rest with the saints').waitFor();
  await page.getByText('40th day').scrollIntoViewIfNeeded();
  await capture('commemoration-departed');

  await press(page, /^Living/, 'tab');
  await press(page, 'Import names');
  await page.getByRole('textbox', { name: 'Names' }).fill(FURTHER_NAMES);
  await press(page, 'Add 17 names');
  await press(page, 'Dismiss');
  await press(page, 'Send as request');
  await press(page, 'Select all', 'checkbox');
  await capture('commemoration-picker');
  await press(page, 'Add 23 names');
  await press(page, 'Next slip');
  await capture('commemoration-slips');
});
