import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfessionLock {
  status: 'checking' | 'locked' | 'unlocked';
  isEnabled: boolean;
  /** False on a phone with no screen lock, where the section opens without a prompt. */
  isAvailable: boolean;
  hasPromptFailed: boolean;
  lockNotes: () => void;
  unlockNotes: () => void;
  /** Changes the setting only after the user authenticates. */
  changeEnabled: (isEnabled: boolean) => void;
}

export const ConfessionLockContext = createContext<ConfessionLock | null>(null);

export function useConfessionLock(): ConfessionLock {
  return useRequiredContext(ConfessionLockContext, 'ConfessionLayout');
}
