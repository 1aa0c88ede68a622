import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { logRejection } from '@/lib/logError';
import { createRequestQueue, type RequestQueue } from '@/lib/requests/requestQueue';

import { useServices } from './ServicesContext';
import { useShowToast } from './ToastProvider';
import { useOnForeground } from './useOnAppState';
import { useRequiredContext } from './useRequiredContext';

export const REQUESTS_QUERY_KEY = ['requests'];

const WRITE_ERROR_TEXT =
  'The status of your request could not be saved. Free some space on the phone. There is no need to submit it again.';

const RequestQueueContext = createContext<RequestQueue | null>(null);

export async function refreshRequests(queryClient: QueryClient): Promise<void> {
  // Invalidation alone reuses a first read that is in flight, which can hold the previous status.
  await queryClient.cancelQueries({ queryKey: REQUESTS_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: REQUESTS_QUERY_KEY });
}

/** Sends queued prayer requests for as long as the app runs, whichever screen is open. */
export function RequestQueueProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [queue] = useState(() =>
    createRequestQueue(services, {
      onChange: () => logRejection('Refreshing requests', refreshRequests(queryClient)),
      onWriteError: () => showToast({ text: WRITE_ERROR_TEXT }),
    }),
  );

  useEffect(() => queue.start(), [queue]);
  useOnForeground(() => logRejection('Sending requests on foreground', queue.sendAllRequests()));

  return <RequestQueueContext value={queue}>{children}</RequestQueueContext>;
}

export function useRequestQueue(): RequestQueue {
  return useRequiredContext(RequestQueueContext, 'RequestQueueProvider');
}
