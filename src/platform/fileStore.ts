import { Directory, File } from 'expo-file-system';

import type { FileStore } from '@/lib/services/fileStore';

import { getNoBackupDirectory } from './noBackupDirectory';

function getFile(path: string): File {
  return new File(getNoBackupDirectory(), path);
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createFileStore(): FileStore {
  return {
    async readText(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },
    async writeText(path, text) {
      getWritableFile(path).write(text);
    },
    async downloadFile(url, path, { signal, onProgress }) {
      const file = await File.downloadFileAsync(url, getWritableFile(path), {
        idempotent: true,
        signal,
        onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      });
      return file.size;
    },
    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true });
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },
    async listFiles(directoryName) {
      const directory = new Directory(getNoBackupDirectory(), directoryName);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => ({ name: entry.name, sizeBytes: entry.size ?? 0 }));
    },
    async getFileUri(path) {
      return getFile(path).uri;
    },
  };
}
