import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmationScreen } from '@/components/requests/ConfirmationScreen';

export default function ConfirmationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConfirmationScreen submissionId={id} />;
}
