import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SECTION_SUMMARIES, type SectionId } from '@/content/prayers/catalog';
import { useOpenSection } from '@/hooks/prayers/useOpenSection';

import { SECTION_ICONS } from './sectionIcons';

export function SectionRow({ sectionId }: { sectionId: SectionId }): ReactElement {
  const openSection = useOpenSection();
  const { title, subtitle } = SECTION_SUMMARIES[sectionId];

  return (
    <ListRow
      icon={SECTION_ICONS[sectionId]}
      title={title}
      subtitle={subtitle}
      onPress={() => openSection(sectionId)}
    />
  );
}
