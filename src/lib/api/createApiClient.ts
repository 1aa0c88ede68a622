import createClient from 'openapi-fetch';

import type { ApiClient } from '@/lib/services/apiClient';

import type { paths } from './generated';

const DEFAULT_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  baseUrl: string | undefined;
  fetch?: typeof globalThis.fetch;
  timeoutMs?: number;
}

export function createApiClient({
  baseUrl,
  fetch,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  if (!baseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; expected the origin of the Lampada server.');
  }
  // A cookie set by a proxy would identify the device across requests.
  const client = createClient<paths>({ baseUrl, fetch, credentials: 'omit' });

  return {
    async fetchFeed(etag) {
      const { data, response } = await client.GET('/feed', {
        headers: { 'If-None-Match': etag },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 304) {
        return { isModified: false };
      }
      if (!response.ok) {
        throw new Error(`GET /feed returned status ${response.status}.`);
      }
      return { isModified: true, body: data, etag: response.headers.get('ETag') };
    },

    async submitRequest(body, idempotencyKey) {
      const { error, response } = await client.POST('/requests', {
        body,
        headers: { 'Idempotency-Key': idempotencyKey },
        signal: AbortSignal.timeout(timeoutMs),
      });
      return {
        statusCode: response.status,
        errorBody: error,
        retryAfterSec: Number(response.headers.get('Retry-After')) || undefined,
      };
    },

    resolveMediaUrl(url) {
      return new URL(url, baseUrl).href;
    },
  };
}
