import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { PROMPT_GROUPS, type PromptGroup } from '@/content/confession/prompts';
import { useOpenNote } from '@/hooks/confession/useOpenNote';
import type { ConfessionNote } from '@/lib/services/confessionStore';

interface PromptGroupsProps {
  notes: readonly ConfessionNote[];
}

function CollapsibleGroup({
  group,
  notes,
}: PromptGroupsProps & { group: PromptGroup }): ReactElement {
  const { openNote, startNote } = useOpenNote();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        title={group.title}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        group.prompts.map((prompt) => {
          const note = notes.find((candidate) => candidate.prompt === prompt);
          return (
            <ListRow
              key={prompt}
              title={prompt}
              titleVariant="rubric"
              aria-label={note ? `${prompt} In my notes` : prompt}
              isHighlighted={note !== undefined}
              trailing={
                <Icon name={note ? 'check-circle' : 'plus-circle-outline'} color="primary" />
              }
              onPress={() => (note ? openNote(note.id) : startNote(prompt))}
              style={styles.prompt}
            />
          );
        })}
    </View>
  );
}

/** A prompt starts a note, or opens the one in `notes` that already answers it. */
export function PromptGroups({ notes }: PromptGroupsProps): ReactElement {
  return (
    <RowGroup>
      {PROMPT_GROUPS.map((group) => (
        <CollapsibleGroup key={group.title} group={group} notes={notes} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
});
