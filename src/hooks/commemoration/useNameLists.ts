import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { listNames } from '@/lib/commemoration/repository';
import type { NameLists } from '@/lib/commemoration/types';

export const NAME_LISTS_QUERY_KEY = ['commemorationNames'];

export function useNameLists(): UseQueryResult<NameLists> {
  const { database } = useServices();
  return useQuery({ queryKey: NAME_LISTS_QUERY_KEY, queryFn: () => listNames(database) });
}
