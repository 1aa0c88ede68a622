export const TEST_API_URL = 'https://monastery.example.org';

/** Serves `feed` and accepts every request while `networkMonitor` is online. */
export function createFakeApiClient(networkMonitor, feed) {
  function requireNetwork() {
    if (!networkMonitor.isOnline()) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    fetchFeed: jest.fn(async (_etag) => {
      requireNetwork();
      return { isModified: true, body: feed, etag: `"${feed.version}"` };
    }),
    submitRequest: jest.fn(async (_body, _idempotencyKey) => {
      requireNetwork();
      return { statusCode: 204 };
    }),
    resolveMediaUrl: (url) => new URL(url, TEST_API_URL).href,
  };
}
