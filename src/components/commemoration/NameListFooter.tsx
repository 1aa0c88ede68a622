import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';

interface NameListFooterProps {
  onSend: () => void;
  onAdd: () => void;
}

/** The buttons share a row while both labels fit on one line, and stack otherwise. */
export function NameListFooter({ onSend, onAdd }: NameListFooterProps): ReactElement {
  const buttonProps = { maxScale: maxTextScales.caption, style: styles.button };

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <PillButton {...buttonProps} variant="outline" label="Send as request" onPress={onSend} />
        <PillButton {...buttonProps} icon="plus" label="Add a name" onPress={onAdd} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
