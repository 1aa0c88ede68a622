import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { playLightHaptic } from '@/components/ui/haptics';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useMoveName } from '@/hooks/commemoration/useNameMutations';
import { useToday } from '@/hooks/useToday';
import type { CommemorationName, NameList } from '@/lib/commemoration/types';

import { ImportNamesButton } from './ImportNamesButton';
import { NameRow } from './NameRow';

const PETITIONS: Record<NameList, string> = {
  living: 'For health and salvation',
  departed: 'For rest with the saints',
};

// In viewport heights. FlatList's default of 21 mounts about 200 animated rows.
const WINDOW_SIZE = 5;

// An active pan cancels the long press that starts a drag, so a trembling finger must not start it.
const PAN_SLOP = 10;

interface ReorderableNamesProps {
  list: NameList;
  entries: CommemorationName[];
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
  onEdit: (entry: CommemorationName) => void;
}

export function ReorderableNames(props: ReorderableNamesProps): ReactElement {
  const { list, entries, header, onEdit } = props;
  const today = useToday();
  const { mutate: moveName } = useMoveName();
  // Activating on vertical movement only leaves the swipe back to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-PAN_SLOP, PAN_SLOP]));

  const moveEntry = useCallback(
    (fromIndex: number, toIndex: number) => {
      playLightHaptic();
      moveName({ list, fromIndex, toIndex });
    },
    [list, moveName],
  );

  return (
    <ReorderableList
      testID="name-list"
      data={entries}
      keyExtractor={({ id }) => id}
      windowSize={WINDOW_SIZE}
      panGesture={panGesture}
      onReorder={({ from, to }) => moveEntry(from, to)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View>
            <AppText
              variant="rubric"
              color="rubric"
              align="center"
              maxScale={maxTextScales.caption}
            >
              {PETITIONS[list]}
            </AppText>
            <OrnamentDivider />
          </View>
        </View>
      }
      ListFooterComponent={<ImportNamesButton list={list} />}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <NameRow
          entry={item}
          index={index}
          isLast={index === entries.length - 1}
          today={today}
          onEdit={onEdit}
          onMove={moveEntry}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
