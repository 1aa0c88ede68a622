import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, press, renderApp } from '@test/renderApp';

function renderMonth(now = '2025-04-07T07:05:00') {
  return renderApp({ url: '/calendar', now });
}

function setWindow(overrides) {
  const window = { ...Dimensions.get('window'), ...overrides };
  Dimensions.set({ window, screen: window });
}

async function swipe(translationX) {
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]));
  await advanceTime();
}

test('opens on the current month with today selected', async () => {
  await renderMonth();

  expect(
    screen.getByRole('button', { name: /^Today, Monday 7 April, .*selected$/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['Next month', 'May 2025'],
  ['Previous month', 'March 2025'],
])('%s shows %s', async (buttonName, title) => {
  await renderMonth();

  await press(buttonName);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  [-120, 'May 2025'],
  [120, 'March 2025'],
  [20, 'April 2025'],
])('a swipe of %i shows %s', async (translationX, title) => {
  await renderMonth();

  await swipe(translationX);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('Today returns from another month', async () => {
  await renderMonth();
  await press('Next month');

  await press('Today');

  expect(screen.getByRole('button', { name: /^Open today, Monday 7 April/ })).toBeOnTheScreen();
});

test('pressing a day shows its summary', async () => {
  await renderMonth();

  await press(/^Sunday 20 April,/);

  expect(screen.getByText('The Bright Resurrection of Christ')).toBeOnTheScreen();
});

test('pressing the selected day opens it', async () => {
  await renderMonth();
  await press(/^Sunday 20 April,/);

  await press(/^Sunday 20 April,/);

  expect(screen).toHavePathname('/calendar/2025-04-20');
});

test('in a short window the first press opens the day', async () => {
  setWindow({ width: 320, height: 568 });
  await renderMonth();

  await press(/^Sunday 20 April,/);

  expect(screen).toHavePathname('/calendar/2025-04-20');
});

test('the month follows today past midnight', async () => {
  await renderMonth('2025-04-30T23:59:00');

  await advanceTime(120_000);

  expect(screen.getByText('May 2025')).toBeOnTheScreen();
});

test('the legend explains the dairy mark in the month of Cheesefare week', async () => {
  await renderMonth('2025-02-10T07:05:00');

  expect(screen.getByText('Dairy allowed')).toBeOnTheScreen();
});

test('the picker stops at the last supported year', async () => {
  await renderMonth('2095-04-07T07:05:00');
  await press(/choose a month/);

  await press('Ten years later');
  await press('December');

  expect(screen.getByText('December 2099')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('from 150% text the month is a list of days', async () => {
  setWindow({ fontScale: 1.5 });

  await renderMonth('2025-04-01T07:05:00');

  expect(screen.getByRole('button', { name: /^Open Wednesday 2 April/ })).toBeOnTheScreen();
  expect(screen.queryByText('Small numbers show the old-style date.')).toBeNull();
});
