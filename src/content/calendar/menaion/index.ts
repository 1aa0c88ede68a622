import type { CommemorationsByDate } from '../types';
import { APRIL } from './april';
import { AUGUST } from './august';
import { DECEMBER } from './december';
import { FEBRUARY } from './february';
import { JANUARY } from './january';
import { JULY } from './july';
import { JUNE } from './june';
import { MARCH } from './march';
import { MAY } from './may';
import { NOVEMBER } from './november';
import { OCTOBER } from './october';
import { SEPTEMBER } from './september';

/** The fixed commemorations of all 366 church dates. */
export const MENAION: CommemorationsByDate = {
  ...JANUARY,
  ...FEBRUARY,
  ...MARCH,
  ...APRIL,
  ...MAY,
  ...JUNE,
  ...JULY,
  ...AUGUST,
  ...SEPTEMBER,
  ...OCTOBER,
  ...NOVEMBER,
  ...DECEMBER,
};
