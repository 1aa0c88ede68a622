import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequestFormScreen } from '@/components/requests/RequestFormScreen';

export default function RequestFormRoute(): ReactElement {
  const { draft, departed } = useLocalSearchParams<{ draft?: string; departed?: string }>();
  return <RequestFormScreen draftId={draft} departedId={departed} />;
}
