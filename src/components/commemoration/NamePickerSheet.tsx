import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PendingQuery } from '@/components/requests/PendingQuery';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { CardListItem } from '@/components/ui/CardListItem';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { useNameLists } from '@/hooks/commemoration/useNameLists';
import { useToday } from '@/hooks/useToday';
import { formatEntryDetails } from '@/lib/commemoration/ranks';
import type { CommemorationName, NameList } from '@/lib/commemoration/types';
import { formatCount } from '@/lib/text/format';

const TITLE_INSET = 50;

interface NameChecklistProps {
  entries: CommemorationName[];
  onPick: (entries: CommemorationName[]) => void;
}

function NameChecklist({ entries, onPick }: NameChecklistProps): ReactElement {
  const today = useToday();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const areAllChecked = checkedIds.size === entries.length;

  function toggleEntry(id: string): void {
    const ids = new Set(checkedIds);
    if (!ids.delete(id)) {
      ids.add(id);
    }
    setCheckedIds(ids);
  }

  return (
    <>
      <FlashList
        data={entries}
        extraData={checkedIds}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ChoiceRow
            role="checkbox"
            title="Select all"
            isChecked={areAllChecked}
            onPress={() => setCheckedIds(new Set(areAllChecked ? [] : entries.map(({ id }) => id)))}
          />
        }
        renderItem={({ item, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            dividerInset={TITLE_INSET}
          >
            <ChoiceRow
              role="checkbox"
              title={item.name}
              titleVariant="itemTitle"
              subtitle={formatEntryDetails(item, today)}
              isChecked={checkedIds.has(item.id)}
              onPress={() => toggleEntry(item.id)}
            />
          </CardListItem>
        )}
      />
      <ScreenFooter>
        <PillButton
          label={checkedIds.size ? `Add ${formatCount(checkedIds.size, 'name')}` : 'Tick the names'}
          disabled={checkedIds.size === 0}
          onPress={() => onPick(entries.filter(({ id }) => checkedIds.has(id)))}
        />
      </ScreenFooter>
    </>
  );
}

interface NamePickerSheetProps extends Pick<NameChecklistProps, 'onPick'> {
  list: NameList;
  /** Also called after `onPick`. */
  onClose: () => void;
}

export function NamePickerSheet({ list, onPick, onClose }: NamePickerSheetProps): ReactElement {
  const listsQuery = useNameLists();
  const entries = listsQuery.data?.[list];

  return (
    <BottomSheet title="Names for the request" isVisible hasOwnScroll onClose={onClose}>
      {!entries && <PendingQuery query={listsQuery} failureTitle="Your list did not open" />}
      {entries?.length === 0 && (
        <ScreenScroll>
          <PlaceholderCard
            icon="notebook-outline"
            title={`No names of the ${list} yet`}
            message="Names that you keep in “My commemoration list” can be chosen here."
          >
            <PillButton label="Back to the request" onPress={onClose} />
          </PlaceholderCard>
        </ScreenScroll>
      )}
      {entries && entries.length > 0 && (
        <NameChecklist
          entries={entries}
          onPick={(pickedEntries) => {
            onPick(pickedEntries);
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
