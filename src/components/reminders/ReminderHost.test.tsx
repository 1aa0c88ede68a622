import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { addNames } from '@/lib/commemoration/repository';
import { changeAppState } from '@test/appState';
import { buildFeed } from '@test/builders/feed';
import { buildFixedFeast } from '@test/builders/reminders';
import { placeNextPiece } from '@test/puzzle';
import { createReminderServices, deliverNotification, tapNotification } from '@test/reminders';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

const EVENING_ID = 'prayer-evening';

async function renderWithReminders(url = '/') {
  const services = await createReminderServices({ eveningAlert: true, feastAlerts: true });
  return renderApp({ url, services });
}

function expectOnlyHomeBehind() {
  act(() => router.back());
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
}

describe('a tap', () => {
  test('that starts the app opens the prayers, with Home behind them', async () => {
    const services = await createReminderServices({});
    services.notifier.tap(EVENING_ID, '/prayers/evening');

    await renderApp({ services });

    expect(screen).toHavePathname('/prayers/evening');
    expectOnlyHomeBehind();
  });

  test.each([
    '/',
    '/monastery',
    '/settings',
    '/confession',
    '/requests/new',
    '/prayers/morning',
    '/prayers/evening',
  ])('while %s is open opens the prayers, with Home behind them', async (url) => {
    const services = await renderWithReminders(url);
    await deliverNotification(services, EVENING_ID);

    await tapNotification(services, EVENING_ID);

    expect(screen).toHavePathname('/prayers/evening');
    expectOnlyHomeBehind();
  });

  test('from a screen opened over another tab leaves only Home behind', async () => {
    const services = await renderWithReminders('/monastery');
    await press('Contacts');
    await deliverNotification(services, EVENING_ID);

    await tapNotification(services, EVENING_ID);

    expect(screen).toHavePathname('/prayers/evening');
    expectOnlyHomeBehind();
  });

  test('during a puzzle opens the prayers once the user agrees to leave', async () => {
    const services = await renderWithReminders('/puzzle');
    await press('Start');
    await placeNextPiece();
    await deliverNotification(services, EVENING_ID);
    await tapNotification(services, EVENING_ID);

    await press('Leave');

    expect(screen).toHavePathname('/prayers/evening');
    expectOnlyHomeBehind();
  });

  test('on a feast opens its day', async () => {
    const services = await renderWithReminders();
    const id = 'feast-2027-10-14-protection';
    await deliverNotification(services, id);

    await tapNotification(services, id);

    expect(screen).toHavePathname('/calendar/2027-10-14');
  });

  test('on a memorial day opens a request for the departed', async () => {
    const services = await createReminderServices({});
    const details = { list: 'departed', name: 'Anna', rank: '', note: '' };
    await addNames(services.database, [
      { ...details, reposeDate: '2027-01-30', hasReminders: true },
    ]);
    await renderApp({ services });
    const [id] = services.notifier.pending.keys();
    await deliverNotification(services, id);

    await tapNotification(services, id);

    expect(screen).toHavePathname('/requests/new');
  });

  test.each(['/confession', 'https://example.org/prayers/morning', '/prayers/morning/../..'])(
    'with the route %s is ignored',
    async (route) => {
      const services = await renderWithReminders('/settings');

      await tapNotification(services, 'unknown', route);

      expect(screen).toHavePathname('/settings');
    },
  );
});

describe('the banner', () => {
  async function deliverInForeground(url = '/settings') {
    await deliverNotification(await renderWithReminders(url), EVENING_ID, { isForeground: true });
  }

  test('opens the prayers and then disappears', async () => {
    await deliverInForeground();

    await press('Open');

    expect(screen).toHavePathname('/prayers/evening');
    expectOnlyHomeBehind();
    expect(screen.queryByText('It is 21:00')).toBeNull();
  });

  test('can be dismissed', async () => {
    await deliverInForeground();

    await press('Not now');

    expect(screen.queryByText('It is 21:00')).toBeNull();
  });

  test('disappears when the app is left', async () => {
    await deliverInForeground();

    await changeAppState('background');

    expect(screen.queryByText('It is 21:00')).toBeNull();
  });

  test('does not interrupt the same prayers', async () => {
    await deliverInForeground('/prayers/evening');

    expect(screen.queryByText('It is 21:00')).toBeNull();
  });

  test('is not shown for a delivery in the background', async () => {
    await deliverNotification(await renderWithReminders(), EVENING_ID);

    expect(screen.queryByText('It is 21:00')).toBeNull();
  });
});

describe('the schedule', () => {
  test('is restored on return to the foreground', async () => {
    const { notifier } = await renderWithReminders();
    notifier.pending.clear();

    await changeAppState('active');
    await advanceTime();

    expect(notifier.pending.size).toBe(13);
  });

  test('follows a changed feed', async () => {
    const { notifier, apiClient } = await renderWithReminders();
    const body = buildFeed({ feasts: [buildFixedFeast('added', 3, 1)] });
    apiClient.fetchFeed.mockResolvedValue({ isModified: true, body, etag: '"2"' });

    await changeAppState('active');
    await advanceTime();
    await advanceTime();

    const feastIds = [...notifier.pending.keys()].filter((id) => id.startsWith('feast'));
    expect(new Set(feastIds.map((id) => id.split('-').at(-1)))).toEqual(new Set(['added']));
  });

  test('follows a time zone change while the app is open', async () => {
    setTimeZone('Europe/Athens');
    const { notifier } = await renderWithReminders();

    setTimeZone('Pacific/Tongatapu');
    await advanceTime(60_000);
    await advanceTime();

    expect(notifier.pending.get(EVENING_ID).when.toISOString()).toBe('2027-02-01T08:00:00.000Z');
  });
});
