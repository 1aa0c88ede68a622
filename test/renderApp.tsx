import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';

import { createFakeServices } from './fakes/services';

// An ordinary Monday morning, outside every season that changes the prayers.
const DEFAULT_NOW = '2027-02-01T07:05:00';

/** Runs the timers and promises that are due within `durationMs`, and renders their results. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app at `url`, with fake timers set to the local time `now`. To restart it, call
 * `screen.unmount()` and pass the returned services to a second call.
 */
export async function renderApp({ url = '/', now = DEFAULT_NOW, services = undefined } = {}) {
  const appServices = services ?? (await createFakeServices());
  jest.useFakeTimers({ now: new Date(now) });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  // Each pass renders one stage of the launch: the settings, the cached feed, the refreshed feed.
  for (let stage = 0; stage < 3; stage += 1) {
    await advanceTime();
  }
  return appServices;
}

/** Presses the control with this accessible name and lets its effects finish. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function setOnline(services, isOnline) {
  await act(async () => services.networkMonitor.setOnline(isOnline));
  await advanceTime();
}
