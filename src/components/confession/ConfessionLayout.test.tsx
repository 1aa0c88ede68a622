import { QueryClient } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { loadConfessionSettings, saveLockEnabled } from '@/lib/confession/settingsRepository';
import { changeAppState } from '@test/appState';
import { NOTE_TEXT } from '@test/builders/confessionNote';
import { createServicesWithNotes, typeNote } from '@test/confession';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

const LOCKED_TITLE = 'Your notes are locked';

let services;

beforeEach(async () => {
  services = await createServicesWithNotes();
});

async function openUnlocked() {
  await renderApp({ url: '/confession', services });
  await screen.findByText(NOTE_TEXT);
}

async function openWithRefusedPrompt(url = '/confession') {
  services.deviceAuthenticator.authenticate.mockResolvedValue(false);
  await renderApp({ url, services });
}

async function leaveAndReturn() {
  await changeAppState('background');
  await changeAppState('active');
  await advanceTime();
}

async function toggleLock() {
  await press(/^Lock is/);
  await press(/Lock my notes/, 'switch');
}

/** Returns a function that serializes the app's query and mutation caches. */
function spyOnCaches() {
  const mount = jest.spyOn(QueryClient.prototype, 'mount');
  return () => {
    const queryClient = mount.mock.contexts.at(-1);
    const entries = [
      ...queryClient.getQueryCache().getAll(),
      ...queryClient.getMutationCache().getAll(),
    ];
    return JSON.stringify(entries.map((entry) => entry.state));
  };
}

test('prompts once when the section opens', async () => {
  await openUnlocked();

  expect(services.deviceAuthenticator.authenticate).toHaveBeenCalledTimes(1);
});

test.each(['/confession', '/confession/note-1'])(
  'keeps %s locked and the database closed when the prompt is refused',
  async (url) => {
    await openWithRefusedPrompt(url);

    expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(services.confessionStore.file.isOpen).toBe(false);
  },
);

test('stays locked when the lock setting cannot be read', async () => {
  await saveLockEnabled(services.database, false);
  expectLoggedErrors('Query confessionSettings');
  await services.database.runAsync('DROP TABLE confession_settings', []);

  await openWithRefusedPrompt();

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('unlocks by authentication when the lock setting cannot be read', async () => {
  expectLoggedErrors('Query confessionSettings');
  await services.database.runAsync('DROP TABLE confession_settings', []);

  await renderApp({ url: '/confession', services });

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('stays locked when the authenticator throws', async () => {
  expectLoggedErrors('Device authentication');
  services.deviceAuthenticator.isAvailable.mockRejectedValue(new Error('No activity'));
  services.deviceAuthenticator.authenticate.mockRejectedValue(new Error('No activity'));

  await renderApp({ url: '/confession', services });

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('opens with a notice on a phone that has no screen lock', async () => {
  services.deviceAuthenticator.isAvailable.mockResolvedValue(false);

  await openUnlocked();

  expect(screen.getByText('This phone has no screen lock')).toBeOnTheScreen();
  expect(services.deviceAuthenticator.authenticate).not.toHaveBeenCalled();
});

test('locks on return after the user sets a screen lock', async () => {
  services.deviceAuthenticator.isAvailable.mockResolvedValueOnce(false);
  await openUnlocked();

  await leaveAndReturn();

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('locks again in the background', async () => {
  await openUnlocked();

  await leaveAndReturn();

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(NOTE_TEXT, { includeHiddenElements: true })).toBeNull();
});

test('locks again after the user leaves the section', async () => {
  await openUnlocked();
  await press('Back');
  services.deviceAuthenticator.authenticate.mockResolvedValue(false);

  await press('My confession');

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('locks on Lock now', async () => {
  await openUnlocked();

  await press('Lock is on');
  await press('Lock now');

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('covers the screen without locking while the app is inactive', async () => {
  await openUnlocked();

  await changeAppState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();

  await changeAppState('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('blocks screen capture only inside the section', async () => {
  await openUnlocked();
  expect(services.screenCaptureBlocker.isBlocking()).toBe(true);

  await press('Back');

  expect(services.screenCaptureBlocker.isBlocking()).toBe(false);
});

test('returns to the editor with its text after a lock', async () => {
  await openUnlocked();
  await press('Write a note');
  await typeNote('Half a sentence');
  await leaveAndReturn();

  await press('Unlock');

  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

test('ignores the background state that the passcode screen causes', async () => {
  await openUnlocked();
  let resolvePrompt;
  services.deviceAuthenticator.authenticate.mockReturnValue(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  await toggleLock();

  await leaveAndReturn();

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  await act(async () => resolvePrompt(false));
});

test('keeps the lock on, and locks, when the prompt to switch it off is refused', async () => {
  await openUnlocked();
  services.deviceAuthenticator.authenticate.mockResolvedValue(false);

  await toggleLock();

  expect(await loadConfessionSettings(services.database)).toMatchObject({ isLockEnabled: true });
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('opens without a prompt after the lock is switched off', async () => {
  await openUnlocked();
  await toggleLock();
  screen.unmount();

  await openWithRefusedPrompt();

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('holds no note text in caches or open connections after a lock', async () => {
  const serializeCaches = spyOnCaches();
  await openUnlocked();
  await press(/I hurried/);
  expect(serializeCaches()).toContain(NOTE_TEXT);

  await changeAppState('background');

  expect(serializeCaches()).not.toContain(NOTE_TEXT);
  expect(services.confessionStore.file.isOpen).toBe(false);
});

test('holds no note text in caches or on disk after Clear all', async () => {
  const serializeCaches = spyOnCaches();
  await openUnlocked();
  await press(/I hurried/);
  await press('Save');

  await press('Clear all after confession');
  await press('Clear all');

  expect(serializeCaches()).not.toContain(NOTE_TEXT);
  expect(services.confessionStore.file.bytes).toBeUndefined();
});
