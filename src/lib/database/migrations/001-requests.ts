export const requestsSchema = `
  CREATE TABLE prayer_requests (
    id TEXT PRIMARY KEY NOT NULL,
    submission_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'queued', 'sent', 'failed')),
    kind TEXT NOT NULL CHECK (kind IN ('health', 'repose')),
    names_json TEXT NOT NULL,
    service_type TEXT NOT NULL,
    note TEXT NOT NULL,
    pending_text TEXT NOT NULL DEFAULT '',
    notices_json TEXT NOT NULL DEFAULT '[]',
    attempt_count INTEGER NOT NULL DEFAULT 0,
    rejection_reason TEXT,
    created_at TEXT NOT NULL,
    sent_at TEXT
  );
`;
