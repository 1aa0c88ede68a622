import type { SectionId } from '@/content/prayers/catalog';
import { SECTION_TEXTS } from '@/content/prayers/texts';
import type { IsoDate } from '@/lib/calendar/dates';

import type { ReadingPosition } from './positions';
import { findReplacement } from './seasons';
import { buildAppointedSection, buildSection, findParagraphIndex, type Section } from './sections';

export interface ReadingRequest {
  sectionId: SectionId;
  prayerId?: string;
  paragraphId?: string;
}

export interface ReadingPlan {
  section: Section;
  startIndex: number;
  /** The id under which the position is saved; null when it is not saved. */
  positionSectionId: SectionId | null;
  /** Set when Bright Week replaced the text: the first prayer of the requested section. */
  usualPrayerId?: string;
}

function planResumption(
  sectionId: SectionId,
  positions: readonly ReadingPosition[],
  date: IsoDate,
): ReadingPlan {
  const section = buildAppointedSection(sectionId, date);
  const position = positions.find(
    (candidate) => candidate.sectionId === sectionId && candidate.progress === 'reading',
  );
  const savedIndex = section.paragraphs.findIndex(({ id }) => id === position?.paragraphId);
  return {
    section,
    startIndex: Math.max(0, savedIndex),
    positionSectionId: sectionId,
    usualPrayerId: section.id === sectionId ? undefined : SECTION_TEXTS[sectionId][0]?.id,
  };
}

/**
 * Decides which text the reader shows and where it starts. A request for a particular prayer shows
 * that prayer even during Bright Week. Null when the section has no such prayer.
 */
export function planReading(
  { sectionId, prayerId, paragraphId }: ReadingRequest,
  positions: readonly ReadingPosition[],
  date: IsoDate,
): ReadingPlan | null {
  if (!prayerId) return planResumption(sectionId, positions, date);
  const section = buildSection(sectionId, date);
  const startIndex = findParagraphIndex(section, prayerId, paragraphId);
  if (startIndex < 0) return null;
  // During Bright Week the section's saved position refers to the replacement text.
  return {
    section,
    startIndex,
    positionSectionId: findReplacement(sectionId, date) ? null : sectionId,
  };
}
