const DEFAULT_DOWNLOAD_SIZE_BYTES = 1000;

/** Files in memory. A track of `feed` downloads with its listed size. */
export function createFakeFileStore(networkMonitor, feed) {
  const files = new Map<string, { text?: string; sizeBytes: number }>();

  return {
    files,
    readText: async (path) => files.get(path)?.text ?? null,
    async writeText(path, text) {
      files.set(path, { text, sizeBytes: text.length });
    },
    downloadFile: jest.fn(async (url, path, _options) => {
      if (!networkMonitor.isOnline()) {
        throw new TypeError('Network request failed');
      }
      const track = feed.tracks.find((candidate) => url.endsWith(candidate.url));
      const sizeBytes = track?.sizeBytes ?? DEFAULT_DOWNLOAD_SIZE_BYTES;
      files.set(path, { sizeBytes });
      return sizeBytes;
    }),
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, { sizeBytes }]) => ({ name: path.slice(directory.length + 1), sizeBytes })),
    getFileUri: async (path) => `file:///no-backup/${path}`,
  };
}
