import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isReminderRoute } from '@/lib/reminders/isReminderRoute';

/** Calls `openRoute` for each tapped reminder. Call it beside the mounted root navigator. */
export function useReminderTaps(openRoute: (route: string) => void): void {
  const { notifier } = useServices();
  const onTap = useEffectEvent((route: string) => {
    if (isReminderRoute(route)) {
      openRoute(route);
    }
  });

  useEffect(() => notifier.onTap((route) => onTap(route)), [notifier]);
}
