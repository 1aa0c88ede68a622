import type { ReactNode } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import {
  useOpenNewDraft,
  useRetryRequest,
  useReturnToForm,
} from '@/hooks/requests/useRequestMutations';
import { copyToDraft } from '@/lib/requests/draft';
import type { PrayerRequest } from '@/lib/requests/types';

/** The next step for a request of this status. A queued request has none. */
export function RequestActionButton({ request }: { request: PrayerRequest }): ReactNode {
  const returnToForm = useReturnToForm();
  const retry = useRetryRequest();
  const openNewDraft = useOpenNewDraft(returnToForm);

  switch (request.status) {
    case 'queued':
      return null;
    case 'draft':
      return (
        <PillButton
          variant="tonal"
          icon="pencil-outline"
          label="Continue"
          onPress={() => returnToForm(request.id)}
        />
      );
    case 'sent':
      return (
        <PillButton
          variant="text"
          icon="repeat"
          label="Send again"
          isLoading={openNewDraft.isPending}
          onPress={() => openNewDraft.mutate({ draft: copyToDraft(request) })}
        />
      );
    case 'failed':
      return request.rejectionReason ? (
        <PillButton
          variant="tonal"
          icon="pencil-outline"
          label="Edit"
          isLoading={openNewDraft.isPending}
          onPress={() =>
            openNewDraft.mutate({ draft: copyToDraft(request), replacedId: request.id })
          }
        />
      ) : (
        <PillButton
          variant="tonal"
          icon="refresh"
          label="Retry"
          onPress={() => retry.mutate(request.id)}
        />
      );
  }
}
