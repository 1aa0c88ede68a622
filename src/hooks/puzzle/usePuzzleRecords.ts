import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { GridSize } from '@/lib/puzzle/game';
import { listRecords, type PuzzleRecord, saveRecordIfBest } from '@/lib/puzzle/records';

const RECORDS_KEY = ['puzzleRecords'];

/** The record, null when there is none, or undefined while loading and after a failed read. */
export function usePuzzleRecord(photoId: string, grid: GridSize): PuzzleRecord | null | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: RECORDS_KEY,
    queryFn: () => listRecords(database),
    select: (records) =>
      records.find((record) => record.photoId === photoId && record.grid === grid) ?? null,
  }).data;
}

/** The mutation's `data` is true when the game became the new record. */
export function useSaveRecord(): UseMutationResult<boolean, Error, PuzzleRecord> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (candidate: PuzzleRecord) => saveRecordIfBest(database, candidate),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECORDS_KEY }),
  });
}
