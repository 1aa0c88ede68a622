export interface ConfessionNote {
  id: string;
  /** The question that the note answers, or ''. */
  prompt: string;
  text: string;
  createdAt: string;
  updatedAt: string;
}

export interface ListedNote extends ConfessionNote {
  /** False when the last write failed, so that this version exists in memory only. */
  isSaved: boolean;
}

/**
 * - `undecryptable`: the file exists and its key is missing or wrong; only `eraseAll` recovers.
 * - `unprotected`: encryption or backup exclusion is unavailable, so nothing may be stored.
 */
export type StoreFailureReason = 'undecryptable' | 'unprotected';

export class ConfessionStoreError extends Error {
  readonly reason: StoreFailureReason;

  constructor(reason: StoreFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** The notes, in an encrypted database outside the system backup. Calls run in call order. */
export interface ConfessionStore {
  /** Newest first. */
  listNotes(): Promise<ListedNote[]>;
  /** Inserts or updates. After a rejection the note is still listed, and `close` retries it. */
  saveNote(note: ConfessionNote): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
  /** Deletes the database file and its key. */
  eraseAll(): Promise<void>;
  /** Releases the key and the decrypted pages. The next call reopens the database. */
  close(): Promise<void>;
}
