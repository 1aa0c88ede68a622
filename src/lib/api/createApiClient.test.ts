import { runInThisContext } from 'node:vm';

import { createApiClient } from './createApiClient';

// jest-expo replaces the global Response with a stub.
const NodeResponse = runInThisContext('Response');
const REQUEST_BODY = { kind: 'health', names: ['Anna'], serviceType: 'Single prayer', note: '' };

function createClient(body, init) {
  const fetch = jest.fn(async () => new NodeResponse(body, init));
  const apiClient = createApiClient({ baseUrl: 'https://example.org', fetch });
  return { apiClient, getSentHeaders: () => fetch.mock.calls[0][0].headers };
}

test('returns the feed with its ETag', async () => {
  const { apiClient } = createClient('{"version":1}', { headers: { ETag: 'W/"1"' } });

  expect(await apiClient.fetchFeed(null)).toEqual({
    isModified: true,
    body: { version: 1 },
    etag: 'W/"1"',
  });
});

test('sends no If-None-Match without a cached ETag', async () => {
  const { apiClient, getSentHeaders } = createClient('{}');

  await apiClient.fetchFeed(null);

  expect(getSentHeaders().has('If-None-Match')).toBe(false);
});

test('reports a 304 as not modified', async () => {
  const { apiClient } = createClient(null, { status: 304 });

  expect(await apiClient.fetchFeed('W/"1"')).toEqual({ isModified: false });
});

test.each([
  ['a 500', '{}', { status: 500 }, '500'],
  ['a truncated body', '{"version":1,"artic', {}, 'JSON'],
  ['the HTML page of a captive portal', '<html>Log in</html>', {}, 'JSON'],
])('rejects %s from GET /feed', async (_name, body, init, expectedMessage) => {
  const { apiClient } = createClient(body, init);

  await expect(apiClient.fetchFeed(null)).rejects.toThrow(expectedMessage);
});

test('sends the idempotency key with a request', async () => {
  const { apiClient, getSentHeaders } = createClient(null, { status: 204 });

  await apiClient.submitRequest(REQUEST_BODY, 'key-1');

  expect(getSentHeaders().get('Idempotency-Key')).toBe('key-1');
});

test('reports the status and Retry-After of a refused request', async () => {
  const { apiClient } = createClient('{}', { status: 503, headers: { 'Retry-After': '30' } });

  expect(await apiClient.submitRequest(REQUEST_BODY, 'key-1')).toMatchObject({
    statusCode: 503,
    retryAfterSec: 30,
  });
});

test('names the missing setting when there is no base URL', () => {
  expect(() => createApiClient({ baseUrl: undefined })).toThrow('EXPO_PUBLIC_API_URL');
});
