import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { MAX_ATTEMPT_COUNT } from '@/lib/requests/limits';
import type { PrayerRequest, RequestStatus } from '@/lib/requests/types';

export const STATUS_BADGES: Record<RequestStatus, { label: string; icon: IconName; tone: Tone }> = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'neutral' },
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'primary' },
  sent: { label: 'Sent', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'rubric' },
};

/** What happened to the request and what comes next; undefined once it is sent. */
export function describeStatus(request: PrayerRequest, isOnline: boolean): string | undefined {
  switch (request.status) {
    case 'draft':
      return 'Not submitted yet.';
    case 'queued':
      if (!isOnline) {
        return 'It will be sent when you are back online.';
      }
      return request.attemptCount === 0
        ? 'It is on its way to the monastery.'
        : 'The monastery could not be reached. Trying again shortly.';
    case 'failed':
      return (
        request.rejectionReason ??
        `Not sent after ${MAX_ATTEMPT_COUNT} attempts. The names are kept.`
      );
    case 'sent':
      return undefined;
  }
}
