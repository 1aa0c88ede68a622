import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PillButton } from '@/components/ui/PillButton';
import { useShowToast } from '@/context/ToastProvider';
import { useEraseNotes } from '@/hooks/confession/useConfessionNotes';
import { useSaveLastConfessionDate } from '@/hooks/confession/useConfessionSettings';
import { useOpenNote } from '@/hooks/confession/useOpenNote';
import { toLocalIsoDate } from '@/lib/calendar/dates';
import { formatClearWarning } from '@/lib/confession/labels';

export function NoteActions({ noteCount }: { noteCount: number }): ReactElement {
  const showToast = useShowToast();
  const { startNote } = useOpenNote();
  const saveLastConfessionDate = useSaveLastConfessionDate();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const eraseNotes = useEraseNotes(() => {
    saveLastConfessionDate(toLocalIsoDate(new Date()));
    showToast({
      text: 'Notes erased. Only today’s date is kept.',
      action: { label: 'Erase date', onPress: () => saveLastConfessionDate(null) },
    });
  });

  return (
    <>
      <PillButton icon="plus" label="Write a note" onPress={() => startNote()} />
      <PillButton
        variant="dangerOutline"
        icon="trash-can-outline"
        label="Clear all after confession"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Clear all notes?"
        message={formatClearWarning(noteCount)}
        confirmLabel="Clear all"
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          eraseNotes();
        }}
      />
    </>
  );
}
