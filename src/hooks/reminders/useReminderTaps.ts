import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isReminderRoute } from '@/lib/reminders/isReminderRoute';

/** Opens `route` with only Home behind it. */
export function openReminderRoute(route: string): void {
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
  router.push(route);
}

/** Opens the screen of each tapped notification. Call it beside the mounted root navigator. */
export function useReminderTaps(): void {
  const { notifier } = useServices();

  useEffect(
    () =>
      notifier.onTap((route) => {
        if (isReminderRoute(route)) {
          openReminderRoute(route);
        }
      }),
    [notifier],
  );
}
