import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastProvider';
import { logRejection } from '@/lib/logError';
import type { ListedNote } from '@/lib/services/confessionStore';

// Every query that holds note text has a key that starts with this one.
const NOTES_KEY = ['confessionNotes'];

/** Rereads the notes whenever the screen gains focus, rather than after each keystroke's save. */
export function useConfessionNotes(): UseQueryResult<ListedNote[]> {
  const { confessionStore } = useServices();
  const query = useQuery({ queryKey: NOTES_KEY, queryFn: () => confessionStore.listNotes() });
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}

/** The stored note, or null for a new one. It is read afresh for each editor that opens. */
export function useConfessionNote(noteId: string): UseQueryResult<ListedNote | null> {
  const { confessionStore } = useServices();
  return useQuery({
    queryKey: [...NOTES_KEY, noteId],
    queryFn: async () =>
      (await confessionStore.listNotes()).find(({ id }) => id === noteId) ?? null,
    gcTime: 0,
  });
}

export function useEraseNotes(onErased?: () => void): () => void {
  const { confessionStore } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => confessionStore.eraseAll(),
    meta: { showsOwnError: true },
    onError: () => showToast({ text: 'The notes could not be erased. Please try again.' }),
    onSuccess() {
      // Unlike setQueryData, this creates no entry if the notes were locked in the meantime.
      queryClient.setQueriesData({ queryKey: NOTES_KEY, exact: true }, []);
      onErased?.();
    },
  }).mutate;
}

/** Drops the notes from memory when `isUnlocked` turns false and when the caller unmounts. */
export function useNoteCacheCleanup(isUnlocked: boolean): void {
  const { confessionStore } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isUnlocked) {
      return;
    }
    return () => {
      queryClient.removeQueries({ queryKey: NOTES_KEY });
      logRejection('Closing the confession store', confessionStore.close());
    };
  }, [confessionStore, isUnlocked, queryClient]);
}
