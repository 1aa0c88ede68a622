import type { ContentFeed, RequestKind } from '@/lib/feed/types';

export interface RequestType {
  name: string;
  description: string;
}

const DEFAULT_REQUEST_TYPE: RequestType = { name: 'Single prayer', description: '' };

/** The feed's types that serve `kind`, or the default type when there is none. */
export function listRequestTypes(
  feed: ContentFeed | null | undefined,
  kind: RequestKind,
): [RequestType, ...RequestType[]] {
  const [firstType = DEFAULT_REQUEST_TYPE, ...otherTypes] = (feed?.requestTypes ?? []).flatMap(
    (name) => {
      const { kinds = [kind], description = '' } = feed?.requestTypeDetails[name] ?? {};
      return kinds.includes(kind) ? [{ name, description }] : [];
    },
  );
  return [firstType, ...otherTypes];
}
