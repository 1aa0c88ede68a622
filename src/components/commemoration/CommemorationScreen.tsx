import { useRouter } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { PendingQuery } from '@/components/requests/PendingQuery';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import { useShowToast } from '@/context/ToastProvider';
import { useNameLists } from '@/hooks/commemoration/useNameLists';
import { useDeleteName } from '@/hooks/commemoration/useNameMutations';
import { useShareNameLists } from '@/hooks/commemoration/useShareNameLists';
import { useIsCompactLayout } from '@/hooks/requests/useIsCompactLayout';
import { useOpenNewDraft } from '@/hooks/requests/useRequestMutations';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useToday } from '@/hooks/useToday';
import {
  type CommemorationName,
  LIST_LABELS,
  NAME_LISTS,
  type NameDetails,
  type NameList,
  type NameLists,
} from '@/lib/commemoration/types';
import { addListedNames, createDraft } from '@/lib/requests/draft';

import { EmptyNameList } from './EmptyNameList';
import { NameEditorSheet } from './NameEditorSheet';
import { NameListFooter } from './NameListFooter';
import { NamePickerSheet } from './NamePickerSheet';
import { ReorderableNames } from './ReorderableNames';

// A name added to a longer list can land below the visible rows.
const VISIBLE_ROW_COUNT = 5;

type OpenSheet = { type: 'editor'; entry?: CommemorationName } | { type: 'picker' };

function listSegments(lists: NameLists): { value: NameList; label: string }[] {
  return NAME_LISTS.map((list) => ({
    value: list,
    label: LIST_LABELS[list] + (lists[list].length > 0 ? ` · ${lists[list].length}` : ''),
  }));
}

function NameListBody({ lists }: { lists: NameLists }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const showToast = useShowToast();
  const { mutate: deleteName } = useDeleteName();
  const { mutate: openNewDraft } = useOpenNewDraft((draftId) =>
    router.push(`/requests/new?draft=${draftId}`),
  );
  const [list, setList] = useState<NameList>('living');
  const [sheet, setSheet] = useState<OpenSheet>();
  const entries = lists[list];
  const tabs = (
    <SegmentedControl segments={listSegments(lists)} selectedValue={list} onChange={setList} />
  );

  const editEntry = useCallback(
    (entry: CommemorationName) => setSheet({ type: 'editor', entry }),
    [],
  );
  const addEntry = (): void => setSheet({ type: 'editor' });
  const closeSheet = (): void => setSheet(undefined);

  function showSavedName(details: NameDetails, entry?: CommemorationName): void {
    closeSheet();
    setList(details.list);
    if (details.list !== entry?.list && lists[details.list].length > VISIBLE_ROW_COUNT) {
      showToast({ text: `${details.name} is now at the end of the list.` });
    }
  }

  function openRequest(pickedEntries: CommemorationName[]): void {
    const emptyDraft = createDraft(list === 'living' ? 'health' : 'repose');
    openNewDraft({ draft: addListedNames(emptyDraft, pickedEntries, today) });
  }

  return (
    <>
      {entries.length === 0 ? (
        <ScreenScroll>
          {tabs}
          <EmptyNameList list={list} onAdd={addEntry} />
        </ScreenScroll>
      ) : (
        <>
          <ReorderableNames
            key={list}
            list={list}
            entries={entries}
            header={tabs}
            onEdit={editEntry}
          />
          <NameListFooter onSend={() => setSheet({ type: 'picker' })} onAdd={addEntry} />
        </>
      )}
      {sheet?.type === 'editor' && (
        <NameEditorSheet
          list={list}
          entry={sheet.entry}
          onSaved={(details) => showSavedName(details, sheet.entry)}
          onDelete={(entry) => {
            closeSheet();
            // The editor can reorder the entry, so its own copy may hold a stale position.
            deleteName(entries.find(({ id }) => id === entry.id) ?? entry);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'picker' && (
        <NamePickerSheet list={list} onPick={openRequest} onClose={closeSheet} />
      )}
    </>
  );
}

export function CommemorationScreen(): ReactElement {
  const isCompact = useIsCompactLayout();
  const shareLists = useShareNameLists();
  const listsQuery = useNameLists();
  const lists = listsQuery.data;
  useScreenAwake();

  return (
    <Screen>
      <TopBar title={isCompact ? 'My list' : 'My commemoration list'}>
        {lists && lists.living.length + lists.departed.length > 0 && (
          <IconButton
            icon="share-variant-outline"
            label="Share as text"
            onPress={() => shareLists(lists)}
          />
        )}
      </TopBar>
      {lists ? (
        <NameListBody lists={lists} />
      ) : (
        <PendingQuery query={listsQuery} failureTitle="Your list did not open" />
      )}
    </Screen>
  );
}
