import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createNoteStore } from '@/lib/confession/createNoteStore';
import { type ConfessionStore, ConfessionStoreError } from '@/lib/services/confessionStore';

const DATABASE_NAME = 'confession.db';

/**
 * Unencrypted, because the browser build of SQLite has no SQLCipher. Setting
 * `localStorage.confessionStoreFailure` to 'undecryptable' or 'unprotected' simulates that failure.
 */
export function createPreviewConfessionStore(): ConfessionStore {
  return createNoteStore({
    async openConnection() {
      const reason = localStorage.getItem('confessionStoreFailure');
      if (reason === 'undecryptable' || reason === 'unprotected') {
        throw new ConfessionStoreError(reason, `confessionStoreFailure is '${reason}'.`);
      }
      return openDatabaseAsync(DATABASE_NAME);
    },
    async deleteFile() {
      localStorage.removeItem('confessionStoreFailure');
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  });
}
