import type { Paragraph, Section } from './sections';
import { toPlainText } from './segments';

export interface SearchResult {
  section: Section;
  paragraph: Paragraph;
}

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

interface QueryPatterns {
  /** The query's words, adjacent and in order. */
  phrase: RegExp;
  words: RegExp[];
}

const EXCERPT_CHARACTERS_BEFORE = 30;
const EXCERPT_CHARACTERS_AFTER = 90;

/** Each pattern matches at the start of a word. Null when `query` has no letters or digits. */
function compileQuery(query: string): QueryPatterns | null {
  // The texts have no accents, so only the query is normalized and no index is needed.
  const sources = query
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[\p{L}\d]+/gu)
    ?.map((word) => word.replace(/(.)s$/i, "$1['’]?s"));
  if (!sources) return null;
  return {
    phrase: new RegExp(`\\b${sources.join('\\W+')}`, 'i'),
    words: sources.map((source) => new RegExp(`\\b${source}`, 'i')),
  };
}

function getSearchableText({ section, paragraph }: SearchResult): string {
  if (paragraph.kind !== 'title') return paragraph.text;
  const { title, subtitle = '' } = paragraph.prayer;
  // A section's title finds its first prayer.
  return `${title} ${subtitle} ${paragraph.prayerNumber === 1 ? section.title : ''}`;
}

/** Lower is better; null when the paragraph does not match. */
function rankMatch(candidate: SearchResult, patterns: QueryPatterns): number | null {
  const text = getSearchableText(candidate);
  if (!patterns.words.every((word) => word.test(text))) return null;
  const phraseIndex = text.search(patterns.phrase);
  if (candidate.paragraph.kind === 'title') return phraseIndex >= 0 ? 0 : 2;
  if (phraseIndex < 0) return 4;
  // People know a prayer by its first words.
  return phraseIndex <= 'O '.length ? 1 : 3;
}

/** The best-matching paragraph of each prayer that matches `query`, best first. */
export function searchPrayers(sections: readonly Section[], query: string): SearchResult[] {
  const patterns = compileQuery(query);
  if (!patterns) return [];
  const bestMatches = new Map<string, SearchResult & { rank: number }>();
  for (const section of sections) {
    for (const paragraph of section.paragraphs) {
      const rank = rankMatch({ section, paragraph }, patterns);
      if (rank === null) continue;
      const prayerKey = `${section.id}/${paragraph.prayer.id}`;
      if (rank < (bestMatches.get(prayerKey)?.rank ?? Infinity)) {
        bestMatches.set(prayerKey, { section, paragraph, rank });
      }
    }
  }
  return [...bestMatches.values()].sort((first, second) => first.rank - second.rank);
}

/** The text around the first match of `query`, or the start of `paragraphText` without a match. */
export function buildExcerpt(paragraphText: string, query: string): Excerpt {
  const text = toPlainText(paragraphText);
  const patterns = compileQuery(query);
  const match = patterns && (patterns.phrase.exec(text) ?? patterns.words[0]?.exec(text));
  const start = match?.index ?? 0;
  const end = start + (match?.[0].length ?? 0);
  const excerptStart = text.lastIndexOf(' ', start - EXCERPT_CHARACTERS_BEFORE) + 1;
  const excerptEnd = text.indexOf(' ', end + EXCERPT_CHARACTERS_AFTER);
  return {
    before: excerptStart > 0 ? `…${text.slice(excerptStart, start)}` : text.slice(0, start),
    match: text.slice(start, end),
    after: excerptEnd >= 0 ? `${text.slice(end, excerptEnd)}…` : text.slice(end),
  };
}
