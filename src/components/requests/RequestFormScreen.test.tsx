import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createServicesWithNames } from '@test/builders/commemoration';
import {
  addNamesToSlip,
  consentAndSubmit,
  NAME_FIELD,
  typeText,
} from '@test/builders/requestsForm';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

const FORM_URL = '/requests/new';

function listSentBodies(services) {
  return services.apiClient.submitRequest.mock.calls.map(([body]) => body);
}

test('sends the chosen kind, type and note, and confirms it', async () => {
  const services = await renderApp({ url: FORM_URL });
  await press('Repose', 'tab');
  await addNamesToSlip('John, Peter');
  await press(/Panikhida/, 'radio');
  await typeText('Note (optional)', ' Thank you ');

  await consentAndSubmit();

  expect(await screen.findByText('Your request is sent')).toBeOnTheScreen();
  expect(listSentBodies(services)).toEqual([
    { kind: 'repose', names: ['John', 'Peter'], serviceType: 'Panikhida', note: 'Thank you' },
  ]);
});

test('replaces a type that does not serve the newly chosen kind', async () => {
  await renderApp({ url: FORM_URL });
  await press(/Moleben/, 'radio');

  await press('Repose', 'tab');

  expect(screen.getByRole('radio', { name: /Single prayer/ })).toBeChecked();
});

test('includes a name that was typed but not added', async () => {
  const services = await renderApp({ url: FORM_URL });
  await addNamesToSlip('Anna');
  await typeText(NAME_FIELD, 'John');

  await consentAndSubmit();

  expect(listSentBodies(services)).toMatchObject([{ names: ['Anna', 'John'] }]);
});

test('shows the notice instead of submitting when the typed name is a duplicate', async () => {
  const services = await renderApp({ url: FORM_URL });
  await addNamesToSlip('Anna');
  await typeText(NAME_FIELD, 'anna');

  await consentAndSubmit();

  expect(screen.getByText(/add a rank to tell them apart/)).toBeOnTheScreen();
  expect(listSentBodies(services)).toEqual([]);
});

test('adds a pasted list of lines at once', async () => {
  await renderApp({ url: FORM_URL });

  await typeText(NAME_FIELD, '1. Anna\n2. Nicholas\n3. Maria');

  expect(screen.getByText('3 of 20')).toBeOnTheScreen();
});

test('sends once on a double tap', async () => {
  const services = await renderApp({ url: FORM_URL });
  await addNamesToSlip('Anna');
  await press(/I agree/, 'checkbox');
  const button = screen.getByRole('button', { name: 'Submit' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(await screen.findByText('Your request is sent')).toBeOnTheScreen();
  expect(listSentBodies(services)).toHaveLength(1);
});

test('restores an unsent form after a restart', async () => {
  const services = await renderApp({ url: FORM_URL });
  await press('Repose', 'tab');
  await addNamesToSlip('John');
  await typeText(NAME_FIELD, 'Pet');
  await typeText('Note (optional)', 'Thank you');

  screen.unmount();
  await renderApp({ url: FORM_URL, services });

  expect(await screen.findByText('For the repose of')).toBeOnTheScreen();
  expect(screen.getByText('John')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pet')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
});

test('restores an unsent form after leaving the screen', async () => {
  await renderApp();
  await press('Requests');
  await addNamesToSlip('John');

  await press('Back');
  await press('Requests');

  expect(await screen.findByText('John')).toBeOnTheScreen();
});

test('opens empty after a submission', async () => {
  await renderApp();
  await press('Requests');
  await addNamesToSlip('John');
  await consentAndSubmit();

  await press('Done');
  await press('Requests');

  expect(await screen.findByText('0 of 20')).toBeOnTheScreen();
});

test('empties a form lower in the stack when its draft is submitted from another', async () => {
  await renderApp({ url: FORM_URL });
  await addNamesToSlip('John');
  act(() => router.push('/requests/new?departed=deleted-entry'));
  await press('History');
  await press('Continue');
  await consentAndSubmit();

  await press('Done');

  expect(await screen.findByText('0 of 20')).toBeOnTheScreen();
});

test('imports the ticked names of the list that matches the kind', async () => {
  const services = await createServicesWithNames([
    { name: 'Anna' },
    { list: 'departed', name: 'John', rank: 'priest' },
    { list: 'departed', name: 'Peter' },
  ]);
  await renderApp({ url: FORM_URL, services });
  await press('Repose', 'tab');

  await press('Import from my list');
  await press(/John/, 'checkbox');
  await press('Add 1 name');

  expect(screen.getByText('priest John')).toBeOnTheScreen();
  expect(screen.getByText('1 of 20')).toBeOnTheScreen();
});

test('keeps the form and sends nothing when the request cannot be stored', async () => {
  expectLoggedErrors('A mutation');
  const services = await renderApp({ url: FORM_URL });
  await addNamesToSlip('Anna');
  jest.spyOn(services.database, 'runInTransaction').mockRejectedValue(new Error('disk full'));

  await consentAndSubmit();

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Anna' })).toBeOnTheScreen();
  expect(listSentBodies(services)).toEqual([]);
});
