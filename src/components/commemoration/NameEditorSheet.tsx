import { type ReactElement, useState } from 'react';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { PillButton } from '@/components/ui/PillButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextField } from '@/components/ui/TextField';
import { useSaveName } from '@/hooks/commemoration/useNameMutations';
import { useToday } from '@/hooks/useToday';
import { createNameForm, type NameForm, parseNameForm } from '@/lib/commemoration/nameForm';
import {
  type CommemorationName,
  LIST_LABELS,
  type NameDetails,
  type NameList,
} from '@/lib/commemoration/types';
import { MAX_NAME_LENGTH } from '@/lib/requests/limits';
import { countCodePoints } from '@/lib/requests/text';

import { NamePositionRow } from './NamePositionRow';
import { RankPicker } from './RankPicker';
import { ReposeFields } from './ReposeFields';

interface NameEditorSheetProps {
  list: NameList;
  /** Undefined adds a name to `list`. */
  entry: CommemorationName | undefined;
  onSaved: (details: NameDetails) => void;
  onDelete: (entry: CommemorationName) => void;
  onClose: () => void;
}

export function NameEditorSheet(props: NameEditorSheetProps): ReactElement {
  const { list, entry, onSaved, onDelete, onClose } = props;
  const today = useToday();
  const saveName = useSaveName(entry);
  const [initialForm] = useState(() => createNameForm(list, entry, today));
  const [form, setForm] = useState(initialForm);
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { details, nameError, dateError } = parseNameForm(form, today);
  const isChanged = JSON.stringify(form) !== JSON.stringify(initialForm);
  const isChangingList = form.list !== list;
  const otherList = list === 'living' ? 'departed' : 'living';
  const moveLabel = `Move to ${LIST_LABELS[otherList]}`;
  const editTitle = isChangingList ? moveLabel : 'Edit name';

  function updateForm(changes: Partial<NameForm>): void {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  function saveForm(): void {
    setWasSaveAttempted(true);
    if (!nameError && !dateError) {
      saveName.mutate(details, { onSuccess: () => onSaved(details) });
    }
  }

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <BottomSheet title="Discard your changes?" isVisible onClose={resumeEditing}>
        <AppText color="onSurfaceVariant">What you have written is not saved yet.</AppText>
        <AdaptiveRow>
          <PillButton variant="outline" label="Keep editing" onPress={resumeEditing} />
          <PillButton variant="danger" label="Discard" onPress={onClose} />
        </AdaptiveRow>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={entry ? editTitle : `Add to ${LIST_LABELS[list]}`}
      isVisible
      onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <TextField
        label="Baptismal name"
        variant="serifBody"
        counter={`${countCodePoints(details.name)} / ${MAX_NAME_LENGTH}`}
        error={wasSaveAttempted || details.name !== '' ? nameError : undefined}
        autoFocus={!entry}
        autoCapitalize="words"
        autoCorrect={false}
        value={form.name}
        onChangeText={(name) => updateForm({ name })}
      />
      <RankPicker list={form.list} rank={details.rank} onChange={(rank) => updateForm({ rank })} />
      <TextField
        label="Comment (optional)"
        placeholder="Such as “Mother”"
        hint="For you alone. It is never sent or shared."
        value={form.note}
        onChangeText={(note) => updateForm({ note })}
      />
      {form.list === 'departed' && (
        <ReposeFields
          form={form}
          reposeDate={details.reposeDate}
          today={today}
          error={wasSaveAttempted ? dateError : undefined}
          onChange={updateForm}
        />
      )}
      {entry && !isChangingList && (
        <SurfaceCard>
          <NamePositionRow entry={entry} />
          <ListRow
            title={moveLabel}
            titleVariant="body"
            onPress={() => updateForm({ list: otherList })}
          />
        </SurfaceCard>
      )}
      {saveName.isError && (
        <NoticeBanner
          tone="rubric"
          icon="alert-circle-outline"
          message="The name could not be saved. Check that the phone has free space, and try again."
        />
      )}
      <AdaptiveRow>
        {isChangingList && (
          <PillButton variant="outline" label="Cancel" onPress={() => updateForm({ list })} />
        )}
        {entry && !isChangingList && (
          <PillButton
            variant="dangerOutline"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => onDelete(entry)}
          />
        )}
        <PillButton label="Save" isLoading={saveName.isPending} onPress={saveForm} />
      </AdaptiveRow>
    </BottomSheet>
  );
}
