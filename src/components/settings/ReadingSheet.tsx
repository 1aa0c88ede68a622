import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTheme } from '@/context/ThemeProvider';
import { formatFontScale } from '@/lib/settings/fontScale';

import { TextSizeControl } from './TextSizeControl';
import { ThemePicker } from './ThemePicker';

interface ReadingSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Text size and theme, over the text being read. */
export function ReadingSheet(props: ReadingSheetProps): ReactElement {
  const { fontScale } = useTheme();

  return (
    <BottomSheet title="Reading" {...props}>
      <SectionLabel title="Text size" detail={formatFontScale(fontScale)} detailColor="primary" />
      <TextSizeControl />
      <SectionLabel title="Theme" />
      <ThemePicker />
    </BottomSheet>
  );
}
