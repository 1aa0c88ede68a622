import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function useOnAppState(targetState: AppStateStatus, listener: () => void): void {
  const onTargetState = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) {
        onTargetState();
      }
    });
    return () => subscription.remove();
  }, [targetState]);
}

/** Calls `listener` each time the app becomes active again. */
export function useOnForeground(listener: () => void): void {
  useOnAppState('active', listener);
}

/** Calls `listener` each time the app enters the background, which excludes iOS's 'inactive'. */
export function useOnBackground(listener: () => void): void {
  useOnAppState('background', listener);
}
