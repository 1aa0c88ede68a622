import { toLocalIsoDate } from '@/lib/calendar/dates';
import { listNames } from '@/lib/commemoration/repository';
import type { Database } from '@/lib/services/database';

import { addListedNames, createDraft } from './draft';
import { findLatestDraft, findRequest } from './repository';
import type { RequestDraft } from './types';

export interface DraftSource {
  /** Opens this draft; any other id starts an empty one. */
  draftId?: string;
  /** Starts a repose request for this entry of the commemoration list. */
  departedId?: string;
}

/** Without a source, resumes the latest draft or starts an empty one. */
export async function openDraft(
  database: Database,
  { draftId, departedId }: DraftSource,
): Promise<RequestDraft> {
  if (draftId) {
    const request = await findRequest(database, draftId);
    // An unknown id is not reused: it may have been the Idempotency-Key of a deleted request.
    return request?.status === 'draft' ? request : createDraft();
  }
  if (departedId) {
    const entries = (await listNames(database)).departed.filter(({ id }) => id === departedId);
    return addListedNames(createDraft('repose'), entries, toLocalIsoDate(new Date()));
  }
  return (await findLatestDraft(database)) ?? createDraft();
}
