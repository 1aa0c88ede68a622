import { SECTION_SUMMARIES, type SectionId } from '@/content/prayers/catalog';
import { SECTION_TEXTS } from '@/content/prayers/texts';
import type {
  Block,
  ParagraphKind,
  Prayer,
  Season,
  SeasonalVariant,
} from '@/content/prayers/types';
import type { IsoDate } from '@/lib/calendar/dates';

import { findReplacement, getSeason } from './seasons';

export interface Paragraph {
  /** '<prayer id>.<number>', where the title is number 0. Unique within a section. */
  id: string;
  kind: ParagraphKind | 'title';
  text: string;
  prayer: Prayer;
  /** The prayer's position in its section, from 1. */
  prayerNumber: number;
}

export interface Section {
  id: SectionId;
  title: string;
  prayers: readonly Prayer[];
  paragraphs: Paragraph[];
  /** Why the text differs from the ordinary one; null when it does not. */
  notice: string | null;
}

function resolveBlock(block: Block, season: Season): SeasonalVariant {
  if (typeof block === 'string' || block.kind !== 'seasonal') return { blocks: [block] };
  return block.variants[season] ?? block.variants.ordinary;
}

function buildParagraphs(prayer: Prayer, prayerNumber: number, season: Season): Paragraph[] {
  const body = prayer.blocks
    .flatMap((block) => resolveBlock(block, season).blocks)
    .map((block) => (typeof block === 'string' ? ({ kind: 'text', text: block } as const) : block));
  return [{ kind: 'title', text: prayer.title } as const, ...body].map(({ kind, text }, index) => ({
    id: `${prayer.id}.${index}`,
    kind,
    text,
    prayer,
    prayerNumber,
  }));
}

function buildNotice(prayers: readonly Prayer[], season: Season): string | null {
  const notices = prayers
    .flatMap((prayer) => prayer.blocks)
    .flatMap((block) => resolveBlock(block, season).notice ?? []);
  return notices.length > 0 ? notices.join(' ') : null;
}

/** The section's own text with the substitutions of the season, even during Bright Week. */
export function buildSection(sectionId: SectionId, date: IsoDate): Section {
  const prayers = SECTION_TEXTS[sectionId];
  const season = getSeason(date);
  return {
    id: sectionId,
    title: SECTION_SUMMARIES[sectionId].title,
    prayers,
    paragraphs: prayers.flatMap((prayer, index) => buildParagraphs(prayer, index + 1, season)),
    notice: buildNotice(prayers, season),
  };
}

/** What is read for `sectionId` on `date`. During Bright Week this can be another section. */
export function buildAppointedSection(sectionId: SectionId, date: IsoDate): Section {
  const replacement = findReplacement(sectionId, date);
  return replacement
    ? { ...buildSection(replacement.sectionId, date), notice: replacement.notice }
    : buildSection(sectionId, date);
}

/** The index of `paragraphId`, or else of the title of `prayerId`; -1 when neither exists. */
export function findParagraphIndex(
  section: Section,
  prayerId: string,
  paragraphId?: string,
): number {
  const index = section.paragraphs.findIndex((paragraph) => paragraph.id === paragraphId);
  return index >= 0 ? index : section.paragraphs.findIndex(({ prayer }) => prayer.id === prayerId);
}

/** The first spoken paragraph of a prayer, or '' when the prayer has only rubrics. */
export function getOpeningText(section: Section, prayerId: string): string {
  const opening = section.paragraphs.find(
    ({ prayer, kind }) => prayer.id === prayerId && (kind === 'text' || kind === 'verse'),
  );
  return opening?.text ?? '';
}
