import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useClockValue } from '@/hooks/useToday';
import { filterByRuleDate, getRuleDate } from '@/lib/prayers/dailyRule';
import { listPositions, type ReadingPosition, savePosition } from '@/lib/prayers/positions';

const QUERY_KEY = ['readingPositions'];

/**
 * The positions saved during the current rule date, the most recent first; undefined while they
 * load. If they cannot be read the list is empty, so that the prayers still open.
 */
export function useReadingPositions(): ReadingPosition[] | undefined {
  const { database } = useServices();
  const ruleDate = useClockValue(getRuleDate);
  const { data = [], isFetched } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listPositions(database),
  });
  return isFetched ? filterByRuleDate(data, ruleDate) : undefined;
}

export function useSavePosition(): (position: Omit<ReadingPosition, 'savedAt'>) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (position: Omit<ReadingPosition, 'savedAt'>) =>
      savePosition(database, { ...position, savedAt: new Date().toISOString() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  }).mutate;
}
