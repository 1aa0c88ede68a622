// Zero-width and direction marks arrive with pasted text. With the u flag, the surrogate range
// matches only unpaired surrogates, which the server refuses.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ud800-\udfff]/gu;
// The Unicode category Cc, except tab and line feed.
const CONTROL_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const NAME_SEPARATOR = /[\n\r\u2028\u2029\t,;،、，；]| \d+[.)](?= *\S)/;
const LIST_MARKER = /^(?:\d+(?:[.):]| +[-–—]|(?= ))|[-–—•·*])/;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Multi-line text as the server stores it. */
export function normalizeNote(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .normalize('NFC')
    .trim();
}

/** Single-line text as the server stores it. */
export function normalizeName(text: string): string {
  return normalizeNote(text).replace(/\s+/g, ' ');
}

/** Equal for names that differ only in case or Unicode form. */
export function getNameKey(name: string): string {
  // The round trip through upper case folds "ß" to "ss", as the server's casefold does.
  return name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
}

/** The names in a comma-separated, numbered, bulleted or line-separated list. */
export function splitNames(text: string): string[] {
  return text
    .split(NAME_SEPARATOR)
    .map((item) => normalizeName(item).replace(LIST_MARKER, '').trim())
    .filter((name) => name !== '');
}

const MAX_QUOTED_COUNT = 3;
const MAX_QUOTED_LENGTH = 48;

function quoteName(name: string): string {
  const start = [...name].slice(0, MAX_QUOTED_LENGTH).join('');
  return start === name ? `“${name}”` : `“${start}…”`;
}

/** For a message: “Anna”, “John”, “Olga” and 2 more. */
export function quoteNames(names: string[]): string {
  const distinctNames = [...new Set(names)];
  const quoted = distinctNames.slice(0, MAX_QUOTED_COUNT).map(quoteName).join(', ');
  const remainingCount = distinctNames.length - MAX_QUOTED_COUNT;
  return remainingCount > 0 ? `${quoted} and ${remainingCount} more` : quoted;
}
