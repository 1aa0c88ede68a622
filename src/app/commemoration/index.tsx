import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CommemorationScreen } from '@/components/commemoration/CommemorationScreen';

export default function CommemorationRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <CommemorationScreen list={list === 'departed' ? 'departed' : 'living'} />;
}
