import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/requests/useIsCompactLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { IsoDate } from '@/lib/calendar/dates';
import { formatNames, formatRequestDate } from '@/lib/requests/formatRequest';
import type { PrayerRequest } from '@/lib/requests/types';

import { KIND_COLORS } from './kinds';
import { RequestActionButton } from './RequestActionButton';
import { describeStatus, STATUS_BADGES } from './requestStatus';

interface RequestCardProps {
  request: PrayerRequest;
  today: IsoDate;
  onDelete: (request: PrayerRequest) => void;
}

export function RequestCard({ request, today, onDelete }: RequestCardProps): ReactElement {
  // A queued request has no button beside its status.
  const isStacked = useIsCompactLayout() && request.status !== 'queued';
  const statusText = describeStatus(request, useIsOnline());
  const color = KIND_COLORS[request.kind];
  const names = formatNames(request.names) || request.pendingText.trim() || 'No names yet';
  const details = [request.serviceType, formatRequestDate(request.createdAt, today)];
  const statusLine = statusText && (
    <AppText variant="caption" color="onSurfaceVariant" style={!isStacked && styles.statusText}>
      {statusText}
    </AppText>
  );

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.kind}>
          <Icon name="orthodox-cross" size={22} color={color} />
          <AppText variant="eyebrow" color={color}>
            For {request.kind}
          </AppText>
        </View>
        <View aria-live="polite">
          <Badge {...STATUS_BADGES[request.status]} />
        </View>
      </View>
      <AppText variant="name">{names}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {request.note ? <AppText variant="caption">{request.note}</AppText> : null}
      <View style={styles.divider}>
        <Divider />
      </View>
      {isStacked && statusLine}
      <View style={styles.actions}>
        {!isStacked && statusLine}
        <View style={styles.mainAction}>
          <RequestActionButton request={request} />
        </View>
        <IconButton
          icon="trash-can-outline"
          label={`Delete the request for ${names}`}
          color="onSurfaceVariant"
          size={22}
          onPress={() => onDelete(request)}
          style={styles.deleteButton}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.card,
    paddingBottom: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  statusText: { flex: 1 },
  mainAction: { flexShrink: 1 },
  deleteButton: { marginRight: -spacing.sm },
});
