import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

function renderDay(date) {
  return renderApp({ url: `/calendar/${date}`, now: '2024-09-01T07:05:00' });
}

test.each(['America/Los_Angeles', 'Pacific/Tongatapu'])(
  '22 September 2024 reads Sunday, 9 September old style, in %s',
  async (timeZone) => {
    setTimeZone(timeZone);

    await renderDay('2024-09-22');

    expect(screen.getByRole('heading', { name: 'Sunday 22 September' })).toBeOnTheScreen();
    expect(screen.getByText('9 September old style')).toBeOnTheScreen();
  },
);

test.each([
  ['2024-07-02', 'St John of Shanghai and San Francisco'],
  ['2024-09-24', 'St Silouan of Mount Athos'],
])('%s lists %s', async (date, saint) => {
  await renderDay(date);

  expect(screen.getByText(saint)).toBeOnTheScreen();
});

test('names the usage and the calendar that it follows', async () => {
  await renderDay('2025-04-08');

  expect(
    screen.getByText(/Slavic usage of the Orthodox Church in America, on the old \(Julian\)/),
  ).toBeOnTheScreen();
});

test('explains an oil allowance in plain terms', async () => {
  await renderDay('2025-04-02');

  expect(screen.getByText(/^Great Lent\. Wine and oil are allowed\./)).toBeOnTheScreen();
});

test('shows the readings with en dashes', async () => {
  await renderDay('2025-04-20');

  expect(screen.getByText('John 1:1–17')).toBeOnTheScreen();
});

test('a monastery feast has its badge and a reminder switch', async () => {
  await renderDay('2025-10-14');

  expect(screen.getByText('Monastery feast')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Remind me/ })).toBeOnTheScreen();
});

test('an ordinary day has no reminder switch', async () => {
  await renderDay('2025-10-15');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('Next day crosses the year boundary', async () => {
  await renderDay('2024-12-31');

  await press('Next day');

  expect(screen.getByRole('heading', { name: 'Wed 1 January 2025' })).toBeOnTheScreen();
});

test('Previous day is disabled on the first supported date', async () => {
  await renderDay('1901-01-01');

  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test.each(['2025-02-30', '2100-01-01', 'pascha'])(
  'a link to %s names the supported years',
  async (date) => {
    await renderDay(date);

    expect(screen.getByText('The calendar covers the years 1901 to 2099.')).toBeOnTheScreen();
  },
);
