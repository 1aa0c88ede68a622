import { useMemo } from 'react';

import { useToday } from '@/hooks/useToday';
import { formatRankedName } from '@/lib/commemoration/ranks';
import type { NameList } from '@/lib/commemoration/types';

import { useNameLists } from './useNameLists';

/** Names with their ranks. Both lists are empty while loading and when the database fails. */
export function useNamesForPrayers(): Record<NameList, string[]> {
  const { data: lists } = useNameLists();
  const today = useToday();

  return useMemo(
    () => ({
      living: lists?.living.map((entry) => formatRankedName(entry, today)) ?? [],
      departed: lists?.departed.map((entry) => formatRankedName(entry, today)) ?? [],
    }),
    [lists, today],
  );
}
