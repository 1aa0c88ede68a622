import { screen } from 'expo-router/testing-library';

import { PUZZLE_DRAWINGS } from '@/content/puzzle/drawings';
import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { solvePuzzle } from '@test/puzzle';
import { advanceTime, press, renderApp } from '@test/renderApp';

test('acceptance 9: completing a 3 × 3 puzzle shows the caption of its photo', async () => {
  await renderApp();
  await press('Puzzle');
  await press(/^3 × 3/, 'radio');
  await press('Start');

  await solvePuzzle();

  expect(screen.getByText(buildFeed().puzzlePhotos[0].caption)).toBeOnTheScreen();
});

test('acceptance 9: the best time is shown on the next attempt, after a restart', async () => {
  const services = await renderApp({ url: '/puzzle' });
  await press('Start');
  await advanceTime(12_000);
  await solvePuzzle();
  expect(await screen.findByText('New best · 0:12')).toBeOnTheScreen();

  screen.unmount();
  await renderApp({ url: '/puzzle', services });
  await press('3 × 3, Best 0:12, 9 moves', 'radio');
  await press('Start');

  expect(screen.getByLabelText('Best 0:12')).toBeOnTheScreen();
});

test('acceptance 9: a fresh install completes a bundled drawing offline', async () => {
  await renderApp({ url: '/puzzle', services: await createFakeServices({ isOnline: false }) });
  await press('Start');

  await solvePuzzle();

  expect(screen.getByText(PUZZLE_DRAWINGS[0].caption)).toBeOnTheScreen();
});
