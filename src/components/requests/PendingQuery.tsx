import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadFailureCard } from '@/components/ui/LoadFailureCard';
import { ScreenScroll } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

interface PendingQueryProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  failureTitle: string;
}

/** The body of a screen whose query has no data: it is loading, or it failed. */
export function PendingQuery({ query, failureTitle }: PendingQueryProps): ReactElement {
  return (
    <ScreenScroll>
      {query.isError ? (
        <LoadFailureCard title={failureTitle} onRetry={query.refetch} />
      ) : (
        <SkeletonRows />
      )}
    </ScreenScroll>
  );
}
