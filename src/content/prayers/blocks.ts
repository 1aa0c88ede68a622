import type { Block, FixedBlock, ParagraphBlock, Prayer } from './types';

// These constructors are named as nouns so that a section file reads like the printed page.

export function rubric(text: string): ParagraphBlock {
  return { kind: 'rubric', text };
}

export function subheading(text: string): ParagraphBlock {
  return { kind: 'subheading', text };
}

export function refrain(text: string): ParagraphBlock {
  return { kind: 'refrain', text };
}

export function verses(...lines: string[]): ParagraphBlock[] {
  return lines.map((text) => ({ kind: 'verse', text }));
}

/** One long text. It is split into paragraphs because a reading position is a paragraph. */
export function passage(firstParagraph: string, ...otherParagraphs: string[]): FixedBlock[] {
  return [
    firstParagraph,
    ...otherParagraphs.map((text): ParagraphBlock => ({ kind: 'continuation', text })),
  ];
}

export function ode(odeNumber: number, irmos: string, blocks: readonly Block[]): Prayer {
  return {
    id: `ode-${odeNumber}`,
    title: `Ode ${odeNumber}`,
    blocks: [`[Irmos:] ${irmos}`, ...blocks],
  };
}
