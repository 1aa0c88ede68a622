import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { logError } from '@/lib/logError';
import type { NetworkMonitor } from '@/lib/services/networkMonitor';

import { useServices } from './ServicesContext';
import { useShowToast } from './ToastProvider';

const SAVE_FAILURE_TEXT =
  'That could not be saved. Check that the phone has free space, and try again.';

function createQueryClient(networkMonitor: NetworkMonitor, onSaveFailure: () => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the device's own storage: they need no network, and mutations invalidate them.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        const isExpected = query.meta?.needsNetwork && !networkMonitor.isOnline();
        if (!isExpected) {
          logError(`Query ${query.queryKey[0]}`, error);
        }
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        logError('A mutation', error);
        if (!mutation.meta?.showsOwnError) {
          onSaveFailure();
        }
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { networkMonitor } = useServices();
  const showToast = useShowToast();
  const [queryClient] = useState(() =>
    createQueryClient(networkMonitor, () => showToast({ text: SAVE_FAILURE_TEXT })),
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
