import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Calls `listener` each time the device goes from offline to online. */
export function useOnReconnect(listener: () => void): void {
  const { networkMonitor } = useServices();
  const onReconnect = useEffectEvent(listener);

  useEffect(
    () => networkMonitor.subscribe((isOnline) => isOnline && onReconnect()),
    [networkMonitor],
  );
}
