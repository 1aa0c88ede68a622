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

/** Call the result when a draft is deleted or submitted: a form lower in the stack may show it. */
export function useReloadForms(): () => void {
  const queryClient = useQueryClient();
  return () =>
    logRejection(
      'Reloading the form',
      queryClient.invalidateQueries({ queryKey: INITIAL_DRAFT_QUERY_KEY }),
    );
}
