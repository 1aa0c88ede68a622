import { type ReactElement, useState } from 'react';

import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TopBar } from '@/components/ui/TopBar';
import { ALL_PROMPTS } from '@/content/confession/prompts';
import { useConfessionNote } from '@/hooks/confession/useConfessionNotes';

import { NoteEditor } from './NoteEditor';
import { StoreFailureCard } from './StoreFailureCard';

interface NoteScreenProps {
  /** An id that is not in the store starts a new note. */
  noteId: string;
  /** The index in `ALL_PROMPTS` of a new note's prompt. */
  promptIndex?: string;
}

export function NoteScreen({ noteId, promptIndex }: NoteScreenProps): ReactElement {
  const { data: storedNote, error, isPending, isSuccess, refetch } = useConfessionNote(noteId);
  const [createdAt] = useState(() => new Date().toISOString());
  const prompt = ALL_PROMPTS[Number(promptIndex)] ?? '';
  const newNote = { id: noteId, prompt, text: '', createdAt, isSaved: true };

  return (
    <Screen>
      <TopBar title={storedNote === null ? 'New note' : 'My note'} />
      {isSuccess ? (
        <NoteEditor key={noteId} initialNote={storedNote ?? newNote} isNew={storedNote === null} />
      ) : (
        <ScreenScroll>
          {isPending && <SkeletonRows rowCount={1} />}
          {error && <StoreFailureCard error={error} onRetry={() => refetch()} />}
        </ScreenScroll>
      )}
    </Screen>
  );
}
