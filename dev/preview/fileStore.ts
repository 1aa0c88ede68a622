import type { FileStore } from '@/lib/services/fileStore';

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createPreviewFileStore(): FileStore {
  const cache = caches.open('no-backup');
  const objectUrls = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob | undefined> {
    const response = await (await cache).match(`/${path}`);
    return response?.blob();
  }

  async function requireBlob(path: string): Promise<Blob> {
    const blob = await readBlob(path);
    if (!blob) {
      throw new Error(`File ${path} does not exist.`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    objectUrls.delete(path);
    await (await cache).put(`/${path}`, new Response(blob));
  }

  async function deleteFile(path: string): Promise<void> {
    objectUrls.delete(path);
    await (await cache).delete(`/${path}`);
  }

  return {
    deleteFile,
    async readText(path) {
      return (await readBlob(path))?.text() ?? null;
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async downloadFile(url, path, { signal, onProgress }) {
      // An image or audio element may have cached the URL without CORS headers.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok || !response.body) {
        throw new Error(`GET ${url} returned status ${response.status}.`);
      }
      let bytesWritten = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          bytesWritten += chunk.length;
          onProgress?.(bytesWritten);
          controller.enqueue(chunk);
        },
      });
      const blob = await new Response(response.body.pipeThrough(progressStream), {
        headers: response.headers,
      }).blob();
      await writeBlob(path, blob);
      return blob.size;
    },
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await requireBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    async listFiles(directory) {
      const paths = (await (await cache).keys()).map(({ url }) => new URL(url).pathname.slice(1));
      const files = [];
      for (const path of paths.filter((candidate) => candidate.startsWith(`${directory}/`))) {
        const blob = await readBlob(path);
        if (blob) {
          files.push({ name: path.slice(directory.length + 1), sizeBytes: blob.size });
        }
      }
      return files;
    },
    async getFileUri(path) {
      const uri = objectUrls.get(path) ?? URL.createObjectURL(await requireBlob(path));
      objectUrls.set(path, uri);
      return uri;
    },
  };
}
