import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalIsoDate } from '@/lib/calendar/dates';
import { toInstant, toTimeOfDay } from '@/lib/reminders/timeOfDay';
import type { TimePickerProps } from '@/lib/services/timePicker';

export function TimePicker({ time, isNight, onChange, onDismiss }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      themeVariant={isNight ? 'dark' : 'light'}
      value={toInstant(toLocalIsoDate(new Date()), time)}
      onValueChange={(_event, instant) => onChange(toTimeOfDay(instant))}
      onDismiss={onDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
