import { buildNameDetails } from '@test/builders/commemoration';
import { createTestDatabase } from '@test/fakes/database';

import { listMemorialReminders } from './memorialReminders';
import { addNames } from './repository';

async function listReminderDates(hasReminders, fromDate) {
  const database = await createTestDatabase();
  await addNames(database, [
    buildNameDetails({ list: 'departed', reposeDate: '2027-01-29', hasReminders }),
  ]);
  return (await listMemorialReminders(database, fromDate)).map(({ date }) => date);
}

test('reminds on the eve of each memorial day that is still ahead', async () => {
  expect(await listReminderDates(true, '2027-02-05')).toEqual([
    '2027-02-05',
    '2027-03-08',
    '2028-01-28',
  ]);
});

test('moves to the next year on the anniversary', async () => {
  expect(await listReminderDates(true, '2028-01-29')).toEqual(['2029-01-28']);
});

test('lists nothing for an entry whose reminders are off', async () => {
  expect(await listReminderDates(false, '2027-02-05')).toEqual([]);
});
