import { createContext, type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { getListenQueues, type ListenQueues } from '@/lib/listen/listenQueues';
import { logRejection } from '@/lib/logError';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const ListenContext = createContext<ListenQueues | null>(null);

export function ListenProvider({ children }: PropsWithChildren): ReactElement {
  const queues = getListenQueues(useServices());

  useEffect(() => {
    logRejection('Restoring the downloads', queues.downloadQueue.restore());
  }, [queues]);

  return <ListenContext value={queues}>{children}</ListenContext>;
}

export function useListenQueues(): ListenQueues {
  return useRequiredContext(ListenContext, 'ListenProvider');
}
