import type { ReactElement } from 'react';

import { PillButton } from './PillButton';
import { PlaceholderCard } from './PlaceholderCard';

interface LoadFailureCardProps {
  /** Such as "Your list did not open". */
  title: string;
  onRetry: () => void;
}

/** The state of a screen whose data could not be read from the phone. */
export function LoadFailureCard({ title, onRetry }: LoadFailureCardProps): ReactElement {
  return (
    <PlaceholderCard
      icon="alert-circle-outline"
      title={title}
      message="Nothing has been erased. Check that the phone has free space, and try again."
    >
      <PillButton icon="refresh" label="Retry" onPress={() => onRetry()} />
    </PlaceholderCard>
  );
}
