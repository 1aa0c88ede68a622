import { screen } from 'expo-router/testing-library';

import { MiniPlayer } from '@/components/listen/MiniPlayer';
import { ArticleList } from '@/components/monastery/ArticleList';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { nightColors } from '@/constants/colors';
import { saveSettings } from '@/lib/settings/repository';
import { createFakeServices } from '@test/fakes/services';
import { expectLoggedErrors } from '@test/loggedErrors';
import { press, renderApp } from '@test/renderApp';

jest.mock('@/components/listen/MiniPlayer');
jest.mock('@/components/monastery/ArticleList');
jest.mock('@/components/settings/ThemePicker');

function throwOnRender(component) {
  component.mockImplementation(() => {
    throw new Error('Render failure');
  });
  expectLoggedErrors('Rendering a screen');
}

afterEach(() => {
  [MiniPlayer, ArticleList, ThemePicker].forEach((component) => component.mockReset());
});

test('shows a render error in the stored theme', async () => {
  throwOnRender(ThemePicker);
  const services = await createFakeServices();
  await saveSettings(services.database, { theme: 'night' });

  await renderApp({ url: '/settings', services });

  expect(screen.getByText('This page did not open')).toHaveStyle({ color: nightColors.onSurface });
});

test('renders the screen again on Try again', async () => {
  throwOnRender(ThemePicker);
  await renderApp({ url: '/settings' });
  ThemePicker.mockReset();

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  ['a pushed screen', '/settings', ThemePicker],
  ['a tab', '/monastery', ArticleList],
])('goes to Home from %s that threw', async (_name, url, component) => {
  throwOnRender(component);
  await renderApp({ url });

  await press('Go to Home');

  expect(screen.getByRole('heading', { name: 'Lampada' })).toBeOnTheScreen();
});

test('restarts the navigator on Try again after a layout threw', async () => {
  throwOnRender(MiniPlayer);
  await renderApp();
  MiniPlayer.mockReset();

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Lampada' })).toBeOnTheScreen();
});
