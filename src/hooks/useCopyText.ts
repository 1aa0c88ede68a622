import { setStringAsync } from 'expo-clipboard';

import { useShowToast } from '@/context/ToastProvider';
import { logError } from '@/lib/logError';

/** The returned function resolves to false, after telling the user, when copying fails. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const showToast = useShowToast();

  return async (text) => {
    const isCopied = await setStringAsync(text).catch((error: unknown) => {
      logError('Copying to the clipboard', error);
      return false;
    });
    if (!isCopied) {
      showToast({ text: 'That could not be copied.' });
    }
    return isCopied;
  };
}
