import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type IsoDate, toLocalIsoDate } from '@/lib/calendar/dates';
import { refreshTimeZone } from '@/lib/calendar/refreshTimeZone';

// React Native has no event for a change of the time zone or the clock, so the date is polled.
const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange: () => void): () => void {
  function checkClock(): void {
    refreshTimeZone();
    onChange();
  }
  const timer = setInterval(checkClock, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', checkClock);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns `select(now)` and re-renders when that primitive value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

/** The local civil date. It changes at midnight, on resume and when the time zone changes. */
export function useToday(): IsoDate {
  return useClockValue(toLocalIsoDate);
}
