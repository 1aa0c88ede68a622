import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PillButton } from '@/components/ui/PillButton';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { type InitialNote, type NoteWrite, useNoteDraft } from '@/hooks/confession/useNoteDraft';

const FAILURE_MESSAGES: Record<NoteWrite, string> = {
  save: 'Not saved yet. Your words are kept while the app is open. Free some space on the phone and try again.',
  delete: 'The note could not be deleted. Free some space on the phone and try again.',
};

// These keep the text out of spelling and autofill services.
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
} as const;

interface NoteEditorProps {
  initialNote: InitialNote;
  isNew: boolean;
}

export function NoteEditor({ initialNote, isNew }: NoteEditorProps): ReactElement {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { text, failedWrite, changeText, saveNote, deleteNote } = useNoteDraft(initialNote);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { prompt } = initialNote;

  async function closeAfterWrite(write: () => Promise<boolean>): Promise<void> {
    setIsDialogVisible(false);
    if (await write()) {
      router.dismissTo('/confession');
    }
  }

  const actions = (
    <AdaptiveRow>
      <PillButton
        variant="dangerOutline"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => (text.trim() ? setIsDialogVisible(true) : closeAfterWrite(deleteNote))}
      />
      <PillButton label="Save" onPress={() => closeAfterWrite(saveNote)} />
    </AdaptiveRow>
  );

  return (
    <>
      <ScreenScroll>
        {prompt !== '' && (
          <AppText variant="name" color="rubric" style={styles.prompt}>
            {prompt}
          </AppText>
        )}
        <TextField
          {...PRIVATE_INPUT_PROPS}
          label="Your note"
          variant="article"
          multiline
          // The selection menu offers Share. An empty note has nothing to share, so it keeps Paste.
          contextMenuHidden={text !== ''}
          autoFocus={isNew}
          placeholder={
            prompt ? 'Add a few words, or save the question alone' : 'A few words are enough'
          }
          hint="Saved as you type, only on this phone."
          error={failedWrite && FAILURE_MESSAGES[failedWrite]}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        {isLargeText && actions}
      </ScreenScroll>
      {!isLargeText && <ScreenFooter>{actions}</ScreenFooter>}
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete this note?"
        message="It will be erased from this phone. This cannot be undone."
        confirmLabel="Delete note"
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => closeAfterWrite(deleteNote)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.xs },
  // A fixed range makes a long note scroll inside the field, which keeps the cursor in view.
  input: { minHeight: 180, maxHeight: 260 },
});
