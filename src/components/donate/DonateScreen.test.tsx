import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { buildEmptyFeed, buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { press, renderApp, setOnline } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openDonate(options = {}) {
  return renderApp({ url: '/donate', services: await createFakeServices(options) });
}

function buildDonateFeed(overrides) {
  return buildFeed({ donate: { ...buildFeed().donate, ...overrides } });
}

test('copies the IBAN and confirms it', async () => {
  await openDonate();

  await press(/^Copy IBAN/);

  expect(setStringAsync).toHaveBeenLastCalledWith(buildFeed().donate.iban);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('reports a failed copy instead of confirming it', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await openDonate();

  await press(/^Copy IBAN/);

  expect(screen.getByText('That could not be copied.')).toBeOnTheScreen();
  expect(screen.queryByText('Copied')).toBeNull();
});

test('hides Give online when payUrl is empty', async () => {
  await openDonate({ feed: buildDonateFeed({ payUrl: '' }) });

  expect(await screen.findByText('By bank transfer')).toBeOnTheScreen();
  expect(screen.queryByText('Give online')).toBeNull();
});

test('does not open a payUrl that is not https', async () => {
  const { linkOpener } = await openDonate({
    feed: buildDonateFeed({ payUrl: 'http://example.org/give' }),
  });

  await press('Give online');

  expect(linkOpener.openExternally).not.toHaveBeenCalled();
  expect(screen.getByText('This phone could not open http://example.org/give')).toBeOnTheScreen();
});

test('says that the payment page needs a connection when offline', async () => {
  const services = await openDonate();

  await setOnline(services, false);

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('points to the contacts when the monastery has no donation details', async () => {
  await openDonate({ feed: buildEmptyFeed() });

  await press('See contacts');

  expect(screen).toHavePathname('/contacts');
});

test('shows the retry message when there is no feed', async () => {
  await openDonate({ isOnline: false });

  expect(await screen.findByText('The donation details did not load')).toBeOnTheScreen();
});
