/** `alertKey` and `timeKey` name each reminder's two settings. */
export const PRAYER_REMINDERS = [
  {
    id: 'prayer-morning',
    title: 'Morning prayers',
    body: 'It is time to begin the day with prayer.',
    icon: 'weather-sunset-up',
    route: '/prayers/morning',
    alertKey: 'morningAlert',
    timeKey: 'morningTime',
  },
  {
    id: 'prayer-evening',
    title: 'Evening prayers',
    body: 'It is time to close the day with prayer.',
    icon: 'weather-night',
    route: '/prayers/evening',
    alertKey: 'eveningAlert',
    timeKey: 'eveningTime',
  },
] as const;

export type PrayerReminder = (typeof PRAYER_REMINDERS)[number];
