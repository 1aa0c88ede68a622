import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError, logRejection } from '@/lib/logError';
import type { Services } from '@/lib/services/services';

import { MAX_ATTEMPT_COUNT } from './limits';
import { describeRejection } from './rejection';
import { listQueuedRequests, markRequestSent, recordFailedAttempt } from './repository';
import type { PrayerRequest } from './types';

const FIRST_RETRY_DELAY_MS = 5_000;
const BACKOFF_FACTOR = 4;
const MAX_RETRY_DELAY_MS = 300_000;

type QueueServices = Pick<Services, 'apiClient' | 'database' | 'networkMonitor'>;

interface QueueListeners {
  /** Called after each attempt. */
  onChange?: () => void;
  /** Called when the result of an attempt cannot be stored. The request stays queued. */
  onWriteError?: () => void;
}

export interface RequestQueue {
  /** Sends now and on every reconnection, until the returned function is called. */
  start(): () => void;
  /** Sends the queued requests that are not in backoff. */
  sendDueRequests(): Promise<void>;
  /** Ends every backoff and sends all queued requests. */
  sendAllRequests(): Promise<void>;
}

function getRetryDelayMs(failedAttemptCount: number, retryAfterSec = 0): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (failedAttemptCount - 1);
  return Math.min(Math.max(backoffMs, retryAfterSec * 1000), MAX_RETRY_DELAY_MS);
}

/**
 * Sends stored requests one at a time. A row changes only after its attempt ends, so a request
 * whose send was interrupted stays queued; its id is the Idempotency-Key of every attempt.
 */
export function createRequestQueue(
  { apiClient, database, networkMonitor }: QueueServices,
  { onChange, onWriteError }: QueueListeners = {},
): RequestQueue {
  const enqueueTask = createTaskQueue();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStarted = false;
  let disconnectCount = 0;

  function clearBackoffTimers(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  function startBackoff(id: string, delayMs: number): void {
    const endBackoff = (): void => {
      backoffTimers.delete(id);
      logRejection('Retrying a request', sendDueRequests());
    };
    if (isStarted) {
      backoffTimers.set(id, setTimeout(endBackoff, delayMs));
    }
  }

  async function handleRetryableFailure(
    { id, attemptCount }: PrayerRequest,
    retryAfterSec?: number,
  ): Promise<void> {
    if (attemptCount + 1 >= MAX_ATTEMPT_COUNT) {
      return recordFailedAttempt(database, id, 'failed');
    }
    await recordFailedAttempt(database, id, 'queued');
    startBackoff(id, getRetryDelayMs(attemptCount + 1, retryAfterSec));
  }

  async function sendRequest(request: PrayerRequest): Promise<void> {
    const { id, kind, names, serviceType, note } = request;
    const initialDisconnectCount = disconnectCount;
    const [result] = await Promise.allSettled([
      apiClient.submitRequest({ kind, names, serviceType, note }, id),
    ]);

    if (result.status === 'rejected') {
      // A failure caused by going offline uses no attempt.
      if (disconnectCount === initialDisconnectCount) {
        await handleRetryableFailure(request);
      }
      return;
    }
    const { statusCode, retryAfterSec } = result.value;
    if (statusCode >= 200 && statusCode < 300) {
      await markRequestSent(database, id);
    } else if (statusCode >= 400 && statusCode < 500) {
      await recordFailedAttempt(database, id, 'failed', describeRejection(result.value));
    } else {
      await handleRetryableFailure(request, retryAfterSec);
    }
  }

  function sendDueRequests(): Promise<void> {
    return enqueueTask(async () => {
      while (true) {
        // Read before each send: the user can delete a request while an earlier one is in flight.
        const request = (await listQueuedRequests(database)).find(
          ({ id }) => !backoffTimers.has(id),
        );
        if (!request || !isStarted || !networkMonitor.isOnline()) {
          return;
        }
        await sendRequest(request).catch((error: unknown) => {
          logError('Storing the status of a request', error);
          startBackoff(request.id, MAX_RETRY_DELAY_MS);
          onWriteError?.();
        });
        onChange?.();
      }
    });
  }

  function sendAllRequests(): Promise<void> {
    clearBackoffTimers();
    return sendDueRequests();
  }

  function start(): () => void {
    isStarted = true;
    const unsubscribe = networkMonitor.subscribe((isOnline) => {
      if (isOnline) {
        logRejection('Sending requests after reconnection', sendAllRequests());
      } else {
        disconnectCount += 1;
      }
    });
    logRejection('Sending requests at launch', sendAllRequests());

    return () => {
      isStarted = false;
      unsubscribe();
      clearBackoffTimers();
    };
  }

  return { start, sendDueRequests, sendAllRequests };
}
