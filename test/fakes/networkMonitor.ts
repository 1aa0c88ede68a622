import { createEmitter } from '@/lib/createEmitter';

export function createFakeNetworkMonitor() {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
