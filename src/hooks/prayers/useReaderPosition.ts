import { useRef, useState } from 'react';

import type { ReadingPosition } from '@/lib/prayers/positions';
import type { ReadingPlan } from '@/lib/prayers/readingPlan';

import { useSavePosition } from './useReadingPositions';

export interface ReaderPosition {
  /** The index of the first paragraph on screen. */
  paragraphIndex: number;
  /** Records the visible range. The position is saved only once the user has moved. */
  setVisibleRange: (firstIndex: number, lastIndex: number) => void;
}

function getProgress(firstIndex: number, isEndVisible: boolean): ReadingPosition['progress'] {
  if (isEndVisible) return 'finished';
  return firstIndex === 0 ? 'start' : 'reading';
}

export function useReaderPosition(plan: ReadingPlan): ReaderPosition {
  const { section, startIndex, positionSectionId } = plan;
  const [paragraphIndex, setParagraphIndex] = useState(startIndex);
  const hasMoved = useRef(false);
  const savePosition = useSavePosition();

  function setVisibleRange(firstIndex: number, lastIndex: number): void {
    setParagraphIndex(firstIndex);
    hasMoved.current ||= firstIndex !== startIndex;
    const paragraph = section.paragraphs[firstIndex];
    if (!hasMoved.current || !paragraph || !positionSectionId) return;
    savePosition({
      sectionId: positionSectionId,
      paragraphId: paragraph.id,
      prayerNumber: paragraph.prayerNumber,
      progress: getProgress(firstIndex, lastIndex === section.paragraphs.length - 1),
    });
  }

  return { paragraphIndex, setVisibleRange };
}
