import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { refreshRequests, useRequestQueue } from '@/context/RequestQueueProvider';
import { useServices } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';
import { deleteRequest, requeueRequest, saveDraft, submitDraft } from '@/lib/requests/repository';
import type { RequestDraft } from '@/lib/requests/types';
import type { Database } from '@/lib/services/database';

import { useReloadForms } from './useInitialDraft';

type RequestMutation<Variables> = UseMutationResult<void, Error, Variables>;

function useRequestMutation<Variables>(
  write: (database: Database, variables: Variables) => Promise<void>,
  onSuccess?: (variables: Variables) => void,
): RequestMutation<Variables> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => write(database, variables),
    onSuccess: (_, variables) => onSuccess?.(variables),
    onSettled: () => refreshRequests(queryClient),
  });
}

function useSendDueRequests(): () => void {
  const queue = useRequestQueue();
  return () => logRejection('Sending requests', queue.sendDueRequests());
}

export function useSaveDraft(): RequestMutation<RequestDraft> {
  return useRequestMutation(saveDraft);
}

/** Resolves when the request is stored; the queue sends it afterwards. */
export function useSubmitDraft(): RequestMutation<RequestDraft> {
  return useRequestMutation(submitDraft, useSendDueRequests());
}

export function useRetryRequest(): RequestMutation<string> {
  return useRequestMutation<string>(requeueRequest, useSendDueRequests());
}

export function useDeleteRequest(): RequestMutation<string> {
  return useRequestMutation<string>(deleteRequest, useReloadForms());
}

/** Returns to the form that is in the stack, if any: two forms would overwrite one draft. */
export function useReturnToForm(): (draftId: string) => void {
  const router = useRouter();
  return (draftId) => router.dismissTo({ pathname: '/requests/new', params: { draft: draftId } });
}

interface DraftReplacement {
  draft: RequestDraft;
  /** A request to delete once `draft` is stored. */
  replacedId?: string;
}

/** Stores a draft and passes its id to `openForm`. */
export function useOpenNewDraft(
  openForm: (draftId: string) => void,
): RequestMutation<DraftReplacement> {
  return useRequestMutation<DraftReplacement>(
    (database, { draft, replacedId }) => saveDraft(database, draft, replacedId),
    ({ draft }) => openForm(draft.id),
  );
}
