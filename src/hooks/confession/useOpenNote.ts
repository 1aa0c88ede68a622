import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';

import { ALL_PROMPTS } from '@/content/confession/prompts';

interface NoteNavigation {
  openNote: (noteId: string) => void;
  startNote: (prompt?: string) => void;
}

/** Route parameters outlive the lock, so they carry identifiers and never text. */
export function useOpenNote(): NoteNavigation {
  const router = useRouter();

  return {
    openNote: (noteId) => router.navigate(`/confession/${noteId}`),
    startNote(prompt) {
      const query = prompt ? `?promptIndex=${ALL_PROMPTS.indexOf(prompt)}` : '';
      router.navigate(`/confession/${randomUUID()}${query}`);
    },
  };
}
