import { createNoteStore } from '@/lib/confession/createNoteStore';

import { openTestConnection } from './database';

/** The real note store on an unencrypted file in memory. Tests inspect and break it through `file`. */
export async function createFakeConfessionStore() {
  const file = { bytes: undefined, isOpen: false, openError: null, writeError: null };

  async function openConnection() {
    if (file.openError) {
      throw file.openError;
    }
    const connection = await openTestConnection(file.bytes);
    file.isOpen = true;
    return {
      ...connection,
      async runAsync(sql, parameters) {
        if (file.writeError) {
          throw file.writeError;
        }
        return connection.runAsync(sql, parameters);
      },
      async closeAsync() {
        file.bytes = connection.exportFileBytes();
        file.isOpen = false;
      },
    };
  }

  async function deleteFile() {
    file.bytes = undefined;
    file.openError = null;
  }

  return { ...createNoteStore({ openConnection, deleteFile }), file };
}
