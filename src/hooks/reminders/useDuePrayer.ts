import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useOnBackground } from '@/context/useOnAppState';
import { PRAYER_REMINDERS, type PrayerReminder } from '@/lib/reminders/prayerReminders';

interface DuePrayer {
  duePrayer: PrayerReminder | null;
  dismissPrayer: () => void;
}

/** The prayer whose time came in the foreground, until it is opened, dismissed or the app is left. */
export function useDuePrayer(): DuePrayer {
  const { notifier } = useServices();
  const [duePrayer, setDuePrayer] = useState<PrayerReminder | null>(null);
  const pathname = usePathname();

  if (duePrayer?.route === pathname) {
    setDuePrayer(null);
  }

  useEffect(
    () =>
      notifier.onDelivery(({ id, isForeground }) => {
        const prayer = PRAYER_REMINDERS.find((reminder) => reminder.id === id);
        if (prayer && isForeground) {
          setDuePrayer(prayer);
        }
      }),
    [notifier],
  );

  useOnBackground(() => setDuePrayer(null));

  return { duePrayer, dismissPrayer: () => setDuePrayer(null) };
}
