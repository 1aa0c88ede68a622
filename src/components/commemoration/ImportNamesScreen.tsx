import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PendingQuery } from '@/components/requests/PendingQuery';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { useShowToast } from '@/context/ToastProvider';
import { useNameLists } from '@/hooks/commemoration/useNameLists';
import { useAddNames } from '@/hooks/commemoration/useNameMutations';
import { useGoBack } from '@/hooks/useGoBack';
import { useToday } from '@/hooks/useToday';
import { omitExistingNames, parseListText } from '@/lib/commemoration/listText';
import {
  LIST_LABELS,
  NAME_LISTS,
  type NameDetails,
  type NameList,
  type NameLists,
} from '@/lib/commemoration/types';
import { describeLongNames, isNameTooLong } from '@/lib/requests/draft';
import { formatNames } from '@/lib/requests/formatRequest';
import { formatCount } from '@/lib/text/format';

import { DiscardImportDialog } from './DiscardImportDialog';

function ImportPreview({ entries }: { entries: NameDetails[] }): ReactElement {
  return (
    <RowGroup>
      {NAME_LISTS.map((list) => {
        const names = entries
          .filter((entry) => entry.list === list)
          .map(({ rank, name }) => `${rank} ${name}`.trim());
        return (
          names.length > 0 && (
            <ListRow
              key={list}
              title={`${LIST_LABELS[list]} · ${names.length}`}
              subtitle={formatNames(names)}
            />
          )
        );
      })}
    </RowGroup>
  );
}

function ImportForm({ list, lists }: { list: NameList; lists: NameLists }): ReactElement {
  const today = useToday();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const addNames = useAddNames();
  const [text, setText] = useState('');
  const [shouldAddExisting, setShouldAddExisting] = useState(false);
  const parsedEntries = parseListText(text, list, today);
  const newEntries = omitExistingNames(parsedEntries, lists, today);
  const existingCount = parsedEntries.length - newEntries.length;
  const entries = shouldAddExisting ? parsedEntries : newEntries;
  const longNames = entries.map(({ name }) => name).filter(isNameTooLong);
  const countText = formatCount(entries.length, 'name');

  async function pasteText(): Promise<void> {
    const copiedText = await getStringAsync().catch(() => '');
    if (copiedText) {
      setText(copiedText);
    } else {
      showToast({ text: 'There is nothing to paste. Copy the list first, then come back.' });
    }
  }

  function importNames(): void {
    addNames.mutate(entries, { onSuccess: () => showToast({ text: `${countText} added.` }) });
  }

  // In an effect, because DiscardImportDialog blocks navigation until it renders with the result.
  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (addNames.isSuccess) {
      closeScreen();
    }
  }, [addNames.isSuccess]);

  return (
    <>
      <ScreenScroll>
        <AppText color="onSurfaceVariant">
          Paste a list shared from this app, or write names with commas or one to a line. Names
          without a heading go to {LIST_LABELS[list]}.
        </AppText>
        <TextField
          label="Names"
          placeholder="Anna, Nicholas, Maria"
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          error={longNames.length > 0 ? describeLongNames(longNames) : undefined}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {text === '' && (
          <PillButton variant="tonal" icon="content-paste" label="Paste" onPress={pasteText} />
        )}
        {entries.length > 0 && <ImportPreview entries={entries} />}
        {existingCount > 0 && (
          <ChoiceRow
            role="checkbox"
            title={`Also add ${formatCount(existingCount, 'name')} already in your list`}
            subtitle="Tick this if they are different people."
            isChecked={shouldAddExisting}
            onPress={() => setShouldAddExisting(!shouldAddExisting)}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <PillButton
          label={entries.length > 0 ? `Add ${countText}` : 'No new names yet'}
          disabled={entries.length === 0 || longNames.length > 0}
          isLoading={addNames.isPending || addNames.isSuccess}
          onPress={importNames}
        />
      </ScreenFooter>
      <DiscardImportDialog hasUnsavedNames={entries.length > 0 && !addNames.isSuccess} />
    </>
  );
}

export function ImportNamesScreen({ list }: { list: NameList }): ReactElement {
  const listsQuery = useNameLists();

  return (
    <Screen>
      <TopBar title="Import names" />
      {listsQuery.data ? (
        <ImportForm list={list} lists={listsQuery.data} />
      ) : (
        <PendingQuery query={listsQuery} failureTitle="Your list did not open" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180, maxHeight: 280 },
});
