import { screen } from 'expo-router/testing-library';

import { changeAppState } from '@test/appState';
import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

const MINUTE_MS = 60_000;

const FEASTS = [
  {
    id: 'first',
    title: 'First feast',
    rule: 'fixed',
    month: 3,
    day: 25,
    offsetDays: null,
    remind: true,
  },
  {
    id: 'second',
    title: 'Second feast',
    rule: 'easter_offset',
    month: null,
    day: null,
    offsetDays: 5,
    remind: true,
  },
];

const APRIL_7 = [
  'Today, Monday 7 April, 25 March old style, Annunciation of the Most Holy Theotokos, Great feast, Monastery feast, Fish allowed',
  'Next monastery feast, First feast, Monday 7 April, today',
];
const APRIL_8 = [
  'Today, Tuesday 8 April, 26 March old style, Synaxis of the Archangel Gabriel, Oil allowed',
  'Next monastery feast, Second feast, Friday 25 April, in 17 days',
];

async function renderHome(now, feedOverrides = {}) {
  const services = await createFakeServices({
    feed: buildFeed({ feasts: FEASTS, ...feedOverrides }),
  });
  await renderApp({ now, services });
}

function listCardLabels() {
  return screen
    .getAllByRole('button', { name: /^(Today|Next monastery feast),/ })
    .map((card) => card.props.accessibilityLabel);
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Tongatapu'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('both dates, the fast and the next feast change at midnight', async () => {
    await renderHome('2025-04-07T23:59:00');
    expect(listCardLabels()).toEqual(APRIL_7);

    await advanceTime(2 * MINUTE_MS);

    expect(listCardLabels()).toEqual(APRIL_8);
  });

  test('the day changes on resume from the background', async () => {
    await renderHome('2025-04-07T21:00:00');
    await changeAppState('background');

    jest.setSystemTime(new Date('2025-04-08T07:00:00'));
    await changeAppState('active');

    expect(listCardLabels()).toEqual(APRIL_8);
  });
});

test('the day changes with the time zone', async () => {
  setTimeZone('Europe/London');
  await renderHome('2025-04-07T15:00:00');

  setTimeZone('Pacific/Tongatapu');
  await advanceTime(MINUTE_MS);

  expect(listCardLabels()).toEqual(APRIL_8);
});

test('the day changes when daylight saving time skips midnight', async () => {
  setTimeZone('America/Santiago');
  await renderHome('2025-09-06T23:59:00');

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('25 August old style')).toBeOnTheScreen();
});

test('the days until a feast are whole across a daylight saving change', async () => {
  setTimeZone('Europe/London');

  await renderHome('2025-03-29T23:30:00');

  expect(screen.getByText('Monday · in 9 days')).toBeOnTheScreen();
});

test('the next feast follows the calendar style of the feed', async () => {
  await renderHome('2025-03-24T07:00:00', { calendarStyle: 'revised_julian' });

  expect(listCardLabels()).toContain(
    'Next monastery feast, First feast, Tuesday 25 March, tomorrow',
  );
});

test('a first launch offline shows today without a next feast', async () => {
  await renderApp({
    now: '2025-04-08T07:00:00',
    services: await createFakeServices({ isOnline: false }),
  });

  expect(listCardLabels()).toEqual([APRIL_8[0]]);
});

test.each([
  [/^Today,/, '/calendar/2025-04-08'],
  [/^Next monastery feast,/, '/calendar/2025-04-25'],
])('pressing %s opens %s', async (name, pathname) => {
  await renderHome('2025-04-08T07:00:00');

  await press(name);

  expect(screen).toHavePathname(pathname);
});
