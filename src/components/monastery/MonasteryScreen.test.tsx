import { screen } from 'expo-router/testing-library';

import { buildEmptyFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

async function launchWithUnreachableServer() {
  const services = await createFakeServices();
  services.apiClient.fetchFeed.mockRejectedValueOnce(new TypeError('Network request failed'));
  expectLoggedErrors('Query feedRefresh');
  return renderApp({ url: '/monastery', services });
}

test('shows the retry state on a first launch without a server', async () => {
  await launchWithUnreachableServer();

  expect(screen.getByText('The articles did not load')).toBeOnTheScreen();
});

test('lists the articles after a successful Retry', async () => {
  await launchWithUnreachableServer();

  await press('Retry');

  expect(screen.getByText('Miracles and healings')).toBeOnTheScreen();
});

test('keeps the retry state on screen while a Retry runs', async () => {
  const { apiClient } = await launchWithUnreachableServer();
  apiClient.fetchFeed.mockReturnValue(new Promise(() => {}));

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
});

test('loads the feed when the connection returns', async () => {
  const services = await createFakeServices({ isOnline: false });
  await renderApp({ url: '/monastery', services });

  await setOnline(services, true);
  await advanceTime();

  expect(screen.getByText('Miracles and healings')).toBeOnTheScreen();
});

test('shows the cached feed while the server has not answered', async () => {
  const services = await renderApp();
  services.apiClient.fetchFeed.mockReturnValue(new Promise(() => {}));

  screen.unmount();
  await renderApp({ url: '/monastery', services });

  expect(screen.getByText('Miracles and healings')).toBeOnTheScreen();
});

test('shows an empty state for an installation without articles', async () => {
  await renderApp({
    url: '/monastery',
    services: await createFakeServices({ feed: buildEmptyFeed() }),
  });

  expect(screen.getByText('No articles yet')).toBeOnTheScreen();
});
