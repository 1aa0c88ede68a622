import { fireEvent, screen } from 'expo-router/testing-library';

import { changeAppState } from '@test/appState';
import { createFakeServices } from '@test/fakes/services';
import { createReminderServices, pickTime } from '@test/reminders';
import { advanceTime, press, renderApp } from '@test/renderApp';

const DENIED_NOTICE = /Notifications off — open system settings/;

async function renderSettings(settings = {}, options = {}) {
  return renderApp({ url: '/settings', services: await createReminderServices(settings, options) });
}

function listPendingIds({ notifier }, prefix) {
  return [...notifier.pending.keys()].filter((id) => id.startsWith(prefix));
}

test('neither prompts nor warns before a reminder is switched on', async () => {
  const { notifier } = await renderSettings({}, { permission: 'denied' });

  expect(notifier.requestPermission).not.toHaveBeenCalled();
  expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
});

test('switching a prayer on asks for the permission and schedules its default time', async () => {
  const { notifier } = await renderSettings({}, { permission: 'undetermined' });

  await press('Evening prayers', 'switch');
  await advanceTime();

  expect(notifier.pending.get('prayer-evening').when).toEqual(new Date('2027-02-01T21:00'));
});

test('a changed time replaces the scheduled one', async () => {
  const { notifier } = await renderSettings({ eveningAlert: true });

  await pickTime('Evening prayers', '22:15');

  expect([...notifier.pending.values()]).toMatchObject([{ when: new Date('2027-02-01T22:15') }]);
});

test('dismissing the picker changes nothing', async () => {
  await renderSettings();
  await press('Morning prayers time, 07:00');

  fireEvent(screen.getByLabelText('Time'), 'blur');

  expect(screen.queryByLabelText('Time')).toBeNull();
  expect(screen.getByRole('switch', { name: 'Morning prayers' })).not.toBeChecked();
});

test('a time is remembered across a restart while its switch is off', async () => {
  const services = await renderSettings();
  await pickTime('Morning prayers', '05:45');
  await press('Morning prayers', 'switch');
  screen.unmount();

  await renderApp({ url: '/settings', services });

  expect(screen.getByRole('button', { name: 'Morning prayers time, 05:45' })).toBeOnTheScreen();
  expect(services.notifier.pending.size).toBe(0);
});

test('a refused prompt leaves the time stored but inactive', async () => {
  const services = await createFakeServices();
  services.notifier.promptAnswer = 'denied';
  await renderApp({ url: '/settings', services });

  await press('Morning prayers', 'switch');

  expect(await screen.findByText(DENIED_NOTICE)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Morning prayers' })).toBeChecked();
  expect(services.notifier.pending.size).toBe(0);
});

test('the times become active on return from the system settings', async () => {
  const { notifier } = await renderSettings({ morningAlert: true }, { permission: 'denied' });
  notifier.openPermissionSettings.mockImplementation(async () => {
    notifier.permission = 'granted';
  });

  await press(DENIED_NOTICE);
  await changeAppState('active');
  await advanceTime();

  expect(notifier.pending.has('prayer-morning')).toBe(true);
  expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
});

test('settings restored without the permission offer the prompt', async () => {
  const { notifier } = await renderSettings({ morningAlert: true }, { permission: 'undetermined' });

  await press(/Allow notifications/);
  await advanceTime();

  expect(notifier.pending.has('prayer-morning')).toBe(true);
});

test('a missing exact alarm permission leads to its system setting', async () => {
  const services = await createReminderServices({ morningAlert: true });
  services.notifier.isExact = false;
  await renderApp({ url: '/settings', services });

  await press(/Reminders may arrive late/);

  expect(services.notifier.openExactAlarmSettings).toHaveBeenCalled();
});

test('the feast switch schedules 12 feasts', async () => {
  const services = await renderSettings();

  await press(/Feast notifications/, 'switch');

  expect(listPendingIds(services, 'feast')).toHaveLength(12);
});

test('the eve switch adds a reminder to each feast', async () => {
  const services = await renderSettings({ feastAlerts: true });

  await press(/Also on the eve/, 'switch');

  expect(listPendingIds(services, 'eve')).toHaveLength(12);
});
