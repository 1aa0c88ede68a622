import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { logRejection } from '@/lib/logError';

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      const isActivated = activateKeepAwakeAsync(tag).then(
        () => true,
        (error: unknown) => {
          console.warn('The system refused the wake lock:', error);
          return false;
        },
      );
      async function releaseWakeLock(): Promise<void> {
        if (await isActivated) {
          await deactivateKeepAwake(tag);
        }
      }
      return () => logRejection('Releasing the wake lock', releaseWakeLock());
    }, [tag]),
  );
}
