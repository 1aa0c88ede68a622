import { screen } from 'expo-router/testing-library';

import { buildFeed } from '@test/builders/feed';
import { buildFixedFeast } from '@test/builders/reminders';
import { createReminderServices } from '@test/reminders';
import { advanceTime, press, renderApp } from '@test/renderApp';

const FEAST_URL = '/calendar/2027-10-01';
const REMINDER_ID = 'feast-2027-10-01-protection';

async function renderFeastDay(settings, permission = 'granted') {
  const feed = buildFeed({
    calendarStyle: 'revised_julian',
    feasts: [buildFixedFeast('protection', 10, 1), buildFixedFeast('nicholas', 12, 6)],
  });
  const services = await createReminderServices(settings, { permission, feed });
  return renderApp({ url: FEAST_URL, services });
}

async function toggleRemindMe() {
  await press(/Remind me/, 'switch');
  await advanceTime();
}

test('switching it off cancels that feast only', async () => {
  const { notifier } = await renderFeastDay({ feastAlerts: true });

  await toggleRemindMe();

  expect(notifier.pending.has(REMINDER_ID)).toBe(false);
  expect(notifier.pending.has('feast-2027-12-06-nicholas')).toBe(true);
});

test('the choice survives a restart', async () => {
  const services = await renderFeastDay({ feastAlerts: true });
  await toggleRemindMe();
  screen.unmount();

  await renderApp({ url: FEAST_URL, services });

  expect(screen.getByRole('switch', { name: /Remind me/ })).not.toBeChecked();
});

test('switching it on turns feast notifications on and says so', async () => {
  const { notifier } = await renderFeastDay({ feastAlerts: false }, 'undetermined');

  await toggleRemindMe();

  expect(notifier.pending.has(REMINDER_ID)).toBe(true);
  expect(screen.getByText(/Feast notifications are now on/)).toBeOnTheScreen();
});

test('says when the permission is denied', async () => {
  await renderFeastDay({ feastAlerts: true }, 'denied');

  expect(screen.getByText('Notifications off — open system settings')).toBeOnTheScreen();
});
