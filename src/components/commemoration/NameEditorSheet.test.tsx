import { act, screen } from 'expo-router/testing-library';

import { listNames } from '@/lib/commemoration/repository';
import { createServicesWithNames } from '@test/builders/commemoration';
import { typeText } from '@test/builders/requestsForm';
import { expectLoggedErrors } from '@test/loggedErrors';
import { advanceTime, press, renderApp } from '@test/renderApp';

async function renderAnna() {
  const services = await createServicesWithNames([{ name: 'Anna', rank: 'ill' }]);
  return renderApp({ url: '/commemoration', now: '2027-02-01T07:05:00', services });
}

async function startMoveToDeparted(day, month, year) {
  await press(/^Edit Anna/);
  await press('Move to Departed');
  await typeText('Day', day);
  await typeText('Month', month);
  await typeText('Year', year);
}

test('adds a second entry with the same name, a rank and a comment', async () => {
  await renderAnna();

  await press('Add a name');
  await typeText('Baptismal name', ' Anna ');
  await press('Rank: None');
  await press('Infant', 'radio');
  await typeText('Comment (optional)', 'Granddaughter');
  await press('Save');

  expect(screen.getAllByText('Anna')).toHaveLength(2);
  expect(screen.getByText('Infant · Granddaughter')).toBeOnTheScreen();
});

test.each([
  [' ', 'Write the name.'],
  ['a'.repeat(41), 'A name can have up to 40 characters.'],
])('refuses the name %j', async (name, expectedError) => {
  const services = await renderAnna();

  await press('Add a name');
  await typeText('Baptismal name', name);
  await press('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect((await listNames(services.database)).living).toHaveLength(1);
});

test('asks before discarding typed text', async () => {
  await renderAnna();
  await press('Add a name');
  await typeText('Baptismal name', 'Olga');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Olga')).toBeOnTheScreen();
});

test('keeps the typed name and says so when saving fails', async () => {
  expectLoggedErrors('A mutation');
  const services = await renderAnna();
  await press('Add a name');
  await typeText('Baptismal name', 'Olga');
  jest.spyOn(services.database, 'runInTransaction').mockRejectedValue(new Error('disk full'));

  await press('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Olga')).toBeOnTheScreen();
});

test('keeps the order and says so when a move cannot be stored', async () => {
  expectLoggedErrors('A mutation');
  const services = await createServicesWithNames([{ name: 'Anna' }, { name: 'Basil' }]);
  await renderApp({ url: '/commemoration', services });
  await press('Edit Anna');
  jest.spyOn(services.database, 'runInTransaction').mockRejectedValue(new Error('disk full'));

  await press('Move down');

  expect(screen.getByText('Number 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('The new order could not be saved.')).toBeOnTheScreen();
});

test('shows the memorial days after a move to Departed', async () => {
  await renderAnna();
  await startMoveToDeparted('29', '1', '2027');

  await press('Save');

  expect(screen.getByRole('tab', { name: 'Departed · 1' })).toBeSelected();
  expect(screen.getByText('Newly departed')).toBeOnTheScreen();
  for (const date of ['31 January 2027', '6 February 2027', '9 March 2027', '29 January 2028']) {
    expect(screen.getByText(date)).toBeOnTheScreen();
  }
});

test('moves a name to Departed without a date, and drops its rank for the living', async () => {
  const services = await renderAnna();
  await startMoveToDeparted('', '', '');

  await press('Save');

  expect(await listNames(services.database)).toMatchObject({
    living: [],
    departed: [{ name: 'Anna', rank: '', reposeDate: null }],
  });
});

test('refuses a date of repose that does not exist', async () => {
  await renderAnna();
  await startMoveToDeparted('31', '2', '2026');

  await press('Save');

  expect(screen.getByText(/There is no such date/)).toBeOnTheScreen();
});

test('schedules a reminder that opens a prefilled repose request', async () => {
  const services = await renderAnna();
  await startMoveToDeparted('29', '1', '2027');
  await press(/Remind me/, 'switch');
  await press('Save');
  await advanceTime();
  const [reminderId, { when }] = [...services.notifier.pending].find(([id]) =>
    id.startsWith('memorial-'),
  );

  jest.setSystemTime(when);
  await act(() => services.notifier.deliver(reminderId));
  await act(async () => services.notifier.tap(reminderId));

  expect(await screen.findByText('For the repose of')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove newly departed Anna' })).toBeOnTheScreen();
});
