import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { CardListItem } from '@/components/ui/CardListItem';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import type { IsoDate } from '@/lib/calendar/dates';
import { formatDayMonthYear } from '@/lib/calendar/formatDate';
import { listCurrentMemorialDays } from '@/lib/commemoration/memorialDays';
import { formatEntryDetails } from '@/lib/commemoration/ranks';
import type { CommemorationName } from '@/lib/commemoration/types';

import { MemorialDayList } from './MemorialDayList';

// Longer than a tap: a drag that starts after the finger has lifted would never end.
const DRAG_DELAY_MS = 150;

interface NameRowProps {
  entry: CommemorationName;
  index: number;
  isLast: boolean;
  today: IsoDate;
  onEdit: (entry: CommemorationName) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const NameRow = memo(function NameRow(props: NameRowProps): ReactElement {
  const { entry, index, isLast, today, onEdit, onMove } = props;
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  const [initial = ''] = entry.name;
  const details = formatEntryDetails(entry, today);
  const reposeText = entry.reposeDate && `Reposed ${formatDayMonthYear(entry.reposeDate)}`;
  const moveActionProps = {
    accessibilityActions: [
      ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
      ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1),
  };

  return (
    <CardListItem isFirst={index === 0} isLast={isLast} dividerInset={MIN_TOUCH_SIZE + spacing.xs}>
      <View style={styles.row}>
        <IconButton
          icon="drag-horizontal-variant"
          label={`Reorder ${entry.name}`}
          color="onSurfaceVariant"
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          onPress={() => onEdit(entry)}
          {...moveActionProps}
        />
        <Touchable
          aria-label={[`Edit ${entry.name}`, details, reposeText].filter(Boolean).join(', ')}
          onPress={() => onEdit(entry)}
          style={styles.editButton}
          {...moveActionProps}
        >
          <View style={styles.texts}>
            <AppText variant="barTitle">
              <TextSpan style={{ color: colors.rubric }}>{initial}</TextSpan>
              {entry.name.slice(initial.length)}
            </AppText>
            {[details, reposeText].filter(Boolean).map((text) => (
              <AppText key={text} variant="caption" color="onSurfaceVariant">
                {text}
              </AppText>
            ))}
          </View>
          {entry.hasReminders && <Icon name="bell-ring-outline" size={20} color="primary" />}
          <Icon name="pencil-outline" size={22} color="onSurfaceVariant" />
        </Touchable>
      </View>
      {entry.reposeDate && (
        <View style={styles.memorialDays}>
          <MemorialDayList days={listCurrentMemorialDays(entry.reposeDate, today)} today={today} />
        </View>
      )}
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.xs },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingRight: spacing.card,
  },
  texts: { flex: 1 },
  memorialDays: {
    paddingLeft: MIN_TOUCH_SIZE + spacing.xs,
    paddingRight: spacing.card,
    paddingBottom: spacing.md,
  },
});
