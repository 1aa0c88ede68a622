import type { TimeOfDay } from '@/lib/reminders/timeOfDay';

export type ThemeSetting = 'light' | 'night' | 'system';

/** A prayer time is stored apart from its switch, so that it is remembered while that is off. */
export interface ReminderPreferences {
  morningAlert: boolean;
  morningTime: TimeOfDay;
  eveningAlert: boolean;
  eveningTime: TimeOfDay;
  feastAlerts: boolean;
  /** Has an effect only together with `feastAlerts`. */
  feastEveAlerts: boolean;
}

export interface Settings extends ReminderPreferences {
  fontScale: number;
  theme: ThemeSetting;
}

export const DEFAULT_SETTINGS: Settings = {
  fontScale: 1,
  theme: 'system',
  morningAlert: false,
  morningTime: '07:00',
  eveningAlert: false,
  eveningTime: '21:00',
  feastAlerts: false,
  feastEveAlerts: false,
};
