import type { Prayer } from '../../types';
import { COMMUNION_CANON } from './canon';
import { COMMUNION_CLOSING } from './closing';
import { COMMUNION_OPENING } from './opening';
import { COMMUNION_PRAYERS } from './prayers';

export const BEFORE_COMMUNION: readonly Prayer[] = [
  ...COMMUNION_OPENING,
  ...COMMUNION_CANON,
  ...COMMUNION_PRAYERS,
  ...COMMUNION_CLOSING,
];
