import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { reorderItems } from 'react-native-reorderable-list';

import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastProvider';
import { MEMORIAL_REMINDERS_QUERY_KEY } from '@/lib/commemoration/memorialReminders';
import {
  addNames,
  deleteName,
  moveName,
  type NameMove,
  restoreName,
  updateName,
} from '@/lib/commemoration/repository';
import type { CommemorationName, NameDetails, NameLists } from '@/lib/commemoration/types';

import { NAME_LISTS_QUERY_KEY } from './useNameLists';

type NameMutation<Variables> = UseMutationResult<void, Error, Variables>;

function useNameMutation<Variables>(
  options: UseMutationOptions<void, Error, Variables>,
): NameMutation<Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: NAME_LISTS_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: MEMORIAL_REMINDERS_QUERY_KEY }),
      ]),
  });
}

export function useAddNames(): NameMutation<NameDetails[]> {
  const { database } = useServices();
  return useNameMutation({ mutationFn: (names) => addNames(database, names) });
}

/** Updates `entry`, or adds a name when it is undefined. */
export function useSaveName(entry: CommemorationName | undefined): NameMutation<NameDetails> {
  const { database } = useServices();

  return useNameMutation({
    mutationFn: (details) =>
      entry ? updateName(database, entry, details) : addNames(database, [details]),
    // The editor is a modal, which hides toasts.
    meta: { showsOwnError: true },
  });
}

/** Offers Undo in a toast, and again when Undo fails: the toast holds the entry's only copy. */
export function useDeleteName(): NameMutation<CommemorationName> {
  const { database } = useServices();
  const showToast = useShowToast();
  const { mutate: restoreEntry } = useNameMutation<CommemorationName>({
    mutationFn: (entry) => restoreName(database, entry),
    meta: { showsOwnError: true },
    onError: (_, entry): void =>
      showToast({
        text: `${entry.name} could not be put back. Check that the phone has free space.`,
        action: { label: 'Retry', onPress: () => restoreEntry(entry) },
      }),
  });

  return useNameMutation({
    mutationFn: (entry) => deleteName(database, entry.id),
    onSuccess: (_, entry) =>
      showToast({
        text: `${entry.name} was deleted.`,
        action: { label: 'Undo', onPress: () => restoreEntry(entry) },
      }),
  });
}

/** Reorders the cached list before the write, so that a dropped row does not jump back. */
export function useMoveName(): NameMutation<NameMove> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return useNameMutation({
    mutationFn: (move) => moveName(database, move),
    async onMutate({ list, fromIndex, toIndex }) {
      await queryClient.cancelQueries({ queryKey: NAME_LISTS_QUERY_KEY });
      queryClient.setQueryData<NameLists>(
        NAME_LISTS_QUERY_KEY,
        (lists) => lists && { ...lists, [list]: reorderItems(lists[list], fromIndex, toIndex) },
      );
    },
  });
}
