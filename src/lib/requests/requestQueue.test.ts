import fc from 'fast-check';

import { buildDraft } from '@test/builders/requests';
import { createTestDatabase } from '@test/fakes/database';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';

import { findRequest, listRequests, requeueRequest, submitDraft } from './repository';
import { createRequestQueue } from './requestQueue';

const LONGEST_BACKOFF_MS = 300_000;

beforeEach(() => {
  jest.useFakeTimers();
});

async function createQueueServices(submitRequest) {
  return {
    apiClient: { submitRequest: jest.fn(submitRequest) },
    database: await createTestDatabase(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}

/** Starts a queue that holds one request, and waits for its first attempt. */
async function startQueue(submitRequest, { isOnline = true } = {}) {
  const services = await createQueueServices(submitRequest);
  const draft = buildDraft();
  await submitDraft(services.database, draft);
  services.networkMonitor.setOnline(isOnline);
  const queue = createRequestQueue(services);
  const stopQueue = queue.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...services,
    queue,
    stopQueue,
    getRequest: () => findRequest(services.database, draft.id),
  };
}

test('retries after 5 and then 20 seconds', async () => {
  const attemptTimes = [];
  const startTime = Date.now();
  await startQueue(async () => {
    attemptTimes.push(Date.now() - startTime);
    return { statusCode: 500 };
  });

  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(attemptTimes).toEqual([0, 5_000, 25_000]);
});

test('waits for Retry-After when it exceeds the backoff', async () => {
  const { apiClient } = await startQueue(async () => ({ statusCode: 503, retryAfterSec: 60 }));

  await jest.advanceTimersByTimeAsync(59_000);

  expect(apiClient.submitRequest).toHaveBeenCalledTimes(1);
});

test('makes no attempt while offline', async () => {
  const { apiClient } = await startQueue(async () => ({ statusCode: 204 }), { isOnline: false });

  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(apiClient.submitRequest).not.toHaveBeenCalled();
});

test('uses no attempt when the phone goes offline during a send', async () => {
  let rejectSend;
  const { networkMonitor, getRequest } = await startQueue(
    () => new Promise((_, reject) => (rejectSend = reject)),
  );

  networkMonitor.setOnline(false);
  rejectSend(new TypeError('Network request failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(await getRequest()).toMatchObject({ status: 'queued', attemptCount: 0 });
});

test('ends the backoff on reconnection', async () => {
  const { apiClient, networkMonitor } = await startQueue(async () => ({ statusCode: 500 }));

  networkMonitor.setOnline(false);
  networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(apiClient.submitRequest).toHaveBeenCalledTimes(2);
});

test('sends again with the same key after the app is killed during a send', async () => {
  const { stopQueue, getRequest, ...services } = await startQueue(() => new Promise(() => {}));
  stopQueue();
  services.apiClient.submitRequest.mockResolvedValue({ statusCode: 204 });

  createRequestQueue(services).start();
  await jest.advanceTimersByTimeAsync(0);

  const { id, status } = await getRequest();
  expect(status).toBe('sent');
  expect(services.apiClient.submitRequest.mock.calls.map(([, key]) => key)).toEqual([id, id]);
});

const SERVER_MODES = ['accept', 'refuse', 'error', 'reject', 'loseResponse', 'hang'];
const ACTIONS = ['submit', 'submit', 'disconnect', 'connect', 'restart', 'retry', 'wait'];

/** An app and an idempotent server, driven by the actions above and by changes of server mode. */
async function createSimulation() {
  const storedNamesByKey = new Map();
  const submittedNames = [];
  let serverMode = 'accept';
  const services = await createQueueServices(async ({ names }, key) => {
    if (serverMode === 'refuse') throw new TypeError('Connection refused');
    if (serverMode === 'error') return { statusCode: 500 };
    if (serverMode === 'reject') return { statusCode: 422 };
    storedNamesByKey.set(key, names[0]);
    if (serverMode === 'loseResponse') throw new TypeError('Connection reset');
    return serverMode === 'hang' ? new Promise(() => {}) : { statusCode: 204 };
  });
  let queue = createRequestQueue(services);
  let stopQueue = queue.start();

  const handlers = {
    async submit() {
      const name = `Name ${submittedNames.length}`;
      submittedNames.push(name);
      await submitDraft(services.database, buildDraft({ names: [name] }));
      void queue.sendDueRequests();
    },
    async retry() {
      for (const { id } of await listRequests(services.database)) {
        await requeueRequest(services.database, id);
      }
      void queue.sendDueRequests();
    },
    restart() {
      stopQueue();
      queue = createRequestQueue(services);
      stopQueue = queue.start();
    },
    disconnect: () => services.networkMonitor.setOnline(false),
    connect: () => services.networkMonitor.setOnline(true),
    wait: () => jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS),
  };

  async function runSteps(steps) {
    for (const step of steps) {
      if (SERVER_MODES.includes(step)) {
        serverMode = step;
      } else {
        await handlers[step]();
      }
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return { database: services.database, storedNamesByKey, submittedNames, runSteps };
}

test('ends any sequence of events with every request sent once or failed', async () => {
  const stepsArbitrary = fc.array(fc.constantFrom(...ACTIONS, ...SERVER_MODES), {
    maxLength: 40,
    size: 'max',
  });
  const finalModeArbitrary = fc.constantFrom('accept', 'error', 'loseResponse');

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, finalModeArbitrary, async (steps, finalMode) => {
      const { database, storedNamesByKey, submittedNames, runSteps } = await createSimulation();

      await runSteps([...steps, finalMode, 'connect', 'restart', 'wait']);

      const requests = (await listRequests(database)).reverse();
      const storedNames = [...storedNamesByKey.values()];
      const unfinishedRequests = requests.filter(
        ({ status, names }) =>
          status !== 'failed' && !(status === 'sent' && storedNames.includes(names[0])),
      );
      expect(requests.map(({ names }) => names[0])).toEqual(submittedNames);
      expect(unfinishedRequests).toEqual([]);
      expect(storedNames).toEqual([...new Set(storedNames)]);
    }),
    { seed: 20270111, numRuns: 60 },
  );
});
