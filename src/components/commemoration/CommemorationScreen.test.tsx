import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { listNames } from '@/lib/commemoration/repository';
import { listRequests } from '@/lib/requests/repository';
import { createServicesWithNames } from '@test/builders/commemoration';
import { buildNames } from '@test/builders/requests';
import { consentAndSubmit, typeText } from '@test/builders/requestsForm';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

const THREE_NAMES = [{ name: 'Anna' }, { name: 'Basil' }, { name: 'Cyril' }];

async function renderList(entries) {
  return renderApp({ url: '/commemoration', services: await createServicesWithNames(entries) });
}

function buildEntries(count) {
  return buildNames(count).map((name) => ({ name }));
}

function listShownNames() {
  return screen
    .getAllByLabelText(/^Reorder /)
    .map((handle) => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

async function performRowAction(name, actionName) {
  fireEvent(screen.getByLabelText(`Edit ${name}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

async function sendAllAsRequest(nameCountText) {
  await press('Send as request');
  await press('Select all', 'checkbox');
  await press(`Add ${nameCountText}`);
  await consentAndSubmit();
}

test('puts a deleted name back in its position on Undo', async () => {
  await renderList(THREE_NAMES);
  await press('Edit Basil');
  await press('Delete');
  expect(listShownNames()).toEqual(['Anna', 'Cyril']);

  await press('Undo');

  expect(listShownNames()).toEqual(['Anna', 'Basil', 'Cyril']);
});

test('puts a deleted name back on Retry after Undo fails', async () => {
  expectLoggedErrors('A mutation');
  const { database } = await renderList(THREE_NAMES);
  await press('Edit Basil');
  await press('Delete');
  jest.spyOn(database, 'runInTransaction').mockRejectedValueOnce(new Error('disk full'));
  await press('Undo');

  await press('Retry');

  expect(listShownNames()).toEqual(['Anna', 'Basil', 'Cyril']);
});

test('reorders through accessibility actions', async () => {
  await renderList(THREE_NAMES);

  await performRowAction('Anna', 'moveDown');
  await performRowAction('Cyril', 'moveUp');

  expect(listShownNames()).toEqual(['Basil', 'Cyril', 'Anna']);
});

test('opens and reorders 2,000 names without mounting every row', async () => {
  const services = await renderList(buildEntries(2000));

  await performRowAction('Name 1', 'moveDown');

  const { living } = await listNames(services.database);
  expect(living.slice(0, 3).map(({ name }) => name)).toEqual(['Name 2', 'Name 1', 'Name 3']);
  expect(listShownNames().length).toBeLessThan(100);
});

test('sends 45 picked names as three slips', async () => {
  const services = await renderList(buildEntries(45));

  await sendAllAsRequest('45 names');

  expect(await screen.findByText('3 of 3 slips sent')).toBeOnTheScreen();
  expect(services.apiClient.submitRequest.mock.calls.flatMap(([body]) => body.names)).toEqual(
    buildNames(45),
  );
});

test('sends only the slip and its own id, without the private comment', async () => {
  const services = await renderList([{ name: 'Anna', rank: 'ill', note: 'Private comment' }]);

  await sendAllAsRequest('1 name');

  const [request] = await listRequests(services.database);
  expect(services.apiClient.submitRequest.mock.calls).toEqual([
    [{ kind: 'health', names: ['ill Anna'], serviceType: 'Single prayer', note: '' }, request.id],
  ]);
});

test('shares only names and ranks, without the private comment', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderList([{ name: 'Anna', rank: 'ill', note: 'Private comment' }]);

  await press('Share as text');

  expect(share.mock.calls).toEqual([
    [{ message: 'My commemoration list\n\nLiving\n1. Anna (ill)' }],
  ]);
});

test('imports only the pasted names that the list lacks', async () => {
  await renderList([{ name: 'Anna' }]);

  await press('Import names');
  await typeText('Names', 'Anna, Olga');
  await press('Add 1 name');

  expect(listShownNames()).toEqual(['Anna', 'Olga']);
});

test('refuses an import that holds a name over 40 characters', async () => {
  await renderApp({ url: '/commemoration/import' });

  await typeText('Names', `Anna, ${'a'.repeat(41)}`);

  expect(screen.getByText(/up to 40 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 names' })).toBeDisabled();
});

describe('on Back with names that are not imported yet', () => {
  async function leaveImport() {
    await renderList([]);
    await press('Import names');
    await typeText('Names', 'Anna, Olga');
    await press('Back');
  }

  test('keeps the text on Keep', async () => {
    await leaveImport();

    await press('Keep');

    expect(screen.getByDisplayValue('Anna, Olga')).toBeOnTheScreen();
  });

  test('returns to the list on Discard', async () => {
    await leaveImport();

    await press('Discard');

    expect(screen).toHavePathname('/commemoration');
  });
});
