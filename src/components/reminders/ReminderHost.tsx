import type { ReactNode } from 'react';

import { useDuePrayer } from '@/hooks/reminders/useDuePrayer';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { openReminderRoute, useReminderTaps } from '@/hooks/reminders/useReminderTaps';

import { PrayerBanner } from './PrayerBanner';

/** Keeps the reminders scheduled, follows their taps and draws the banner over the navigator. */
export function ReminderHost(): ReactNode {
  useReminderSync();
  useReminderTaps();
  const { duePrayer, dismissPrayer } = useDuePrayer();

  return (
    duePrayer && (
      <PrayerBanner
        prayer={duePrayer}
        onOpen={() => openReminderRoute(duePrayer.route)}
        onDismiss={dismissPrayer}
      />
    )
  );
}
