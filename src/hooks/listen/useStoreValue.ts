import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '@/lib/listen/createStore';

/** Re-renders only when the result of `select` changes, so `select` must not build an object. */
export function useStoreValue<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
