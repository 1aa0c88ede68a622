import { screen } from 'expo-router/testing-library';

import { typeText } from '@test/builders/requestsForm';
import { press, renderApp } from '@test/renderApp';

test('acceptance 2: deleting the only name shows the empty state again', async () => {
  await renderApp();
  await press('My commemoration list');
  await press('Add a name');
  await typeText('Baptismal name', 'Anna');
  await press('Save');
  expect(await screen.findByRole('tab', { name: 'Living · 1' })).toBeSelected();
  expect(screen.queryByText('Add the first name')).toBeNull();

  await press('Edit Anna');
  await press('Delete');

  expect(await screen.findByText('Add the first name')).toBeOnTheScreen();
  expect(screen.queryByText('Anna')).toBeNull();
});
