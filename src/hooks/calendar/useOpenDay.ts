import { useRouter } from 'expo-router';

import type { IsoDate } from '@/lib/calendar/dates';

export function useOpenDay(): (date: IsoDate) => void {
  const router = useRouter();
  return (date) => router.navigate(`/calendar/${date}`);
}
