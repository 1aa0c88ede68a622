import { screen } from 'expo-router/testing-library';

import { listRequests, submitDraft } from '@/lib/requests/repository';
import { changeAppState } from '@test/appState';
import { buildDraft } from '@test/builders/requests';
import { addNamesToSlip, consentAndSubmit } from '@test/builders/requestsForm';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

/** Opens the history with one request, whose first attempts receive `statusCodes`. */
async function renderHistory(statusCodes = []) {
  const services = await createFakeServices();
  await submitDraft(services.database, buildDraft({ names: ['Anna', 'John'] }));
  statusCodes.forEach((statusCode) =>
    services.apiClient.submitRequest.mockResolvedValueOnce({ statusCode }),
  );
  return renderApp({ url: '/requests', services });
}

function countDistinctKeys(services) {
  return new Set(services.apiClient.submitRequest.mock.calls.map(([, key]) => key)).size;
}

test('reads "No requests yet" when it is empty', async () => {
  await renderApp({ url: '/requests' });

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});

test('offers Retry after three attempts, and retries with the same key', async () => {
  const services = await renderHistory([500, 500, 500]);
  await advanceTime(30_000);
  expect(screen.getByText('Not sent after 3 attempts. The names are kept.')).toBeOnTheScreen();

  await press('Retry');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(countDistinctKeys(services)).toBe(1);
});

test('retries a queued request on return to the foreground', async () => {
  await renderHistory([500]);
  await changeAppState('background');

  await changeAppState('active');
  await advanceTime();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('replaces a rejected request through Edit, with a new key', async () => {
  const services = await renderHistory([422]);

  await press('Edit');
  await press('Remove John');
  await consentAndSubmit();

  expect(await listRequests(services.database)).toMatchObject([
    { names: ['Anna'], status: 'sent' },
  ]);
  expect(countDistinctKeys(services)).toBe(2);
});

test('makes a second request with a new key through "Send again"', async () => {
  const services = await renderHistory();

  await press('Send again');
  await consentAndSubmit();

  const sentRequest = { names: ['Anna', 'John'], status: 'sent' };
  expect(await listRequests(services.database)).toMatchObject([sentRequest, sentRequest]);
  expect(countDistinctKeys(services)).toBe(2);
});

test('deletes a request after confirmation', async () => {
  await renderHistory();

  await press('Delete the request for Anna, John');
  await press('Delete');

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});

test('keeps a draft when a new request is started, and continues it', async () => {
  await renderApp({ url: '/requests/new' });
  await addNamesToSlip('Olga');
  await press('History');
  await press('New request');
  expect(await screen.findByText('0 of 20')).toBeOnTheScreen();

  await press('History');
  await press('Continue');

  expect(await screen.findByRole('button', { name: 'Remove Olga' })).toBeOnTheScreen();
});

test('empties the form behind it when that draft is deleted', async () => {
  await renderApp({ url: '/requests/new' });
  await addNamesToSlip('Olga');
  await press('History');

  await press('Delete the request for Olga');
  await press('Delete');
  await press('Back');

  expect(await screen.findByText('0 of 20')).toBeOnTheScreen();
});

test('leaves the form behind it unchanged when another request is deleted', async () => {
  await renderHistory();
  await press('New request');
  await addNamesToSlip('Olga');
  await press(/I agree/, 'checkbox');
  await press('History');

  await press('Delete the request for Anna, John');
  await press('Delete');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();
});

describe('when the status of a request cannot be stored', () => {
  async function retryOnFullDisk() {
    expectLoggedErrors('Storing the status of a request');
    const services = await renderHistory([500]);
    jest.spyOn(services.database, 'runAsync').mockRejectedValueOnce(new Error('disk full'));
    await advanceTime(5_000);
    return services;
  }

  test('says so', async () => {
    await retryOnFullDisk();

    expect(screen.getByText(/^The status of your request could not be saved/)).toBeOnTheScreen();
  });

  test('retries later with the same key', async () => {
    const services = await retryOnFullDisk();

    await advanceTime(300_000);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(countDistinctKeys(services)).toBe(1);
  });
});
