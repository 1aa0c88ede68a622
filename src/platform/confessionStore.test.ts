import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { buildNote } from '@test/builders/confessionNote';

import { createConfessionStore } from './confessionStore';
import { excludeDirectoryFromBackup } from './noBackupDirectory';

const mockFileNames = new Set();

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(0x0a),
}));
jest.mock('expo-file-system', () => ({
  File: function File(_directory, name) {
    return { exists: mockFileNames.has(name), delete: () => mockFileNames.delete(name) };
  },
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('./noBackupDirectory', () => ({
  excludeDirectoryFromBackup: jest.fn(),
  getNoBackupDirectory: () => ({ uri: 'file:///documents/no-backup/' }),
}));

const STORED_KEY = 'ab'.repeat(32);

let connection;

beforeEach(() => {
  jest.resetAllMocks();
  mockFileNames.clear();
  connection = {
    closeAsync: jest.fn(async () => {}),
    execAsync: jest.fn(async () => {}),
    getAllAsync: jest.fn(async () => []),
    getFirstAsync: jest.fn(async () => ({ cipher_version: '4.7.0 community', user_version: 0 })),
    runAsync: jest.fn(async () => ({ changes: 1 })),
  };
  openDatabaseAsync.mockResolvedValue(connection);
  getItemAsync.mockResolvedValue(STORED_KEY);
  excludeDirectoryFromBackup.mockReturnValue(true);
});

test('excludes the directory from backup at launch, without opening the database', () => {
  createConfessionStore();

  expect(excludeDirectoryFromBackup).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('opens confession.db in the no-backup directory', async () => {
  await createConfessionStore().listNotes();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'confession.db',
    { useNewConnection: true },
    'file:///documents/no-backup/',
  );
});

test('runs PRAGMA key before any other statement', async () => {
  await createConfessionStore().listNotes();

  expect(connection.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${STORED_KEY}'"`);
  expect(connection.execAsync.mock.invocationCallOrder[0]).toBeLessThan(
    connection.getFirstAsync.mock.invocationCallOrder[0],
  );
});

test('creates a 32-byte device-only key on first use', async () => {
  getItemAsync.mockResolvedValue(null);

  await createConfessionStore().listNotes();

  expect(setItemAsync).toHaveBeenCalledWith('confessionDatabaseKey', '0a'.repeat(32), {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('refuses to write when cipher_version is empty', async () => {
  connection.getFirstAsync.mockResolvedValue(null);

  await expect(createConfessionStore().saveNote(buildNote())).rejects.toMatchObject({
    reason: 'unprotected',
  });

  expect(connection.runAsync).not.toHaveBeenCalled();
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('refuses to write when the directory is not excluded from backup', async () => {
  excludeDirectoryFromBackup.mockReturnValue(false);

  await expect(createConfessionStore().saveNote(buildNote())).rejects.toMatchObject({
    reason: 'unprotected',
  });

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('reports a file without a key as undecryptable and creates no key', async () => {
  mockFileNames.add('confession.db');
  getItemAsync.mockResolvedValue(null);

  await expect(createConfessionStore().listNotes()).rejects.toMatchObject({
    reason: 'undecryptable',
  });

  expect(setItemAsync).not.toHaveBeenCalled();
});

test('reports a file that the key does not fit as undecryptable', async () => {
  connection.execAsync
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Error code 26: file is not a database'));

  await expect(createConfessionStore().listNotes()).rejects.toMatchObject({
    reason: 'undecryptable',
  });
});

test('deletes nothing when reading the key throws', async () => {
  mockFileNames.add('confession.db');
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(createConfessionStore().listNotes()).rejects.toThrow('not allowed');

  expect(mockFileNames).toContain('confession.db');
  expect(deleteItemAsync).not.toHaveBeenCalled();
  expect(setItemAsync).not.toHaveBeenCalled();
});

test('eraseAll closes the database and deletes the file, its sidecars and the key', async () => {
  ['', '-journal', '-wal', '-shm'].forEach((suffix) => mockFileNames.add(`confession.db${suffix}`));
  const store = createConfessionStore();
  await store.listNotes();

  await store.eraseAll();

  expect(connection.closeAsync).toHaveBeenCalled();
  expect(mockFileNames.size).toBe(0);
  expect(deleteItemAsync).toHaveBeenCalledWith('confessionDatabaseKey', expect.anything());
});
