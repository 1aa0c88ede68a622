import { createEmitter, type Unsubscribe } from '@/lib/createEmitter';

export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
}

/** State that lives outside React, in the form that `useSyncExternalStore` reads. */
export function createStore<State>(initialState: State): Store<State> {
  const changes = createEmitter();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
