import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { isSectionId } from '@/content/prayers/catalog';
import { useReadingPositions } from '@/hooks/prayers/useReadingPositions';
import { useClockValue } from '@/hooks/useToday';
import { toLocalIsoDate } from '@/lib/calendar/dates';
import { getRuleDate } from '@/lib/prayers/dailyRule';
import type { ReadingPosition } from '@/lib/prayers/positions';
import { planReading, type ReadingRequest } from '@/lib/prayers/readingPlan';

import { Reader } from './Reader';

function PrayerNotFound(): ReactElement {
  return <NotFoundScreen title="This prayer is not in the prayer book" />;
}

interface PlannedReaderProps {
  request: ReadingRequest;
  positions: ReadingPosition[];
}

function PlannedReader({ request, positions }: PlannedReaderProps): ReactElement {
  // Planned once, so that neither midnight nor a saved position changes the text being read.
  const [plan] = useState(() => planReading(request, positions, toLocalIsoDate(new Date())));
  return plan ? <Reader plan={plan} /> : <PrayerNotFound />;
}

interface ReaderScreenProps {
  sectionId: string;
  prayerId?: string;
  paragraphId?: string;
}

export function ReaderScreen({
  sectionId,
  prayerId,
  paragraphId,
}: ReaderScreenProps): ReactElement {
  const positions = useReadingPositions();
  const ruleDate = useClockValue(getRuleDate);

  if (!isSectionId(sectionId)) return <PrayerNotFound />;
  if (!positions) return <Screen />;
  return (
    <PlannedReader
      key={[sectionId, prayerId, paragraphId, ruleDate].join()}
      request={{ sectionId, prayerId, paragraphId }}
      positions={positions}
    />
  );
}
