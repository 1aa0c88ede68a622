import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';

/** Blocks screenshots and the app switcher's snapshot while the caller is mounted. */
export function useScreenCaptureBlock(): void {
  const { screenCaptureBlocker } = useServices();

  useEffect(() => {
    logRejection('Blocking screen capture', screenCaptureBlocker.blockCapture());
    return () => logRejection('Allowing screen capture', screenCaptureBlocker.allowCapture());
  }, [screenCaptureBlocker]);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True in the app switcher, behind a system prompt and in the background. */
export function useIsAppInactive(): boolean {
  const state = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return state === 'inactive' || state === 'background';
}
