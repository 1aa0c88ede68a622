import { getRandomBytesAsync } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { createNoteStore, type NoteConnection } from '@/lib/confession/createNoteStore';
import { type ConfessionStore, ConfessionStoreError } from '@/lib/services/confessionStore';

import { excludeDirectoryFromBackup, getNoBackupDirectory } from './noBackupDirectory';

const DATABASE_NAME = 'confession.db';
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];
const KEY_NAME = 'confessionDatabaseKey';
const KEY_LENGTH_BYTES = 32;
// requireAuthentication stays off: with it, enrolling a new fingerprint destroys the key.
const KEY_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function getOrCreateHexKey(): Promise<string> {
  const storedKey = await getItemAsync(KEY_NAME, KEY_OPTIONS);
  if (storedKey !== null) {
    return storedKey;
  }
  if (new File(getNoBackupDirectory(), DATABASE_NAME).exists) {
    throw new ConfessionStoreError('undecryptable', `${DATABASE_NAME} exists without ${KEY_NAME}.`);
  }
  const bytes = await getRandomBytesAsync(KEY_LENGTH_BYTES);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await setItemAsync(KEY_NAME, key, KEY_OPTIONS);
  return key;
}

async function applyKey(connection: NoteConnection, hexKey: string): Promise<void> {
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // SQLite without SQLCipher ignores PRAGMA key and would write plain text.
  const row = await connection.getFirstAsync<{ cipher_version: string }>(
    'PRAGMA cipher_version',
    [],
  );
  if (!row?.cipher_version) {
    throw new ConfessionStoreError('unprotected', 'cipher_version is empty; enable useSQLCipher.');
  }
  // SQLCipher checks the key at the first read.
  await connection.execAsync('SELECT count(*) FROM sqlite_master').catch((error: unknown) => {
    throw String(error).includes('file is not a database')
      ? new ConfessionStoreError('undecryptable', `${KEY_NAME} does not decrypt ${DATABASE_NAME}.`)
      : error;
  });
}

async function openEncryptedConnection(): Promise<NoteConnection> {
  if (!excludeDirectoryFromBackup()) {
    throw new ConfessionStoreError('unprotected', 'isExcludedFromBackup is not set on no-backup/.');
  }
  const hexKey = await getOrCreateHexKey();
  // A new connection is neither cached by expo-sqlite nor shown in its developer tools.
  const connection = await openDatabaseAsync(
    DATABASE_NAME,
    { useNewConnection: true },
    getNoBackupDirectory().uri,
  );
  try {
    await applyKey(connection, hexKey);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function deleteFilesAndKey(): Promise<void> {
  FILE_SUFFIXES.map((suffix) => new File(getNoBackupDirectory(), DATABASE_NAME + suffix))
    .filter((file) => file.exists)
    .forEach((file) => file.delete());
  await deleteItemAsync(KEY_NAME, KEY_OPTIONS);
}

export function createConfessionStore(): ConfessionStore {
  // Also at every launch, because downloads and the feed cache share the directory.
  excludeDirectoryFromBackup();
  return createNoteStore({
    openConnection: openEncryptedConnection,
    deleteFile: deleteFilesAndKey,
  });
}
