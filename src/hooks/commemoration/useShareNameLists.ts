import { Share } from 'react-native';

import { useShowToast } from '@/context/ToastProvider';
import { useCopyText } from '@/hooks/useCopyText';
import { useToday } from '@/hooks/useToday';
import { formatListText } from '@/lib/commemoration/listText';
import type { NameLists } from '@/lib/commemoration/types';

/** The returned function opens the system's share sheet, and offers Copy when that fails. */
export function useShareNameLists(): (lists: NameLists) => void {
  const showToast = useShowToast();
  const copyText = useCopyText();
  const today = useToday();

  async function copyList(text: string): Promise<void> {
    if (await copyText(text)) {
      showToast({ text: 'Your list is copied.' });
    }
  }

  return (lists) => {
    const message = formatListText(lists, today);
    Share.share({ message }).catch(() =>
      showToast({
        text: 'Sharing did not open. You can copy the list instead.',
        action: { label: 'Copy', onPress: () => copyList(message) },
      }),
    );
  };
}
