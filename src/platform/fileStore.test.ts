import { File } from 'expo-file-system';

import { createFileStore } from './fileStore';

// jest-expo backs expo-file-system with files in memory, so each test uses its own directory.
const fileStore = createFileStore();

test('reads back a file written into a new directory', async () => {
  await fileStore.writeText('written/a.json', 'text');

  expect(await fileStore.readText('written/a.json')).toBe('text');
});

test('reads a missing file as null', async () => {
  expect(await fileStore.readText('missing/a.json')).toBeNull();
});

test('moves a file over an existing one', async () => {
  await fileStore.writeText('moved/old', 'old');
  await fileStore.writeText('moved/new', 'newer');

  await fileStore.moveFile('moved/new', 'moved/old');

  expect(await fileStore.listFiles('moved')).toEqual([{ name: 'old', sizeBytes: 5 }]);
});

test('deletes a missing file without an error', async () => {
  await expect(fileStore.deleteFile('missing/a.json')).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test('keeps files in the directory that is excluded from backups', async () => {
  expect(await fileStore.getFileUri('tracks/a.mp3')).toMatch(/\/no-backup\/tracks\/a\.mp3$/);
});

test('reports the bytes written during a download', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file, options) => {
    options.onProgress({ bytesWritten: 10, totalBytes: 20 });
    return file;
  });

  await fileStore.downloadFile('https://example.org/a.mp3', 'tracks/a.mp3', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(10);
});
