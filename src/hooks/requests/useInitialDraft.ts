import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';
import { type DraftSource, openDraft } from '@/lib/requests/openDraft';
import type { RequestDraft } from '@/lib/requests/types';

const INITIAL_DRAFT_QUERY_KEY = ['initialRequestDraft'];

/** The draft that the form starts from. Edits do not update it, so each visit reads it again. */
export function useInitialDraft(source: DraftSource): UseQueryResult<RequestDraft> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...INITIAL_DRAFT_QUERY_KEY, source],
    queryFn: () => openDraft(database, source),
    gcTime: 0,
  });
}

/** The result reloads the forms lower in the stack that show a deleted or submitted draft. */
export function useReloadForms(): (draftId: string) => void {
  const queryClient = useQueryClient();
  return (draftId) =>
    logRejection(
      'Reloading the form',
      queryClient.invalidateQueries({
        queryKey: INITIAL_DRAFT_QUERY_KEY,
        predicate: ({ queryKey }) =>
          queryClient.getQueryData<RequestDraft>(queryKey)?.id === draftId,
      }),
    );
}
