export interface CommemoratedNames {
  living: readonly string[];
  departed: readonly string[];
}

export interface Segment {
  kind: 'spoken' | 'rubric' | 'names';
  text: string;
}

export const NO_NAMES: CommemoratedNames = { living: [], departed: [] };

const MARKUP_PATTERN = /(\[[^\]]+\]|\{living\}|\{departed\})/;

function buildNamesSegment(names: readonly string[]): Segment {
  return names.length > 0
    ? { kind: 'names', text: names.join(', ') }
    : { kind: 'rubric', text: '(names)' };
}

function parseSegment(token: string, names: CommemoratedNames): Segment {
  if (token === '{living}') return buildNamesSegment(names.living);
  if (token === '{departed}') return buildNamesSegment(names.departed);
  if (token.startsWith('[')) return { kind: 'rubric', text: token.slice(1, -1) };
  return { kind: 'spoken', text: token };
}

/** Splits a paragraph's text at its inline rubrics and fills its name slots. */
export function parseSegments(text: string, names: CommemoratedNames): Segment[] {
  return (
    text
      // The texts are stored as ASCII, which Hermes keeps at one byte a character.
      .replaceAll("'", '’')
      .split(MARKUP_PATTERN)
      .filter((token) => token !== '')
      .map((token) => parseSegment(token, names))
  );
}

/** A paragraph's text without markup, with "(names)" in its name slots. */
export function toPlainText(text: string): string {
  return parseSegments(text, NO_NAMES)
    .map((segment) => segment.text)
    .join('');
}
