import type { ArticleSection } from '@/lib/feed/types';

export const ARTICLE_SECTION_LABELS: Record<ArticleSection, string> = {
  history: 'History',
  destroyed_church: 'Destroyed church',
  miracles: 'Miracles and healings',
  holy_objects: 'Holy objects',
};

export const ARTICLE_SECTIONS = Object.keys(ARTICLE_SECTION_LABELS) as ArticleSection[];
