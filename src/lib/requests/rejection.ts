import type { RequestResponse } from '@/lib/services/apiClient';

const FIELD_LABELS = new Map<unknown, string>([
  ['names', 'the names'],
  ['serviceType', 'the request type'],
  ['note', 'the note'],
]);

interface ErrorBody {
  detail?: string | { loc?: unknown[] }[];
}

/** The user's message for a 4xx. The body can come from a proxy, so every field is optional. */
export function describeRejection({ statusCode, errorBody }: RequestResponse): string {
  if (statusCode === 413) {
    return 'The request is too long for the monastery’s server.';
  }
  const detail = (errorBody as ErrorBody | undefined)?.detail;
  const fieldLabel = Array.isArray(detail) ? FIELD_LABELS.get(detail[0]?.loc?.[1]) : undefined;
  return fieldLabel
    ? `The monastery’s server did not accept ${fieldLabel}.`
    : `The monastery’s server refused the request (error ${statusCode}).`;
}
