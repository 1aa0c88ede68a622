import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/components/articles/ArticleScreen';

export default function ArticleRoute(): ReactElement {
  const { section } = useLocalSearchParams<{ section: string }>();
  return <ArticleScreen section={section} />;
}
