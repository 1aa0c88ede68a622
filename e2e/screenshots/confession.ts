import { press } from '../support/app';
import { leaveAndReturn, writeNote } from '../support/confession';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('confession', async (page, capture) => {
  await page.goto('/confession');
  await page.getByText('Start with the prompts').waitFor();
  await capture('confession-empty');

  await writeNote(page, 'I was impatient at home and did not ask forgiveness.');
  await press(page, 'Towards God');
  await press(page, 'Have I neglected my prayers?');
  await page.getByRole('textbox').fill('I hurried through evening prayers.');
  await capture('confession-editor');

  await press(page, 'Save');
  await capture('confession-prompts');

  await press(page, 'Towards God');
  await page.getByText('I was impatient at home').scrollIntoViewIfNeeded();
  await capture('confession-notes');

  await press(page, 'Lock is on');
  await capture('confession-lock-sheet');
  await press(page, 'Close');

  await leaveAndReturn(page);
  await capture('confession-locked');
  await press(page, 'Unlock');

  await press(page, 'Clear all after confession');
  await capture('confession-clear-dialog');

  await press(page, 'Clear all');
  await page.getByText('Notes erased').waitFor();
  await capture('confession-cleared');

  await press(page, 'Dismiss');
  await press(page, /Last confession/);
  await capture('confession-date-sheet');
});

defineScreenshots('confession failures', async (page, capture) => {
  async function openWithSetting(name: string, value: string): Promise<void> {
    await page.addInitScript(
      (setting) => {
        localStorage.clear();
        localStorage.setItem(setting.name, setting.value);
      },
      { name, value },
    );
    await page.goto('/confession');
  }

  await openWithSetting('deviceAuthentication', 'unavailable');
  await page.getByText('This phone has no screen lock').waitFor();
  await capture('confession-no-screen-lock');

  await openWithSetting('confessionStoreFailure', 'undecryptable');
  await page.getByText('Start afresh').scrollIntoViewIfNeeded();
  await capture('confession-undecryptable');

  await openWithSetting('confessionStoreFailure', 'unprotected');
  await page.getByText('Notes cannot be kept private here').scrollIntoViewIfNeeded();
  await capture('confession-unprotected');
});
