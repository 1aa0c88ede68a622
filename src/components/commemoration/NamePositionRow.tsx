import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useNameLists } from '@/hooks/commemoration/useNameLists';
import { useMoveName } from '@/hooks/commemoration/useNameMutations';
import type { CommemorationName } from '@/lib/commemoration/types';

/** Reorders without dragging. A move is stored at once. */
export function NamePositionRow({ entry }: { entry: CommemorationName }): ReactNode {
  const { list } = entry;
  const entries = useNameLists().data?.[list] ?? [];
  const { mutate: moveName, isError } = useMoveName();
  const fromIndex = entries.findIndex(({ id }) => id === entry.id);

  if (fromIndex < 0 || entries.length < 2) {
    return null;
  }
  return (
    <ListRow
      title={`Number ${fromIndex + 1} of ${entries.length}`}
      titleVariant="body"
      subtitle={isError ? 'The new order could not be saved.' : undefined}
      style={styles.row}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label="Move up"
            disabled={fromIndex === 0}
            onPress={() => moveName({ list, fromIndex, toIndex: fromIndex - 1 })}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            disabled={fromIndex === entries.length - 1}
            onPress={() => moveName({ list, fromIndex, toIndex: fromIndex + 1 })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingRight: 0 },
  buttons: { flexDirection: 'row' },
});
