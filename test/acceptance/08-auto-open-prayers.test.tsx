import { screen } from 'expo-router/testing-library';

import { changeAppState } from '@test/appState';
import { deliverNotification, pickTime, tapNotification } from '@test/reminders';
import { renderApp } from '@test/renderApp';

test('acceptance 8: tapping the notification set for a minute from now opens the morning prayers', async () => {
  const services = await renderApp({ url: '/settings', now: '2027-02-01T07:05:00' });

  await pickTime('Morning prayers', '07:06');

  expect(services.notifier.permission).toBe('granted');
  expect(services.notifier.pending.get('prayer-morning').when).toEqual(
    new Date('2027-02-01T07:06:00'),
  );

  await changeAppState('background');
  await deliverNotification(services, 'prayer-morning');
  await tapNotification(services, 'prayer-morning');
  await changeAppState('active');

  expect(screen).toHavePathname('/prayers/morning');
  expect(await screen.findByText(/name of the Father/)).toBeOnTheScreen();
});
