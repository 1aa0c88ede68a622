import type { PrayerRequestCreate } from '@/lib/feed/types';

export type RequestStatus = 'draft' | 'queued' | 'sent' | 'failed';

/** An unsent form. With more than MAX_NAME_COUNT names it is submitted as several requests. */
export interface RequestDraft extends PrayerRequestCreate {
  id: string;
  /** The text of the name field, not yet added to `names`. */
  pendingText: string;
  /** Messages about names that the last addition changed or left out. */
  notices: string[];
}

export interface PrayerRequest extends RequestDraft {
  /** The id of the draft; shared by the requests that one Submit created. */
  submissionId: string;
  status: RequestStatus;
  /** Attempts that failed while the phone was online. */
  attemptCount: number;
  /** The message for a 4xx response; null for every other outcome. */
  rejectionReason: string | null;
  createdAt: string;
  sentAt: string | null;
}
