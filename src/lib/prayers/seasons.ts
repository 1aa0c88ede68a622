import { SECTION_SUMMARIES, type SectionId, type SectionSummary } from '@/content/prayers/catalog';
import type { Season } from '@/content/prayers/types';
import type { IsoDate } from '@/lib/calendar/dates';
import { getPaschaOffset } from '@/lib/calendar/pascha';

// Days after Pascha.
const BRIGHT_FRIDAY = 5;
const BRIGHT_SATURDAY = 6;
const ASCENSION = 39;
const PENTECOST = 49;

export interface SectionReplacement {
  sectionId: SectionId;
  notice: string;
  lastPaschaOffset: number;
}

const PASCHAL_HOURS = {
  sectionId: 'paschal-hours',
  notice:
    'Christ is risen! In Bright Week the Paschal Hours take the place of the morning and evening prayers.',
} as const;

const PASCHAL_CANON: SectionReplacement = {
  sectionId: 'paschal-canon',
  notice:
    'Christ is risen! Until the evening of Bright Saturday the Paschal Canon takes the place of the three canons.',
  lastPaschaOffset: BRIGHT_SATURDAY,
};

const BRIGHT_WEEK_REPLACEMENTS: Partial<Record<SectionId, SectionReplacement>> = {
  morning: { ...PASCHAL_HOURS, lastPaschaOffset: BRIGHT_SATURDAY },
  // The ordinary prayers resume on Saturday evening.
  evening: { ...PASCHAL_HOURS, lastPaschaOffset: BRIGHT_FRIDAY },
  'canon-repentance': PASCHAL_CANON,
  'canon-theotokos': PASCHAL_CANON,
  'canon-guardian-angel': PASCHAL_CANON,
};

export function getSeason(date: IsoDate): Season {
  const paschaOffset = getPaschaOffset(date);
  if (paschaOffset < 0 || paschaOffset >= PENTECOST) return 'ordinary';
  return paschaOffset < ASCENSION ? 'paschal' : 'ascension';
}

/** The section that is read in place of `sectionId` on `date`, if there is one. */
export function findReplacement(sectionId: SectionId, date: IsoDate): SectionReplacement | null {
  const replacement = BRIGHT_WEEK_REPLACEMENTS[sectionId];
  const paschaOffset = getPaschaOffset(date);
  return replacement && paschaOffset >= 0 && paschaOffset <= replacement.lastPaschaOffset
    ? replacement
    : null;
}

/** The summary of what is read for `sectionId` on `date`. */
export function getAppointedSummary(sectionId: SectionId, date: IsoDate): SectionSummary {
  return SECTION_SUMMARIES[findReplacement(sectionId, date)?.sectionId ?? sectionId];
}
