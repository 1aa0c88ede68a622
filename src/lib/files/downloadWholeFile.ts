import type { DownloadOptions, FileStore } from '@/lib/services/fileStore';

/** Marks a file that is still being written, or whose writer was killed. */
export const PARTIAL_FILE_SUFFIX = '.part';

interface WholeFileOptions extends DownloadOptions {
  expectedSizeBytes?: number;
}

/** Downloads to a partial file first, so that `path` holds either the whole file or nothing. */
export async function downloadWholeFile(
  fileStore: FileStore,
  url: string,
  path: string,
  { expectedSizeBytes, ...options }: WholeFileOptions = {},
): Promise<void> {
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  try {
    const sizeBytes = await fileStore.downloadFile(url, partialPath, options);
    // expo-file-system can finish a download that was aborted just after it started.
    if (options.signal?.aborted) {
      throw new Error(`Download of ${url} was aborted.`);
    }
    if (expectedSizeBytes !== undefined && sizeBytes !== expectedSizeBytes) {
      throw new Error(`Download of ${url} has ${sizeBytes} bytes; expected ${expectedSizeBytes}.`);
    }
    await fileStore.moveFile(partialPath, path);
  } finally {
    await fileStore.deleteFile(partialPath);
  }
}

/** A file name that is safe on every file system and keeps the URL's extension. */
export function getFileNameForUrl(url: string): string {
  return url.replace(/[^\w.-]/g, '_');
}
