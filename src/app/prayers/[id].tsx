import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReaderScreen } from '@/components/prayers/reader/ReaderScreen';

export default function ReaderRoute(): ReactElement {
  const { id, prayer, paragraph } = useLocalSearchParams<{
    id: string;
    prayer?: string;
    paragraph?: string;
  }>();
  return <ReaderScreen sectionId={id} prayerId={prayer} paragraphId={paragraph} />;
}
