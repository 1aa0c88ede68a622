import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { artwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import type { NameList } from '@/lib/commemoration/types';

import { ImportNamesButton } from './ImportNamesButton';

interface EmptyNameListProps {
  list: NameList;
  onAdd: () => void;
}

export function EmptyNameList({ list, onAdd }: EmptyNameListProps): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <PlaceholderCard
      title="Add the first name"
      message={'Keep the names of those you pray for.\nThe list stays on this phone.'}
      illustration={!isLargeText && <Picture source={artwork.lamp} style={styles.lamp} />}
    >
      <PillButton icon="plus" label="Add a name" onPress={onAdd} style={styles.addButton} />
      <ImportNamesButton list={list} />
    </PlaceholderCard>
  );
}

const styles = StyleSheet.create({
  lamp: { width: 180, height: 180, marginVertical: spacing.sm, borderRadius: radii.pill },
  addButton: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
