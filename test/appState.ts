import { act } from 'react';
import { AppState } from 'react-native';

const changeListeners = new Set();

export function addAppStateListener(type, listener) {
  if (type === 'change') {
    changeListeners.add(listener);
  }
  return { remove: () => changeListeners.delete(listener) };
}

/** Moves the app to 'active', 'inactive' or 'background', as the system would. */
export async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () => [...changeListeners].forEach((listener) => listener(state)));
}
