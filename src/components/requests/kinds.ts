import type { ColorName } from '@/constants/colors';
import type { RequestKind } from '@/lib/feed/types';

/** By custom, a slip for the living is written in red and one for the departed in black. */
export const KIND_COLORS: Record<RequestKind, ColorName> = {
  health: 'rubric',
  repose: 'onSurface',
};
