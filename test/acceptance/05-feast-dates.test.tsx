import { screen } from 'expo-router/testing-library';

import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { press, renderApp } from '@test/renderApp';

const NOW = '2025-01-15T07:05:00';

function listPaschaLabels() {
  return screen
    .getAllByRole('button', { name: /Holy Pascha/ })
    .map((cell) => cell.props.accessibilityLabel);
}

describe.each(['julian', 'revised_julian'])('in the %s style', (calendarStyle) => {
  beforeEach(async () => {
    const services = await createFakeServices({ feed: buildFeed({ calendarStyle }) });
    await renderApp({ url: '/calendar', now: NOW, services });
    await press(/choose a month/);
  });

  test('acceptance 5: Pascha is marked on 20 April 2025', async () => {
    await press('April');

    expect(listPaschaLabels()).toEqual([
      expect.stringMatching(/^Sunday 20 April, .*Feast of feasts/),
    ]);
  });

  test('acceptance 5: Pascha is marked on 5 May 2024', async () => {
    await press('Previous year');
    await press('May');

    expect(listPaschaLabels()).toEqual([expect.stringMatching(/^Sunday 5 May, .*Feast of feasts/)]);
  });
});
