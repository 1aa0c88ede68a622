import { fireEvent, screen } from 'expo-router/testing-library';

import { ConfessionStoreError } from '@/lib/services/confessionStore';
import { buildNote, NOTE_TEXT } from '@test/builders/confessionNote';
import { createServicesWithNotes, typeNote, writeNote } from '@test/confession';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

const PROMPT = 'Have I neglected my prayers?';

async function openConfession(notes = [buildNote()]) {
  return renderApp({ url: '/confession', services: await createServicesWithNotes(notes) });
}

async function openWithError(openError) {
  expectLoggedErrors('Query confessionNotes');
  const services = await createServicesWithNotes();
  services.confessionStore.file.openError = openError;
  return renderApp({ url: '/confession', services });
}

async function openPrompt() {
  await press('Towards God');
  await press(PROMPT);
}

test('keeps a note when the user goes back straight after typing', async () => {
  await openConfession([]);
  await press('Write a note');

  fireEvent.changeText(await screen.findByLabelText('Your note'), NOTE_TEXT);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('stores two new notes separately', async () => {
  const { confessionStore } = await openConfession([]);

  await writeNote('First');
  await writeNote('Second');

  expect(await confessionStore.listNotes()).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

test('reports a failed Clear all and keeps the notes listed', async () => {
  expectLoggedErrors('A mutation');
  const { confessionStore } = await openConfession();
  jest.spyOn(confessionStore, 'eraseAll').mockRejectedValue(new Error('Permission denied'));

  await press('Clear all after confession');
  await press('Clear all');

  expect(screen.getByText(/^The notes could not be erased/)).toBeOnTheScreen();
  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('stores the prompt with the note that it started', async () => {
  const { confessionStore } = await openConfession([]);
  await openPrompt();

  await typeNote(NOTE_TEXT);

  expect(await confessionStore.listNotes()).toMatchObject([{ prompt: PROMPT, text: NOTE_TEXT }]);
});

test('saves a prompt alone and marks it in its group', async () => {
  await openConfession([]);
  await openPrompt();

  await press('Save');

  expect(await screen.findByRole('button', { name: `${PROMPT} In my notes` })).toBeOnTheScreen();
});

test('stores nothing for a prompt that is opened and left', async () => {
  const { confessionStore } = await openConfession([]);
  await openPrompt();

  await press('Back');

  expect(await confessionStore.listNotes()).toEqual([]);
});

test('stores nothing for a blank note', async () => {
  const { confessionStore } = await openConfession([]);

  await writeNote(' \n');

  expect(await confessionStore.listNotes()).toEqual([]);
});

test('reopens an edited note with its new text', async () => {
  await openConfession();
  await press(/I hurried/);
  await typeNote('I skipped them.');
  await press('Save');

  await press(/I skipped them/);

  expect(await screen.findByDisplayValue('I skipped them.')).toBeOnTheScreen();
});

test('deletes a note after confirmation', async () => {
  await openConfession();
  await press(/I hurried/);

  await press('Delete');
  await press('Delete note');

  expect(await screen.findByText('Start with the prompts')).toBeOnTheScreen();
});

test('turns off spelling and autofill in the editor', async () => {
  await openConfession([]);

  await press('Write a note');

  expect((await screen.findByLabelText('Your note')).props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
  });
});

test('hides the selection menu while the note has text', async () => {
  await openConfession();

  await press(/I hurried/);

  expect(await screen.findByLabelText('Your note')).toHaveProp('contextMenuHidden', true);
});

test('keeps the selection menu in an empty note, for Paste', async () => {
  await openConfession([]);

  await press('Write a note');

  expect(await screen.findByLabelText('Your note')).toHaveProp('contextMenuHidden', false);
});

test('reports a failed deletion in the editor', async () => {
  expectLoggedErrors('Writing a confession note');
  const { confessionStore } = await openConfession();
  await press(/I hurried/);
  confessionStore.file.writeError = new Error('database or disk is full');

  await press('Delete');
  await press('Delete note');

  expect(screen.getByText(/^The note could not be deleted/)).toBeOnTheScreen();
});

describe('when a write fails', () => {
  async function writeOnFullDisk() {
    expectLoggedErrors('Writing a confession note');
    const { confessionStore } = await openConfession([]);
    confessionStore.file.writeError = new Error('database or disk is full');
    await writeNote(NOTE_TEXT);
  }

  test('stays in the editor with the text and the error', async () => {
    await writeOnFullDisk();

    expect(screen.getByDisplayValue(NOTE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('lists the note as unsaved after Back', async () => {
    await writeOnFullDisk();

    await press('Back');

    expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet. Open it to try again.')).toBeOnTheScreen();
  });

  test('logs no note text', async () => {
    await writeOnFullDisk();

    expect(console.error.mock.calls.flat().join()).not.toContain(NOTE_TEXT);
  });
});

test('shows the notes on Retry after a read error', async () => {
  const { confessionStore } = await openWithError(new Error('disk I/O error'));
  await screen.findByText('Your notes did not open');
  confessionStore.file.openError = null;

  await press('Retry');

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('offers a reset when the notes cannot be decrypted', async () => {
  await openWithError(new ConfessionStoreError('undecryptable', 'The key is missing.'));

  await press('Start afresh');
  await press('Erase');

  expect(await screen.findByText('Start with the prompts')).toBeOnTheScreen();
});

test('offers no editor when the store is unprotected', async () => {
  await openWithError(new ConfessionStoreError('unprotected', 'cipher_version is empty.'));

  await openPrompt();

  expect(await screen.findByText('Notes cannot be kept private here')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your note')).toBeNull();
});

test('sets the date of the last confession without clearing', async () => {
  await openConfession([]);

  await press(/Last confession/);
  await press('I confessed yesterday');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('opens the prayers before confession', async () => {
  await openConfession([]);

  await press('Prayers before confession');

  expect(screen).toHavePathnameWithParams('/prayers/occasions?prayer=before-confession');
});
