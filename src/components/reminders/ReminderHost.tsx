import type { ReactNode } from 'react';

import { useDuePrayer } from '@/hooks/reminders/useDuePrayer';
import { useOpenFromHome } from '@/hooks/reminders/useOpenFromHome';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { useReminderTaps } from '@/hooks/reminders/useReminderTaps';

import { PrayerBanner } from './PrayerBanner';

/** Keeps the reminders scheduled, follows their taps and draws the banner over the navigator. */
export function ReminderHost(): ReactNode {
  useReminderSync();
  const openFromHome = useOpenFromHome();
  useReminderTaps(openFromHome);
  const { duePrayer, dismissPrayer } = useDuePrayer();

  return (
    duePrayer && (
      <PrayerBanner
        prayer={duePrayer}
        onOpen={() => openFromHome(duePrayer.route)}
        onDismiss={dismissPrayer}
      />
    )
  );
}
