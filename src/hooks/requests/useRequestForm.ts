import { useState } from 'react';

import { useFeed } from '@/hooks/feed/useFeed';
import { addPendingNames } from '@/lib/requests/draft';
import { findFormError } from '@/lib/requests/formSchema';
import { listRequestTypes, type RequestType } from '@/lib/requests/requestTypes';
import { splitNames } from '@/lib/requests/text';
import type { RequestDraft } from '@/lib/requests/types';

import { useReloadForms } from './useInitialDraft';
import { useSaveDraft, useSubmitDraft } from './useRequestMutations';

interface RequestForm {
  /** Its `serviceType` is always one of `requestTypes`. */
  draft: RequestDraft;
  requestTypes: RequestType[];
  hasConsent: boolean;
  /** Why Submit is disabled. */
  error: string | undefined;
  isSubmitting: boolean;
  setHasConsent: (hasConsent: boolean) => void;
  /** Applies `changes` and stores the draft. */
  updateDraft: (changes: Partial<RequestDraft>) => void;
  /** Calls `onNotice` instead of submitting when the text in the name field raises a notice. */
  submitForm: (callbacks: { onStored: () => void; onNotice: () => void }) => void;
}

export function useRequestForm(initialDraft: RequestDraft): RequestForm {
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const [hasConsent, setHasConsent] = useState(false);
  const { mutate: saveDraft } = useSaveDraft();
  const submission = useSubmitDraft();
  const reloadForms = useReloadForms();
  const requestTypes = listRequestTypes(useFeed(), editedDraft.kind);
  const selectedType =
    requestTypes.find(({ name }) => name === editedDraft.serviceType) ?? requestTypes[0];
  const draft = { ...editedDraft, serviceType: selectedType.name };

  function updateDraft(changes: Partial<RequestDraft>): void {
    const updatedDraft = { ...draft, ...changes };
    setEditedDraft(updatedDraft);
    saveDraft(updatedDraft);
  }

  return {
    draft,
    requestTypes,
    hasConsent,
    error: findFormError({
      names: [...draft.names, ...splitNames(draft.pendingText)],
      note: draft.note,
      hasConsent,
    }),
    isSubmitting: submission.isPending,
    setHasConsent,
    updateDraft,
    submitForm({ onStored, onNotice }) {
      const completeDraft = addPendingNames(draft);
      if (completeDraft.notices.length > 0) {
        updateDraft(completeDraft);
        onNotice();
      } else {
        submission.mutate(completeDraft, {
          onSuccess() {
            onStored();
            reloadForms(draft.id);
          },
        });
      }
    },
  };
}
