import { runInThisContext } from 'node:vm';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createApiClient } from '@/lib/api/createApiClient';
import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import { FEED_CACHE_PATH } from '@/lib/feed/feedCache';

import { buildFeed } from './builders/feed';
import { TEST_API_URL } from './fakes/apiClient';
import { createFakeServices } from './fakes/services';
import { expectLoggedErrors } from './loggedErrors';
import { advanceTime, press, renderApp } from './renderApp';

// jest-expo replaces the global Response with a stub.
const NodeResponse = runInThisContext('Response');

const FEED_TEXT = JSON.stringify(buildFeed());
const UNKNOWN_VALUES_TEXT = JSON.stringify(
  buildFeed({
    announcements: ['A new field'],
    calendarStyle: 'coptic',
    feasts: [{ id: 'a', title: 'A feast', rule: 'sunday_after' }],
  }),
);

function answerWith(body) {
  return async (services) => {
    const fetch = async () => new NodeResponse(body);
    services.apiClient = createApiClient({ baseUrl: TEST_API_URL, fetch });
  };
}

function answerWithInvalidFeed(body) {
  return async (services) => {
    await answerWith(body)(services);
    expectLoggedErrors('Query feedRefresh');
  };
}

async function corruptCache(services) {
  await services.fileStore.writeText(FEED_CACHE_PATH, FEED_TEXT.slice(0, 100));
  expectLoggedErrors('Reading the feed cache');
}

/** A phone with a cached feed and one bookmark, with the app closed. */
async function createUsedPhone() {
  const services = await renderApp({ url: '/prayers/morning' });
  await press('Bookmark Opening prayers');
  screen.unmount();
  return services;
}

async function openScreen(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

describe.each([
  ['a truncated feed', answerWithInvalidFeed(FEED_TEXT.slice(0, 5000))],
  [
    'the page of a captive portal',
    answerWithInvalidFeed('<html><body>Log in to Wi-Fi</body></html>'),
  ],
  ['a feed with unknown fields and values', answerWith(UNKNOWN_VALUES_TEXT)],
  ['a corrupt cache file', corruptCache],
])('after %s', (_name, injectFault) => {
  beforeEach(async () => {
    const services = await createUsedPhone();
    await injectFault(services);
    await renderApp({ services });
  });

  test('the prayer book opens', async () => {
    await openScreen('/prayers/morning');

    expect(screen.getByRole('heading', { name: 'Opening prayers' })).toBeOnTheScreen();
  });

  test('the bookmark is kept', async () => {
    await openScreen('/prayers');

    expect(screen.getByRole('button', { name: /^Opening prayers/ })).toBeOnTheScreen();
  });

  test('the articles are listed', async () => {
    await openScreen('/monastery');

    expect(screen.getByText('Miracles and healings')).toBeOnTheScreen();
  });
});

describe('when a database write fails', () => {
  async function removeBookmarkWithoutWriteAccess() {
    const services = await createUsedPhone();
    await renderApp({ url: '/prayers/morning', services });
    await services.database.runAsync('PRAGMA query_only = ON', []);
    expectLoggedErrors('A mutation');
    await press(/Opening prayers/);
    return services;
  }

  test('the user is told', async () => {
    await removeBookmarkWithoutWriteAccess();

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('the stored data is unchanged', async () => {
    await removeBookmarkWithoutWriteAccess();

    await openScreen('/prayers');

    expect(screen.getByRole('button', { name: /^Opening prayers/ })).toBeOnTheScreen();
  });
});

test('the prayer book opens when the database cannot be opened', async () => {
  const database = createDatabase(() => Promise.reject(new Error('Disk I/O error')), MIGRATIONS);
  expectLoggedErrors('Loading the settings');

  await renderApp({
    url: '/prayers/morning',
    services: { ...(await createFakeServices()), database },
  });

  expect(screen.getByRole('heading', { name: 'Opening prayers' })).toBeOnTheScreen();
});
