/** A test adds to `cachedUris` the images that the phone has already shown. */
export function createFakeImageCache() {
  const cachedUris = new Set<string>();
  return {
    cachedUris,
    hasImage: async (uri) => cachedUris.has(uri),
    getSizeBytes: jest.fn(async () => 0),
  };
}
