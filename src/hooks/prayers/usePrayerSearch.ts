import { useMemo } from 'react';

import { SECTION_IDS } from '@/content/prayers/catalog';
import { useToday } from '@/hooks/useToday';
import { searchPrayers, type SearchResult } from '@/lib/prayers/search';
import { buildSection } from '@/lib/prayers/sections';

/** Searches the text as it reads today. The sections are built only once there is a query. */
export function usePrayerSearch(query: string): SearchResult[] {
  const today = useToday();
  const hasQuery = query !== '';
  const sections = useMemo(
    () => (hasQuery ? SECTION_IDS.map((sectionId) => buildSection(sectionId, today)) : []),
    [hasQuery, today],
  );
  return useMemo(() => searchPrayers(sections, query), [sections, query]);
}
