import { screen } from 'expo-router/testing-library';

import { addNamesToSlip, consentAndSubmit } from '@test/builders/requestsForm';
import { press, renderApp, setOnline } from '@test/renderApp';

test('acceptance 6: a request submitted offline is queued, and sent after reconnecting', async () => {
  const services = await renderApp();
  await setOnline(services, false);
  await press('Requests');
  await addNamesToSlip('Anna');
  await addNamesToSlip('Nicholas');
  await consentAndSubmit();
  expect(await screen.findByText('Your request is queued')).toBeOnTheScreen();
  await press('My requests');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  await setOnline(services, true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(services.apiClient.submitRequest.mock.calls).toEqual([
    [
      { kind: 'health', names: ['Anna', 'Nicholas'], serviceType: 'Single prayer', note: '' },
      expect.any(String),
    ],
  ]);
});
