import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { type FeastChoices, loadFeastChoices, saveFeastChoice } from '@/lib/reminders/feastChoices';

const FEAST_CHOICES_KEY = ['feastChoices'];

/** Undefined while the choices are read, and when the database fails. */
export function useFeastChoices(): FeastChoices | undefined {
  const { database } = useServices();
  return useQuery({ queryKey: FEAST_CHOICES_KEY, queryFn: () => loadFeastChoices(database) }).data;
}

export function useSaveFeastChoice(feastId: string): (isOn: boolean) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOn: boolean) => saveFeastChoice(database, feastId, isOn),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FEAST_CHOICES_KEY }),
  }).mutate;
}
