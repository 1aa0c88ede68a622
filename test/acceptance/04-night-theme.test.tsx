import { screen } from 'expo-router/testing-library';

import { lightColors, nightColors } from '@/constants/colors';
import { press, renderApp } from '@test/renderApp';

test('acceptance 4: choosing Night recolours the open screen without a restart', async () => {
  await renderApp({ url: '/settings' });
  await press('Light', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: lightColors.onSurface,
  });

  await press('Night', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: nightColors.onSurface,
  });
});

test('acceptance 4: choosing Night recolours the screens that were opened before', async () => {
  await renderApp();
  await press('Settings');

  await press('Night', 'radio');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Puzzle' })).toHaveStyle({
    backgroundColor: nightColors.surface,
  });
});

test('acceptance 4: Night is kept after a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  await press('Night', 'radio');

  screen.unmount();
  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Lampada' })).toHaveStyle({
    color: nightColors.onSurface,
  });
});
