import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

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

/** A fast scroll passes many paragraphs, so a write in progress is followed only by the latest. */
export function useSavePosition(): (position: Omit<ReadingPosition, 'savedAt'>) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const latestPosition = useRef<ReadingPosition>(null);

  const { mutate: writeLatestPosition } = useMutation({
    async mutationFn() {
      try {
        let writtenPosition: ReadingPosition | null = null;
        while (latestPosition.current && latestPosition.current !== writtenPosition) {
          writtenPosition = latestPosition.current;
          await savePosition(database, writtenPosition);
        }
      } finally {
        latestPosition.current = null;
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });

  return (position) => {
    const isWriting = latestPosition.current !== null;
    latestPosition.current = { ...position, savedAt: new Date().toISOString() };
    if (!isWriting) writeLatestPosition();
  };
}
