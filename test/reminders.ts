import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { saveSettings } from '@/lib/settings/repository';

import { buildFeed } from './builders/feed';
import { createFakeServices } from './fakes/services';
import { advanceTime, press } from './renderApp';

/** The services of a phone on which `settings` are stored and the permission was answered. */
export async function createReminderServices(
  settings,
  { permission = 'granted', feed = buildFeed() } = {},
) {
  const services = await createFakeServices({ feed });
  services.notifier.permission = permission;
  await saveSettings(services.database, settings);
  return services;
}

/** Picks `time` for the row of Settings with this title. */
export async function pickTime(title, time) {
  await press(new RegExp(`^${title} time`));
  fireEvent.changeText(screen.getByLabelText('Time'), time);
  if (Platform.OS === 'ios') {
    await press('Save');
  }
  await advanceTime();
}

/** Moves the clock to the time of the pending notification `id`, and delivers it. */
export async function deliverNotification({ notifier }, id, options = {}) {
  jest.setSystemTime(notifier.pending.get(id).when);
  await act(() => notifier.deliver(id, options));
  await advanceTime();
}

export async function tapNotification({ notifier }, id, route = undefined) {
  await act(async () => notifier.tap(id, route));
  await advanceTime();
}
