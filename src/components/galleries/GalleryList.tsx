import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { OfflineBanner } from '@/components/ui/NoticeBanner';
import { spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

interface GalleryListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Scrolls with the list, below the offline notice. */
  header?: ReactNode;
}

/** A virtualized list with the screen's gutters, pull-to-refresh and the offline notice. */
export function GalleryList<Item>({ header, ...listProps }: GalleryListProps<Item>): ReactElement {
  const isOnline = useIsOnline();

  return (
    <FlashList
      refreshControl={<FeedRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <OfflineBanner />}
          {header}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
