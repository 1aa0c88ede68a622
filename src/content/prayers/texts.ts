import type { SectionId } from './catalog';
import { AFTER_COMMUNION } from './sections/afterCommunion';
import { AKATHIST_THEOTOKOS } from './sections/akathistTheotokos';
import { BEFORE_COMMUNION } from './sections/beforeCommunion';
import { CANON_GUARDIAN_ANGEL } from './sections/canonGuardianAngel';
import { CANON_REPENTANCE } from './sections/canonRepentance';
import { CANON_THEOTOKOS } from './sections/canonTheotokos';
import { DEPARTED } from './sections/departed';
import { EVENING } from './sections/evening';
import { MORNING } from './sections/morning';
import { OCCASIONS } from './sections/occasions';
import { PASCHAL_CANON } from './sections/paschalCanon';
import { PASCHAL_HOURS } from './sections/paschalHours';
import type { Prayer } from './types';

export const SECTION_TEXTS: Record<SectionId, readonly Prayer[]> = {
  morning: MORNING,
  evening: EVENING,
  'before-communion': BEFORE_COMMUNION,
  'after-communion': AFTER_COMMUNION,
  'canon-repentance': CANON_REPENTANCE,
  'canon-theotokos': CANON_THEOTOKOS,
  'canon-guardian-angel': CANON_GUARDIAN_ANGEL,
  'akathist-theotokos': AKATHIST_THEOTOKOS,
  'paschal-hours': PASCHAL_HOURS,
  'paschal-canon': PASCHAL_CANON,
  departed: DEPARTED,
  occasions: OCCASIONS,
};
