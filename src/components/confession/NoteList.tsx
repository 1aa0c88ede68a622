import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useOpenNote } from '@/hooks/confession/useOpenNote';
import { useToday } from '@/hooks/useToday';
import { toLocalIsoDate } from '@/lib/calendar/dates';
import { formatRecentDate } from '@/lib/confession/labels';
import type { ListedNote } from '@/lib/services/confessionStore';

/** Shows each note whole, because the user reads from this list at confession. */
export function NoteList({ notes }: { notes: readonly ListedNote[] }): ReactElement {
  const today = useToday();
  const { openNote, startNote } = useOpenNote();

  if (notes.length === 0) {
    return (
      <PlaceholderCard
        icon="shield-lock-outline"
        title="Start with the prompts"
        message="Read them slowly and note what you wish to confess."
      >
        <PillButton icon="plus" label="Write a note" onPress={() => startNote()} />
      </PlaceholderCard>
    );
  }
  return (
    <RowGroup dividerInset={spacing.card}>
      {notes.map(({ id, prompt, text, createdAt, isSaved }) => (
        <Touchable
          key={id}
          accessibilityHint="Edits the note"
          onPress={() => openNote(id)}
          style={styles.row}
        >
          <View style={styles.texts}>
            {prompt !== '' && (
              <AppText variant="serifCaption" color="rubric">
                {prompt}
              </AppText>
            )}
            {text.trim() !== '' && <AppText variant="serifBody">{text.trim()}</AppText>}
            <AppText variant="caption" color={isSaved ? 'onSurfaceVariant' : 'rubric'}>
              {isSaved
                ? formatRecentDate(toLocalIsoDate(new Date(createdAt)), today)
                : 'Not saved yet. Open it to try again.'}
            </AppText>
          </View>
          <Icon name="pencil-outline" size={22} color="onSurfaceVariant" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
