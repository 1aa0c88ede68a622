import type { Unsubscribe } from '@/lib/createEmitter';

export interface NetworkMonitor {
  /** True unless the system reports that there is no connection. */
  isOnline(): boolean;
  /** Calls `listener` whenever the value of `isOnline()` changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
