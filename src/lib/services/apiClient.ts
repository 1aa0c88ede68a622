import type { PrayerRequestCreate } from '@/lib/feed/types';

export type FeedResponse =
  { isModified: true; body: unknown; etag: string | null } | { isModified: false };

export interface RequestResponse {
  statusCode: number;
  /** The response body of a 4xx or 5xx: parsed JSON, or text. */
  errorBody?: unknown;
  retryAfterSec?: number;
}

export interface ApiClient {
  /** Rejects on a network error, a timeout, an error status or a body that is not JSON. */
  fetchFeed(etag: string | null): Promise<FeedResponse>;
  /** Resolves for every HTTP status; rejects on a network error or a timeout. */
  submitRequest(body: PrayerRequestCreate, idempotencyKey: string): Promise<RequestResponse>;
  /** Makes a media URL from the feed absolute. */
  resolveMediaUrl(url: string): string;
}
