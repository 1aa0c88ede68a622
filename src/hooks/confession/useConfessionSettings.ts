import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { IsoDate } from '@/lib/calendar/dates';
import {
  type ConfessionSettings,
  loadConfessionSettings,
  saveLastConfessionDate,
  saveLockEnabled,
} from '@/lib/confession/settingsRepository';
import type { Database } from '@/lib/services/database';

const SETTINGS_KEY = ['confessionSettings'];

export function useConfessionSettings(): UseQueryResult<ConfessionSettings> {
  const { database } = useServices();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => loadConfessionSettings(database) });
}

function useSaveSetting<Value>(
  saveValue: (database: Database, value: Value) => Promise<void>,
): (value: Value) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (value: Value) => saveValue(database, value),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  }).mutate;
}

export function useSaveLockEnabled(): (isEnabled: boolean) => void {
  return useSaveSetting(saveLockEnabled);
}

export function useSaveLastConfessionDate(): (date: IsoDate | null) => void {
  return useSaveSetting(saveLastConfessionDate);
}
