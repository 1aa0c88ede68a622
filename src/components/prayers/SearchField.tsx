import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { AppTextInput } from '@/components/ui/TextField';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

const LABEL = 'Search the prayer book';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, isLargeText } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <AppTextInput
        label={LABEL}
        placeholder={isLargeText ? 'Search' : LABEL}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        // Autocorrect rewrites words such as "hath" and "Theotokos".
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label="Clear the search"
          color="onSurfaceVariant"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  input: { flex: 1 },
});
