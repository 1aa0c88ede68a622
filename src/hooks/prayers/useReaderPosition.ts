import { useRef, useState } from 'react';

import type { ReadingPosition } from '@/lib/prayers/positions';
import type { ReadingPlan } from '@/lib/prayers/readingPlan';

import { useSavePosition } from './useReadingPositions';

export interface ReaderPosition {
  /** The index of the first paragraph on screen. */
  paragraphIndex: number;
  setPosition: (paragraphIndex: number, isEndVisible: boolean) => void;
}

function getProgress(paragraphIndex: number, isEndVisible: boolean): ReadingPosition['progress'] {
  if (isEndVisible) return 'finished';
  return paragraphIndex === 0 ? 'start' : 'reading';
}

/** Saves the position when it changes, so that only opening a bookmark does not overwrite it. */
export function useReaderPosition(plan: ReadingPlan): ReaderPosition {
  const { section, startIndex, positionSectionId } = plan;
  const [paragraphIndex, setParagraphIndex] = useState(startIndex);
  const lastPosition = useRef<{ index: number; isEndVisible: boolean }>(null);
  const savePosition = useSavePosition();

  function setPosition(index: number, isEndVisible: boolean): void {
    const previous = lastPosition.current;
    const isUnchanged = previous
      ? index === previous.index && isEndVisible === previous.isEndVisible
      : index === startIndex;
    if (isUnchanged) return;
    lastPosition.current = { index, isEndVisible };
    setParagraphIndex(index);

    const paragraph = section.paragraphs[index];
    if (!paragraph || !positionSectionId) return;
    savePosition({
      sectionId: positionSectionId,
      paragraphId: paragraph.id,
      prayerNumber: paragraph.prayerNumber,
      progress: getProgress(index, isEndVisible),
    });
  }

  return { paragraphIndex, setPosition };
}
