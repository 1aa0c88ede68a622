import { createTaskQueue } from '@/lib/createTaskQueue';
import { applyMigrations } from '@/lib/database/createDatabase';
import type { ConfessionNote, ConfessionStore } from '@/lib/services/confessionStore';
import type { SqlConnection } from '@/lib/services/database';

export interface NoteConnection extends SqlConnection {
  closeAsync(): Promise<void>;
}

export interface NoteDatabaseFile {
  openConnection(): Promise<NoteConnection>;
  /** Called with no connection open. */
  deleteFile(): Promise<void>;
}

/** Entry N upgrades confession.db to `user_version` N + 1. Append only. */
const NOTE_MIGRATIONS = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    prompt TEXT NOT NULL,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
];

// A write-ahead log would keep deleted text despite secure_delete.
const ERASURE_PRAGMAS = 'PRAGMA journal_mode = DELETE; PRAGMA secure_delete = ON';

async function openMigratedConnection(file: NoteDatabaseFile): Promise<NoteConnection> {
  const connection = await file.openConnection();
  try {
    await connection.execAsync(ERASURE_PRAGMAS);
    await applyMigrations(connection, NOTE_MIGRATIONS);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export function createNoteStore(file: NoteDatabaseFile): ConfessionStore {
  const enqueueTask = createTaskQueue();
  // The latest version of each note until it is written, so that a failed write loses nothing.
  const unsavedNotes = new Map<string, ConfessionNote>();
  let openConnection: NoteConnection | undefined;

  async function getConnection(): Promise<NoteConnection> {
    openConnection ??= await openMigratedConnection(file);
    return openConnection;
  }

  async function closeConnection(): Promise<void> {
    const connection = openConnection;
    openConnection = undefined;
    await connection?.closeAsync();
  }

  /** Skips `note` when a later call has replaced or deleted it, as happens during fast typing. */
  async function writeNote(note: ConfessionNote): Promise<void> {
    const isLatestVersion = () => unsavedNotes.get(note.id) === note;
    if (!isLatestVersion()) {
      return;
    }
    const connection = await getConnection();
    await connection.runAsync(
      'INSERT OR REPLACE INTO notes (id, prompt, text, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
      [note.id, note.prompt, note.text, note.createdAt, note.updatedAt],
    );
    if (isLatestVersion()) {
      unsavedNotes.delete(note.id);
    }
  }

  return {
    listNotes: () =>
      enqueueTask(async () => {
        const connection = await getConnection();
        const savedNotes = await connection.getAllAsync<ConfessionNote>(
          'SELECT id, prompt, text, created_at AS createdAt, updated_at AS updatedAt FROM notes',
          [],
        );
        return [...savedNotes.filter(({ id }) => !unsavedNotes.has(id)), ...unsavedNotes.values()]
          .map((note) => ({ ...note, isSaved: !unsavedNotes.has(note.id) }))
          .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
      }),
    saveNote(note) {
      unsavedNotes.set(note.id, note);
      return enqueueTask(() => writeNote(note));
    },
    deleteNote(noteId) {
      unsavedNotes.delete(noteId);
      return enqueueTask(async () => {
        const connection = await getConnection();
        await connection.runAsync('DELETE FROM notes WHERE id = ?', [noteId]);
      });
    },
    eraseAll() {
      unsavedNotes.clear();
      return enqueueTask(async () => {
        await closeConnection();
        await file.deleteFile();
      });
    },
    async close() {
      const retries = [...unsavedNotes.values()].map((note) => enqueueTask(() => writeNote(note)));
      const closing = enqueueTask(closeConnection);
      await Promise.all(retries).finally(() => closing);
    },
  };
}
