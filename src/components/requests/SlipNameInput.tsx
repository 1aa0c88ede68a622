import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { AppTextInput } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/requests/useIsCompactLayout';
import { LINE_BREAK } from '@/lib/requests/text';

interface SlipNameInputProps {
  text: string;
  onChange: (text: string) => void;
  onAdd: (text: string) => void;
}

export function SlipNameInput({ text, onChange, onAdd }: SlipNameInputProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.row}>
      <AppTextInput
        label="Add a baptismal name"
        placeholder={isCompact ? 'Name' : 'Add a baptismal name'}
        variant={text && !isCompact ? 'name' : 'body'}
        value={text}
        // A single-line input replaces the line breaks of a pasted list with spaces.
        multiline
        // Makes iOS scroll the form, not the input, to keep the caret above the keyboard.
        scrollEnabled={false}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(newText) => (LINE_BREAK.test(newText) ? onAdd(newText) : onChange(newText))}
        onSubmitEditing={() => onAdd(text)}
        style={styles.input}
      />
      <IconButton
        icon="plus-circle"
        label="Add name"
        color="primary"
        size={28}
        onPress={() => onAdd(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, paddingTop: spacing.card, paddingBottom: spacing.sm, paddingHorizontal: 0 },
});
