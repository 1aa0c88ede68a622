/**
 * - `text`: spoken, with a raised initial.
 * - `continuation`: spoken, without an initial.
 * - `verse`: one spoken line of a poem or a list of petitions.
 * - `refrain`: a short spoken response between hymns.
 * - `rubric`: an instruction, not spoken.
 * - `subheading`: a heading inside a prayer.
 */
export type ParagraphKind = 'text' | 'continuation' | 'verse' | 'refrain' | 'rubric' | 'subheading';

/**
 * In `text`, `[square brackets]` mark an inline rubric, and `{living}` and `{departed}` mark the
 * slots for the user's commemoration names.
 */
export interface ParagraphBlock {
  kind: ParagraphKind;
  text: string;
}

/** A plain string is shorthand for a paragraph of kind `text`. */
export type FixedBlock = string | ParagraphBlock;

/** `paschal` runs from Pascha to the eve of Ascension, `ascension` to the eve of Pentecost. */
export type Season = 'ordinary' | 'paschal' | 'ascension';

export interface SeasonalVariant {
  blocks: readonly FixedBlock[];
  /** Tells the user why the text differs from the ordinary one. */
  notice?: string;
}

/** A season without a variant uses the `ordinary` one. */
export interface SeasonalBlock {
  kind: 'seasonal';
  variants: { ordinary: SeasonalVariant } & Partial<Record<Season, SeasonalVariant>>;
}

export type Block = FixedBlock | SeasonalBlock;

export interface Prayer {
  /** Unique within a section. Bookmarks and reading positions store it, so it must not change. */
  id: string;
  title: string;
  subtitle?: string;
  blocks: readonly Block[];
}
