import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { buildEmptyFeed, buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { press, renderApp } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openContacts(contacts) {
  const feed = buildFeed({ contacts: { ...buildEmptyFeed().contacts, ...contacts } });
  return renderApp({ url: '/contacts', services: await createFakeServices({ feed }) });
}

test('dials a phone number without its punctuation', async () => {
  const { linkOpener } = await openContacts({ phones: ['+1 (202) 555-0142'] });

  await press('Call +1 (202) 555-0142');

  expect(linkOpener.openExternally).toHaveBeenCalledWith('tel:+12025550142');
});

test('opens the mail app', async () => {
  const { linkOpener } = await openContacts({ emails: ['office@example.org'] });

  await press('Write office@example.org');

  expect(linkOpener.openExternally).toHaveBeenCalledWith('mailto:office@example.org');
});

test('opens the chosen address in maps', async () => {
  const { linkOpener } = await openContacts({ addresses: ['1 Lake Road', '2 Town Square'] });

  await press('Open in maps: 2 Town Square');

  expect(linkOpener.openMap).toHaveBeenCalledWith('2 Town Square');
});

test('opens a web link inside the app', async () => {
  const { linkOpener } = await openContacts({
    links: [{ label: 'Website', url: 'https://example.org/' }],
  });

  await press('Website');

  expect(linkOpener.openInApp).toHaveBeenCalledWith('https://example.org/');
});

test('offers to copy a number that cannot be dialled', async () => {
  const { linkOpener } = await openContacts({ phones: ['+1 202 555 0142'] });
  linkOpener.openExternally.mockRejectedValue(new Error('No dialer'));

  await press(/^Call/);
  await press('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('+12025550142');
});

test('shows schedule lines as columns or as text', async () => {
  await openContacts({ schedule: 'Vespers | Daily | 17:00\nThe gate closes at dusk.' });

  expect(await screen.findByText('17:00')).toBeOnTheScreen();
  expect(screen.getByText('The gate closes at dusk.')).toBeOnTheScreen();
});

test('hides the sections whose fields are blank', async () => {
  await openContacts({ emails: ['office@example.org'], addresses: [' '], schedule: '\n' });

  await screen.findByRole('button', { name: 'Write office@example.org' });
  expect(screen.queryByText(/^(Open in maps|Call|Services|Online|No contacts yet)$/)).toBeNull();
});

test('shows the empty state when every field is empty', async () => {
  await openContacts({});

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('shows the retry message when there is no feed', async () => {
  await renderApp({ url: '/contacts', services: await createFakeServices({ isOnline: false }) });

  expect(await screen.findByText('The contacts did not load')).toBeOnTheScreen();
});
