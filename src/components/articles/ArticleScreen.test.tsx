import { fireEvent, screen } from 'expo-router/testing-library';

import { changeAppState } from '@test/appState';
import { buildArticle } from '@test/builders/article';
import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp, setOnline } from '@test/renderApp';

async function openArticle(overrides) {
  const feed = buildFeed({ articles: [buildArticle(overrides)] });
  return renderApp({ url: '/articles/history', services: await createFakeServices({ feed }) });
}

test('shows an inline image from its saved file after a restart offline', async () => {
  const services = await openArticle({
    body: '![The gate](/media/gate.jpg)',
    images: ['/media/gate.jpg'],
  });
  await setOnline(services, false);

  screen.unmount();
  await renderApp({ url: '/articles/history', services });

  expect(screen.getByLabelText('The gate').props.source).toEqual([
    { uri: 'file:///no-backup/images/_media_gate.jpg' },
  ]);
});

test('loads a failed image again when the connection returns', async () => {
  const services = await openArticle({ body: '![The gate](/media/gate.jpg)' });
  await setOnline(services, false);
  fireEvent(screen.getByLabelText('The gate'), 'error', { nativeEvent: { error: 'Offline' } });
  expect(screen.getByLabelText('The picture did not load')).toBeOnTheScreen();

  await setOnline(services, true);

  expect(screen.getByLabelText('The gate')).toBeOnTheScreen();
});

test('does not use the server URL of a saved image while the files are listed', async () => {
  const services = await openArticle({
    body: '![The gate](/media/gate.jpg)',
    images: ['/media/gate.jpg'],
  });
  services.fileStore.listFiles = () => new Promise(() => {});

  screen.unmount();
  await renderApp({ url: '/articles/history', services });

  expect(screen.queryByLabelText('The gate')).toBeNull();
});

test('replaces a cached article when a newer feed arrives', async () => {
  const services = await openArticle({ body: '# Heading\n\nThe old text.' });
  const body = buildFeed({
    version: 2,
    articles: [buildArticle({ body: '# Heading\n\nThe corrected text.' })],
  });
  services.apiClient.fetchFeed.mockResolvedValue({ isModified: true, body, etag: '"2"' });

  await changeAppState('active');
  await advanceTime();

  expect(screen.getByText('The corrected text.')).toBeOnTheScreen();
});

test('opens an https link inside the app', async () => {
  const { linkOpener } = await openArticle({ body: 'See [the site](https://example.org/a).' });

  await press('the site', 'link');

  expect(linkOpener.openInApp).toHaveBeenCalledWith('https://example.org/a');
});

test('offers to copy a link with another scheme instead of opening it', async () => {
  const { linkOpener } = await openArticle({ body: 'See [this](sms:123).' });

  await press('this', 'link');

  expect(linkOpener.openExternally).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('shows HTML as text', async () => {
  await openArticle({ body: '# Heading\n\n<b>bold</b>' });

  expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
});

test('numbers an ordered list from its first number', async () => {
  await openArticle({ body: '3. Vespers\n4. Matins' });

  expect(screen.getByText('4.')).toBeOnTheScreen();
});

test('shows a not-found screen for an unknown section', async () => {
  await renderApp({ url: '/articles/unknown' });

  expect(screen.getByText('This article is not here')).toBeOnTheScreen();
});
