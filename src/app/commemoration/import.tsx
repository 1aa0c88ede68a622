import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportNamesScreen } from '@/components/commemoration/ImportNamesScreen';

export default function ImportNamesRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <ImportNamesScreen list={list === 'departed' ? 'departed' : 'living'} />;
}
