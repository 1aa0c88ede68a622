import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NamePickerSheet } from '@/components/commemoration/NamePickerSheet';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { useScrollToBlock } from '@/hooks/requests/useScrollToBlock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { addListedNames, countSlips } from '@/lib/requests/draft';
import { LONG_NOTE_MESSAGE } from '@/lib/requests/formSchema';
import { MAX_NAME_COUNT, MAX_NOTE_LENGTH } from '@/lib/requests/limits';
import { countCodePoints, normalizeNote } from '@/lib/requests/text';
import type { RequestDraft } from '@/lib/requests/types';

import { RequestSlip } from './RequestSlip';

const KIND_SEGMENTS = [
  { value: 'health', label: 'Health' },
  { value: 'repose', label: 'Repose' },
] as const;

const OFFLINE_HINT = 'You are offline. It will be sent when you reconnect.';

function SubmitHint({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.hint}>
      <Icon name="information-outline" size={18} color="onSurfaceVariant" />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hintText}>
        {text}
      </AppText>
    </View>
  );
}

export function RequestForm({ initialDraft }: { initialDraft: RequestDraft }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const isOnline = useIsOnline();
  const form = useRequestForm(initialDraft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Keeps the name field and its notices above the keyboard as the slip grows.
  const { scrollProps, onBlockLayout, scrollToBlock } = useScrollToBlock();
  const { draft, updateDraft } = form;
  const slipCount = countSlips(draft.names.length);
  const noteLength = countCodePoints(normalizeNote(draft.note));
  const hint = form.error ?? (isOnline ? undefined : OFFLINE_HINT);

  function submitForm(): void {
    form.submitForm({
      onStored: () => router.replace(`/requests/${draft.id}`),
      onNotice: scrollToBlock,
    });
  }

  return (
    <ScreenScroll {...scrollProps}>
      <SegmentedControl
        segments={KIND_SEGMENTS}
        selectedValue={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      {slipCount > 1 && (
        <NoticeBanner
          icon="file-multiple-outline"
          message={`A slip holds ${MAX_NAME_COUNT} names, so these ${draft.names.length} will be sent as ${slipCount} slips.`}
        />
      )}
      <View onLayout={onBlockLayout} style={styles.slipBlock}>
        <RequestSlip
          draft={draft}
          onChange={updateDraft}
          onAdd={scrollToBlock}
          onImport={() => setIsPickerOpen(true)}
        />
        {draft.notices.map((notice) => (
          <NoticeBanner key={notice} icon="information-outline" message={notice} />
        ))}
      </View>

      <SectionLabel title="Request type" />
      <RowGroup role="radiogroup" aria-label="Request type">
        {form.requestTypes.map(({ name, description }) => (
          <ChoiceRow
            key={name}
            role="radio"
            title={name}
            subtitle={description}
            isChecked={name === draft.serviceType}
            onPress={() => updateDraft({ serviceType: name })}
          />
        ))}
      </RowGroup>

      <TextField
        label="Note (optional)"
        placeholder="Anything the monastery should know"
        hint="Others may read the note. It is not for confession."
        counter={`${noteLength} / ${MAX_NOTE_LENGTH}`}
        error={noteLength > MAX_NOTE_LENGTH ? LONG_NOTE_MESSAGE : undefined}
        multiline
        // Makes iOS scroll the form, not the input, to keep the caret above the keyboard.
        scrollEnabled={false}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <ChoiceRow
        role="checkbox"
        title="I agree to send these names and my note to the monastery."
        titleVariant="body"
        isChecked={form.hasConsent}
        onPress={() => form.setHasConsent(!form.hasConsent)}
        style={styles.consent}
      />
      <PillButton
        label="Submit"
        accessibilityHint={hint}
        disabled={form.error !== undefined}
        isLoading={form.isSubmitting}
        onPress={submitForm}
      />
      {hint && <SubmitHint text={hint} />}

      {isPickerOpen && (
        <NamePickerSheet
          list={draft.kind === 'health' ? 'living' : 'departed'}
          onClose={() => setIsPickerOpen(false)}
          onPick={(entries) => updateDraft(addListedNames(draft, entries, today))}
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  slipBlock: { gap: spacing.md },
  consent: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
});
