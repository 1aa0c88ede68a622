import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { logError } from '@/lib/logError';
import type { ListedNote } from '@/lib/services/confessionStore';

export type InitialNote = Omit<ListedNote, 'updatedAt'>;

export type NoteWrite = 'save' | 'delete';

interface NoteDraft {
  text: string;
  /** Undefined when the last write succeeded. */
  failedWrite: NoteWrite | undefined;
  changeText: (text: string) => void;
  /** Also keeps a prompt that has no text under it. Resolves to false when the write fails. */
  saveNote: () => Promise<boolean>;
  /** Resolves to false when the write fails. */
  deleteNote: () => Promise<boolean>;
}

/**
 * Writes every change at once: with no debounce, nothing is pending when the editor unmounts or the
 * app is suspended. It bypasses `useMutation`, whose cache would hold the text.
 */
export function useNoteDraft(initialNote: InitialNote): NoteDraft {
  const { confessionStore } = useServices();
  const [text, setText] = useState(initialNote.text);
  const [failedWrite, setFailedWrite] = useState<NoteWrite | undefined>(
    initialNote.isSaved ? undefined : 'save',
  );
  const { id, prompt, createdAt } = initialNote;

  async function trackWrite(type: NoteWrite, write: Promise<void>): Promise<boolean> {
    try {
      await write;
      setFailedWrite(undefined);
      return true;
    } catch (error) {
      logError('Writing a confession note', error);
      setFailedWrite(type);
      return false;
    }
  }

  function deleteNote(): Promise<boolean> {
    return trackWrite('delete', confessionStore.deleteNote(id));
  }

  function storeText(newText: string): Promise<boolean> {
    if (!prompt && !newText.trim()) {
      return deleteNote();
    }
    const updatedAt = new Date().toISOString();
    return trackWrite(
      'save',
      confessionStore.saveNote({ id, prompt, text: newText, createdAt, updatedAt }),
    );
  }

  return {
    text,
    failedWrite,
    changeText(newText) {
      setText(newText);
      void storeText(newText);
    },
    saveNote: () => storeText(text),
    deleteNote,
  };
}
