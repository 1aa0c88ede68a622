import { runInThisContext } from 'node:vm';

import { createApiClient } from '@/lib/api/createApiClient';
import { buildDraft } from '@test/builders/requests';
import { createTestDatabase } from '@test/fakes/database';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';

import { startFixtureServer } from '../../../dev/fixture-server/fixtureServer';
import { findRequest, requeueRequest, submitDraft } from './repository';
import { createRequestQueue } from './requestQueue';

// The preset replaces the global fetch with a stub.
const nodeFetch = runInThisContext('fetch');

let server;
let stopQueue;

beforeEach(async () => {
  server = await startFixtureServer();
});

afterEach(async () => {
  stopQueue();
  await server.close();
});

/** A started queue that holds one request. Each `sendAllRequests` call makes one attempt. */
async function startQueue(behavior, timeoutMs = 60_000) {
  await server.setBehavior(behavior);
  const database = await createTestDatabase();
  const apiClient = createApiClient({ baseUrl: server.url, fetch: nodeFetch, timeoutMs });
  const queue = createRequestQueue({
    apiClient,
    database,
    networkMonitor: createFakeNetworkMonitor(),
  });
  stopQueue = queue.start();
  await queue.sendDueRequests();
  const { id } = buildDraft();
  await submitDraft(database, buildDraft({ id }));

  async function makeAttempts(attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      await queue.sendAllRequests();
    }
    return findRequest(database, id);
  }
  return { id, database, makeAttempts };
}

test('sends a request through a delay that is shorter than the timeout', async () => {
  const { makeAttempts } = await startQueue({ delayMs: 50 });

  expect(await makeAttempts(1)).toMatchObject({ status: 'sent', sentAt: expect.any(String) });
  expect(server.storedRequests).toEqual([
    { kind: 'health', names: ['Anna', 'John'], serviceType: 'Single prayer', note: '' },
  ]);
});

test('keeps a request queued after a timeout', async () => {
  const { makeAttempts } = await startQueue({ delayMs: 1_000 }, 20);

  expect(await makeAttempts(1)).toMatchObject({ status: 'queued', attemptCount: 1 });
});

describe.each([
  ['status 500', { statusCode: 500 }],
  ['a refused connection', { isRefusing: true }],
])('after %s', (_, behavior) => {
  test('sends the request on the third attempt when the server has recovered', async () => {
    const { makeAttempts } = await startQueue(behavior);
    await makeAttempts(2);

    await server.setBehavior({});

    expect(await makeAttempts(1)).toMatchObject({ status: 'sent' });
    expect(server.storedRequests).toHaveLength(1);
  });

  test('marks the request failed after three attempts and makes no fourth', async () => {
    const { makeAttempts } = await startQueue(behavior);

    expect(await makeAttempts(4)).toMatchObject({
      status: 'failed',
      attemptCount: 3,
      rejectionReason: null,
    });
  });
});

test('sends the same Idempotency-Key in every attempt and in Retry', async () => {
  const { id, database, makeAttempts } = await startQueue({ statusCode: 500 });
  await makeAttempts(3);

  await requeueRequest(database, id);
  await makeAttempts(1);

  expect(server.receivedKeys).toEqual([id, id, id, id]);
});

test.each([
  [422, { detail: [{ loc: ['body', 'names', 0] }] }, 'did not accept the names'],
  [413, undefined, 'too long'],
  [404, 'Not Found', 'error 404'],
])('marks a request failed at once on status %i', async (statusCode, errorBody, expectedReason) => {
  const { makeAttempts } = await startQueue({ statusCode, errorBody });

  expect(await makeAttempts(2)).toMatchObject({
    status: 'failed',
    attemptCount: 1,
    rejectionReason: expect.stringContaining(expectedReason),
  });
});
