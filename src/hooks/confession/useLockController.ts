import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ConfessionLock } from '@/context/ConfessionLockContext';
import { useServices } from '@/context/ServicesContext';
import { useOnBackground, useOnForeground } from '@/context/useOnAppState';
import { logError } from '@/lib/logError';

import { useConfessionSettings, useSaveLockEnabled } from './useConfessionSettings';

const UNLOCK_PROMPT = 'Unlock your notes';
const CHANGE_PROMPT = 'Change the lock on your notes';

/** Owns the lock's state. An authentication lasts until the caller unmounts or the app is left. */
export function useLockController(): ConfessionLock {
  const { deviceAuthenticator } = useServices();
  const settings = useConfessionSettings();
  const saveLockEnabled = useSaveLockEnabled();
  const availability = useQuery({
    queryKey: ['deviceAuthenticationAvailable'],
    queryFn: () => deviceAuthenticator.isAvailable(),
    gcTime: 0,
  });
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [hasPromptFailed, setHasPromptFailed] = useState(false);
  const isPromptOpen = useRef(false);

  // A value that cannot be read counts as true, so that a failure leaves the notes locked.
  const isEnabled = settings.isSuccess ? settings.data.isLockEnabled : true;
  const isAvailable = availability.isSuccess ? availability.data : true;
  const isChecked = settings.isFetched && availability.isFetched;
  const isLocked = isEnabled && isAvailable && !isAuthenticated;

  /** A failed prompt locks the notes: the app may have gone to the background behind it. */
  async function authenticate(promptMessage: string): Promise<boolean> {
    if (isPromptOpen.current) {
      return false;
    }
    isPromptOpen.current = true;
    const isOwner = await deviceAuthenticator
      .authenticate(promptMessage)
      .catch((error: unknown) => {
        logError('Device authentication', error);
        return false;
      });
    isPromptOpen.current = false;
    setIsAuthenticated(isOwner);
    setHasPromptFailed(!isOwner);
    return isOwner;
  }

  const promptIfLocked = useEffectEvent(() => isLocked && authenticate(UNLOCK_PROMPT));
  useEffect(() => {
    if (isChecked) {
      void promptIfLocked();
    }
  }, [isChecked]);

  useOnBackground(() => {
    // The prompt itself makes iOS 'inactive', and Android's passcode screen gives 'background'.
    if (!isPromptOpen.current) {
      setIsAuthenticated(false);
    }
  });

  // The user may have added or removed the phone's screen lock.
  useOnForeground(availability.refetch);

  const checkedStatus = isLocked ? 'locked' : 'unlocked';
  return {
    status: isChecked ? checkedStatus : 'checking',
    isEnabled,
    isAvailable,
    hasPromptFailed,
    lockNotes: () => setIsAuthenticated(false),
    unlockNotes: () => authenticate(UNLOCK_PROMPT),
    async changeEnabled(shouldEnable) {
      if (await authenticate(CHANGE_PROMPT)) {
        saveLockEnabled(shouldEnable);
      }
    },
  };
}
