import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import type { TimeOfDay } from '@/lib/reminders/timeOfDay';

interface TimeDialogProps {
  title: string;
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
export function TimeDialog({
  title,
  initialTime,
  onSave,
  onCancel,
}: TimeDialogProps): ReactElement {
  const { TimePicker } = useServices();
  const { isNight } = useTheme();
  const [time, setTime] = useState(initialTime);

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return <TimePicker time={time} isNight={isNight} onChange={onSave} onDismiss={onCancel} />;
  }
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <TimePicker time={time} isNight={isNight} onChange={setTime} onDismiss={onCancel} />
      <PillButton label="Save" onPress={() => onSave(time)} />
    </BottomSheet>
  );
}
