import type { TimeOfDay } from '@/lib/reminders/timeOfDay';

/**
 * On Android the picker is a system dialog that reports one confirmed time or a dismissal.
 * Elsewhere it is an inline control that reports every change.
 */
export interface TimePickerProps {
  time: TimeOfDay;
  isNight: boolean;
  onChange: (time: TimeOfDay) => void;
  onDismiss: () => void;
}
