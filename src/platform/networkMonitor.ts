import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '@/lib/createEmitter';
import type { NetworkMonitor } from '@/lib/services/networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default NetInfo polls a third party's URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
