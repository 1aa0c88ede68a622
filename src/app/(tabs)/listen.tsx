import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListenScreen } from '@/components/listen/ListenScreen';

export default function ListenRoute(): ReactElement {
  const { collection } = useLocalSearchParams<{ collection?: string }>();
  return <ListenScreen requestedCollection={collection} />;
}
