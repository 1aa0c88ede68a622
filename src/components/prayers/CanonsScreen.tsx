import type { ReactElement } from 'react';

import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TopBar } from '@/components/ui/TopBar';

import { SectionRow } from './SectionRow';

export function CanonsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Canons" />
      <ScreenScroll>
        <SectionLabel title="The three canons" />
        <RowGroup dividerInset={ICON_ROW_INSET}>
          <SectionRow sectionId="canon-repentance" />
          <SectionRow sectionId="canon-theotokos" />
          <SectionRow sectionId="canon-guardian-angel" />
        </RowGroup>
        <SectionLabel title="Hymns of praise" />
        <RowGroup dividerInset={ICON_ROW_INSET}>
          <SectionRow sectionId="akathist-theotokos" />
          <SectionRow sectionId="paschal-canon" />
        </RowGroup>
        <OrnamentDivider />
      </ScreenScroll>
    </Screen>
  );
}
