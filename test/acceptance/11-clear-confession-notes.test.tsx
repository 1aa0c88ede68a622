import { screen } from 'expo-router/testing-library';

import { buildNote } from '@test/builders/confessionNote';
import { createServicesWithNotes } from '@test/confession';
import { press, renderApp } from '@test/renderApp';

async function openClearDialog() {
  const services = await createServicesWithNotes([
    buildNote({ id: 'first', text: 'I was impatient.' }),
    buildNote({ id: 'second', text: 'I was idle.' }),
  ]);
  await renderApp({ url: '/confession', services });
  await screen.findByText('I was impatient.');
  await press('Clear all after confession');
  return services;
}

test('acceptance 11: confirming Clear all removes both notes', async () => {
  const services = await openClearDialog();

  await press('Clear all');

  expect(screen.queryByText(/^I was/)).toBeNull();
  expect(screen.getByText('Start with the prompts')).toBeOnTheScreen();
  expect(await services.confessionStore.listNotes()).toEqual([]);
});

test('acceptance 11: declining Clear all keeps both notes', async () => {
  const services = await openClearDialog();

  await press('Keep');

  expect(screen.getAllByText(/^I was/)).toHaveLength(2);
  expect(await services.confessionStore.listNotes()).toHaveLength(2);
});

test('acceptance 11: the date of the confession is kept after a restart', async () => {
  const services = await openClearDialog();
  await press('Clear all');

  screen.unmount();
  await renderApp({ url: '/confession', services, now: '2027-02-13T09:00:00' });

  expect(await screen.findByText('1 February · 12 days ago')).toBeOnTheScreen();
});

test('acceptance 11: the date of the confession can be declined', async () => {
  await openClearDialog();
  await press('Clear all');

  await press('Erase date');

  expect(await screen.findByText('No date kept')).toBeOnTheScreen();
});
