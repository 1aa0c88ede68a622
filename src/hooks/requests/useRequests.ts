import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { REQUESTS_QUERY_KEY } from '@/context/RequestQueueProvider';
import { useServices } from '@/context/ServicesContext';
import { listRequests, listSubmittedRequests } from '@/lib/requests/repository';
import type { PrayerRequest } from '@/lib/requests/types';

export function useRequests(): UseQueryResult<PrayerRequest[]> {
  const { database } = useServices();
  return useQuery({ queryKey: REQUESTS_QUERY_KEY, queryFn: () => listRequests(database) });
}

export function useSubmittedRequests(submissionId: string): UseQueryResult<PrayerRequest[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...REQUESTS_QUERY_KEY, submissionId],
    queryFn: () => listSubmittedRequests(database, submissionId),
  });
}
