import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { typeNote } from './confession';
import { createFakeServices } from './fakes/services';
import { advanceTime, press, renderApp } from './renderApp';

const SECRET_TEXT = 'Words meant for the priest alone';

async function startNote(services = undefined) {
  const appServices = await renderApp({ url: '/confession', services });
  await press('Write a note');
  await typeNote(SECRET_TEXT);
  return appServices;
}

async function openRoute(href) {
  act(() => router.push(href));
  await advanceTime();
}

async function dumpDatabase(database) {
  const tables = await database.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => database.getAllAsync(`SELECT * FROM ${name}`, []))),
  );
}

test('no outgoing call holds a note', async () => {
  const { apiClient } = await startNote();
  await openRoute('/requests/new');
  fireEvent.changeText(await screen.findByLabelText('Add a baptismal name'), 'Anna');
  await press(/^I agree/, 'checkbox');

  await press('Submit');

  const calls = JSON.stringify([
    apiClient.fetchFeed.mock.calls,
    apiClient.submitRequest.mock.calls,
  ]);
  expect(calls).toContain('Anna');
  expect(calls).not.toContain(SECRET_TEXT);
});

test('no shared text holds a note', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await startNote();
  await openRoute('/commemoration');
  await press('Add a name');
  fireEvent.changeText(await screen.findByLabelText('Baptismal name'), 'Anna');
  await press('Save');

  await press('Share as text');

  expect(JSON.stringify(share.mock.calls)).toContain('Anna');
  expect(JSON.stringify(share.mock.calls)).not.toContain(SECRET_TEXT);
});

test('no row of main.db holds a note', async () => {
  const { confessionStore, database } = await startNote();

  await press('Save');

  expect(await confessionStore.listNotes()).toMatchObject([{ text: SECRET_TEXT }]);
  expect(await dumpDatabase(database)).not.toContain(SECRET_TEXT);
});

test('no plain file holds a note', async () => {
  const services = await createFakeServices();
  const writeText = jest.spyOn(services.fileStore, 'writeText');
  await startNote(services);

  await press('Save');

  expect(JSON.stringify(writeText.mock.calls)).not.toContain(SECRET_TEXT);
});

test('no route parameter holds a note', async () => {
  await startNote();
  await press('Save');

  await press(new RegExp(SECRET_TEXT));

  expect(await screen.findByDisplayValue(SECRET_TEXT)).toBeOnTheScreen();
  expect(screen.getSearchParams()).toEqual({ id: expect.stringMatching(/^[\da-f-]{36}$/) });
});
