import type { Paragraph, Section } from './sections';
import { NO_NAMES, parseSegments } from './segments';

function formatParagraph({ kind, text, prayer }: Paragraph): string {
  if (kind === 'title') return prayer.subtitle ? `## ${text}\n${prayer.subtitle}` : `## ${text}`;
  const line = parseSegments(text, NO_NAMES)
    .map((segment) => (segment.kind === 'rubric' ? `[${segment.text}]` : segment.text))
    .join('');
  if (kind === 'subheading') return `### ${line}`;
  return kind === 'rubric' ? `[${line}]` : line;
}

/** Plain text for review: `#` marks headings and square brackets mark rubrics. */
export function formatSection({ title, notice, paragraphs }: Section): string {
  const noticeLines = notice ? [`[${notice}]`] : [];
  return [`# ${title}`, ...noticeLines, ...paragraphs.map(formatParagraph)].join('\n\n');
}
