import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { artwork } from '@/constants/artwork';
import { spacing } from '@/constants/layout';
import { useFeedRefresh } from '@/hooks/feed/useFeedRefresh';

interface MissingFeedProps {
  /** What the screen would show, such as "The articles". */
  subject: string;
}

/** Shown while there is no feed: a skeleton during the first download, and Retry if it fails. */
export function MissingFeed({ subject }: MissingFeedProps): ReactElement {
  const router = useRouter();
  const { hasFailed, isRefreshing, refreshFeed } = useFeedRefresh();

  if (!hasFailed) {
    return <SkeletonRows />;
  }
  return (
    <SurfaceCard>
      <Picture source={artwork.winter} contentPosition={{ top: '15%' }} style={styles.picture} />
      <View style={styles.content}>
        <View style={styles.status}>
          <Icon name="cloud-alert-outline" size={18} color="rubric" />
          <AppText variant="eyebrow" color="rubric" style={styles.statusText}>
            Could not connect
          </AppText>
        </View>
        <AppText role="heading" variant="barTitle" align="center">
          {subject} did not load
        </AppText>
        <AppText color="onSurfaceVariant" align="center" style={styles.message}>
          Check your connection and try again. The prayer book and calendar still work.
        </AppText>
        <PillButton icon="refresh" label="Retry" isLoading={isRefreshing} onPress={refreshFeed} />
        <PillButton
          variant="text"
          label="Open the prayer book"
          onPress={() => router.navigate('/prayers')}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2 },
  content: { gap: spacing.sm, padding: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
  message: { marginBottom: spacing.sm },
});
