import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DayScreen } from '@/components/calendar/DayScreen';

export default function DayRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <DayScreen date={date} />;
}
