import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';

// No test in this file opens a prayer, so any import of the texts comes from startup.
jest.mock('@/content/prayers/texts', () => {
  throw new Error('The prayer texts were imported during startup.');
});

test.each([
  ['2027-02-01T07:05:00', 'Morning prayers'],
  ['2027-02-01T20:45:00', 'Evening prayers'],
  ['2027-05-03T07:05:00', 'Paschal Hours'],
])('at %s Home offers "%s" without loading any prayer text', async (now, expectedTitle) => {
  await renderApp({ now });

  expect(screen.getByRole('button', { name: new RegExp(expectedTitle) })).toBeOnTheScreen();
});
