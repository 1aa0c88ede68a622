import { useRouter } from 'expo-router';

import type { SectionId } from '@/content/prayers/catalog';

/** The query parameters of /prayers/[id]. Without them the reader resumes today's position. */
export interface ReaderTarget {
  prayer?: string;
  paragraph?: string;
}

export function useOpenSection(): (sectionId: SectionId, target?: ReaderTarget) => void {
  const router = useRouter();
  return (sectionId, target) =>
    router.navigate({ pathname: '/prayers/[id]', params: { id: sectionId, ...target } });
}
