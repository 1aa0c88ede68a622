import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { type DraftSource, openDraft } from '@/lib/requests/openDraft';
import type { RequestDraft } from '@/lib/requests/types';

export const INITIAL_DRAFT_QUERY_KEY = ['initialRequestDraft'];

/** The draft that the form starts from. Edits do not update it, so each visit reads it again. */
export function useInitialDraft(source: DraftSource): UseQueryResult<RequestDraft> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...INITIAL_DRAFT_QUERY_KEY, source],
    queryFn: () => openDraft(database, source),
    gcTime: 0,
  });
}
