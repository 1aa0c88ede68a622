import { createEmitter } from '@/lib/createEmitter';
import type { NetworkMonitor } from '@/lib/services/networkMonitor';

export function createPreviewNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<boolean>();
  window.addEventListener('online', () => changes.emit(true));
  window.addEventListener('offline', () => changes.emit(false));

  return { isOnline: () => navigator.onLine, subscribe: changes.subscribe };
}
