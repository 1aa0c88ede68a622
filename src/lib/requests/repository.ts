import { randomUUID } from 'expo-crypto';

import type { Database, SqlExecutor, SqlValue } from '@/lib/services/database';

import { isDraftEmpty, splitIntoSlips } from './draft';
import { normalizeNote } from './text';
import type { PrayerRequest, RequestDraft, RequestStatus } from './types';

type RequestRow = Omit<PrayerRequest, 'names' | 'notices'> & {
  namesJson: string;
  noticesJson: string;
};

async function selectRequests(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<PrayerRequest[]> {
  const rows = await database.getAllAsync<RequestRow>(
    `SELECT id, submission_id AS submissionId, status, kind, names_json AS namesJson,
       service_type AS serviceType, note, pending_text AS pendingText, notices_json AS noticesJson,
       attempt_count AS attemptCount, rejection_reason AS rejectionReason,
       created_at AS createdAt, sent_at AS sentAt
     FROM prayer_requests ${clauses}`,
    parameters,
  );
  return rows.map(({ namesJson, noticesJson, ...row }) => ({
    ...row,
    names: JSON.parse(namesJson),
    notices: JSON.parse(noticesJson),
  }));
}

/** Newest first, drafts included. */
export function listRequests(database: SqlExecutor): Promise<PrayerRequest[]> {
  return selectRequests(database, 'ORDER BY rowid DESC');
}

/** Oldest first. */
export function listQueuedRequests(database: SqlExecutor): Promise<PrayerRequest[]> {
  return selectRequests(database, "WHERE status = 'queued' ORDER BY rowid");
}

export function listSubmittedRequests(
  database: SqlExecutor,
  submissionId: string,
): Promise<PrayerRequest[]> {
  const clauses = "WHERE submission_id = ? AND status != 'draft' ORDER BY rowid";
  return selectRequests(database, clauses, [submissionId]);
}

export async function findRequest(
  database: SqlExecutor,
  id: string,
): Promise<PrayerRequest | undefined> {
  return (await selectRequests(database, 'WHERE id = ?', [id]))[0];
}

export async function findLatestDraft(database: SqlExecutor): Promise<RequestDraft | undefined> {
  return (await selectRequests(database, "WHERE status = 'draft' ORDER BY rowid DESC LIMIT 1"))[0];
}

export async function deleteRequest(database: SqlExecutor, id: string): Promise<void> {
  await database.runAsync('DELETE FROM prayer_requests WHERE id = ?', [id]);
}

async function insertRequest(
  database: SqlExecutor,
  content: RequestDraft,
  status: RequestStatus,
  submissionId: string,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO prayer_requests (id, submission_id, status, kind, names_json, service_type, note,
       pending_text, notices_json, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      content.id,
      submissionId,
      status,
      content.kind,
      JSON.stringify(content.names),
      content.serviceType,
      content.note,
      content.pendingText,
      JSON.stringify(content.notices),
      new Date().toISOString(),
    ],
  );
}

/** Replaces the stored draft with the rows that `insertRows` adds, unless it was submitted. */
function replaceDraft(
  database: Database,
  draftId: string,
  insertRows: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    if ((await listSubmittedRequests(transaction, draftId)).length === 0) {
      await deleteRequest(transaction, draftId);
      await insertRows(transaction);
    }
  });
}

/** An empty draft is deleted. The request `replacedId` is deleted in the same transaction. */
export function saveDraft(
  database: Database,
  draft: RequestDraft,
  replacedId?: string,
): Promise<void> {
  return replaceDraft(database, draft.id, async (transaction) => {
    if (replacedId) {
      await deleteRequest(transaction, replacedId);
    }
    if (!isDraftEmpty(draft)) {
      await insertRequest(transaction, draft, 'draft', draft.id);
    }
  });
}

/** Queues one request for each slip. A second call for the same draft changes nothing. */
export function submitDraft(database: Database, draft: RequestDraft): Promise<void> {
  const note = normalizeNote(draft.note);

  return replaceDraft(database, draft.id, async (transaction) => {
    for (const [index, names] of splitIntoSlips(draft.names).entries()) {
      const id = index === 0 ? draft.id : randomUUID();
      const slip = { ...draft, id, names, note, pendingText: '', notices: [] };
      await insertRequest(transaction, slip, 'queued', draft.id);
    }
  });
}

export async function requeueRequest(database: SqlExecutor, id: string): Promise<void> {
  await database.runAsync(
    `UPDATE prayer_requests SET status = 'queued', attempt_count = 0, rejection_reason = NULL
     WHERE id = ? AND status = 'failed'`,
    [id],
  );
}

export async function markRequestSent(database: SqlExecutor, id: string): Promise<void> {
  await database.runAsync("UPDATE prayer_requests SET status = 'sent', sent_at = ? WHERE id = ?", [
    new Date().toISOString(),
    id,
  ]);
}

export async function recordFailedAttempt(
  database: SqlExecutor,
  id: string,
  status: 'queued' | 'failed',
  rejectionReason: string | null = null,
): Promise<void> {
  await database.runAsync(
    `UPDATE prayer_requests
     SET status = ?, rejection_reason = ?, attempt_count = attempt_count + 1 WHERE id = ?`,
    [status, rejectionReason, id],
  );
}
