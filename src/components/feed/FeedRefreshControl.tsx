import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { useShowToast } from '@/context/ToastProvider';
import { useFeedRefresh } from '@/hooks/feed/useFeedRefresh';

/** Pull-to-refresh for the feed. On Android the scroll view passes its children through `props`. */
export function FeedRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const { refreshFeed } = useFeedRefresh();
  const [isPulled, setIsPulled] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    if (!(await refreshFeed())) {
      showToast({ text: 'Could not reach the monastery. Check your connection.' });
    }
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
