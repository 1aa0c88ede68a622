import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReadingSheet } from '@/components/settings/ReadingSheet';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useNamesForPrayers } from '@/hooks/commemoration/useNamesForPrayers';
import { useSectionRecording } from '@/hooks/listen/useSectionRecording';
import { useReaderPosition } from '@/hooks/prayers/useReaderPosition';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import type { ReadingPlan } from '@/lib/prayers/readingPlan';
import { findParagraphIndex } from '@/lib/prayers/sections';

import { ReadingProgress } from '../ReadingProgress';
import { BookmarkButton } from './BookmarkButton';
import { ContentsSheet } from './ContentsSheet';
import { ParagraphList } from './ParagraphList';
import { ReaderToolbar } from './ReaderToolbar';

export function Reader({ plan }: { plan: ReadingPlan }): ReactElement {
  const { section } = plan;
  const { fontScale } = useTheme();
  const systemFontScale = useWindowDimensions().fontScale;
  const names = useNamesForPrayers();
  const recording = useSectionRecording(section.id);
  const { paragraphIndex, setPosition } = useReaderPosition(plan);
  const [remountCount, setRemountCount] = useState(0);
  const [openSheet, setOpenSheet] = useState<'contents' | 'text' | null>(null);
  useScreenAwake();

  const paragraph = section.paragraphs[paragraphIndex];
  const prayerNumber = paragraph?.prayerNumber ?? 1;
  // A pixel offset is invalid once the text reflows, so the list remounts at the current paragraph.
  const listKey = [fontScale, systemFontScale, names.living, names.departed, remountCount].join();

  function remountList(): void {
    setRemountCount((count) => count + 1);
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function jumpToPrayer(prayerId: string): void {
    const titleIndex = findParagraphIndex(section, prayerId);
    setPosition(titleIndex, false);
    remountList();
    closeSheet();
  }

  return (
    <Screen>
      <TopBar title={section.title}>
        {paragraph && <BookmarkButton sectionId={section.id} prayer={paragraph.prayer} />}
      </TopBar>
      <ReadingProgress
        prayerNumber={prayerNumber}
        prayerCount={section.prayers.length}
        style={styles.progress}
      />
      <View style={styles.body}>
        <ParagraphList
          key={listKey}
          plan={plan}
          names={names}
          initialIndex={paragraphIndex}
          onPositionChange={setPosition}
          onWidthChange={remountList}
        />
        <ReaderToolbar
          onOpenContents={() => setOpenSheet('contents')}
          onOpenTextSettings={() => setOpenSheet('text')}
          onListen={recording?.play}
        />
      </View>
      <ContentsSheet
        isVisible={openSheet === 'contents'}
        section={section}
        currentIndex={prayerNumber - 1}
        onSelect={jumpToPrayer}
        onClose={closeSheet}
      />
      <ReadingSheet isVisible={openSheet === 'text'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  body: { flex: 1 },
});
