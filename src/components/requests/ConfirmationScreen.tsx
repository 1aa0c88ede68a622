import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TopBar } from '@/components/ui/TopBar';
import { TONES } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useSubmittedRequests } from '@/hooks/requests/useRequests';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatNames } from '@/lib/requests/formatRequest';
import type { PrayerRequest } from '@/lib/requests/types';

import { KIND_COLORS } from './kinds';
import { PendingQuery } from './PendingQuery';
import { RequestActionButton } from './RequestActionButton';
import { describeStatus, STATUS_BADGES } from './requestStatus';

/** The slip that represents a submission: a failed one, else a queued one, else the first. */
function findLeastAdvancedSlip(slips: PrayerRequest[]): PrayerRequest | undefined {
  return (
    slips.find(({ status }) => status === 'failed') ??
    slips.find(({ status }) => status === 'queued') ??
    slips[0]
  );
}

function getTitle({ status, attemptCount }: PrayerRequest, isOnline: boolean): string {
  if (status === 'queued') {
    return isOnline && attemptCount === 0 ? 'Sending your request' : 'Your request is queued';
  }
  return status === 'sent' ? 'Your request is sent' : 'Your request was not sent';
}

interface ConfirmationProps {
  request: PrayerRequest;
  slips: PrayerRequest[];
}

function Confirmation({ request, slips }: ConfirmationProps): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_BADGES[request.status];
  const sentCount = slips.filter(({ status }) => status === 'sent').length;
  const isSent = request.status === 'sent';
  const isFailed = request.status === 'failed';

  useEffect(() => {
    if (isSent) {
      playSuccessHaptic();
    }
  }, [isSent]);

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <View aria-live="polite" style={styles.summary}>
        <View style={[styles.statusCircle, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={40} color={TONES[tone].foreground} />
        </View>
        <AppText role="heading" variant="display" align="center">
          {getTitle(request, isOnline)}
        </AppText>
        <OrnamentDivider />
        <AppText color="onSurfaceVariant" align="center">
          {describeStatus(request, isOnline) ?? 'The monastery has received the names.'}
        </AppText>
        {slips.length > 1 && (
          <AppText variant="label" align="center">
            {sentCount} of {slips.length} slips sent
          </AppText>
        )}
        <SurfaceCard isPadded style={styles.slip}>
          <AppText variant="itemTitle" color={KIND_COLORS[request.kind]} align="center">
            For the {request.kind} of
          </AppText>
          <AppText variant="name" align="center">
            {formatNames(slips.flatMap(({ names }) => names))}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {request.serviceType}
          </AppText>
        </SurfaceCard>
      </View>
      {isFailed && <RequestActionButton request={request} />}
      <PillButton variant={isFailed ? 'outline' : 'primary'} label="Done" onPress={goBack} />
      <PillButton variant="text" label="My requests" onPress={() => router.replace('/requests')} />
    </ScreenScroll>
  );
}

export function ConfirmationScreen({ submissionId }: { submissionId: string }): ReactElement {
  const slipsQuery = useSubmittedRequests(submissionId);
  const slips = slipsQuery.data;
  const request = slips && findLeastAdvancedSlip(slips);

  if (slips?.length === 0) {
    return <NotFoundScreen title="This request is not here" message="It may have been deleted." />;
  }
  return (
    <Screen>
      <TopBar title="Prayer request" />
      {request ? (
        <Confirmation request={request} slips={slips} />
      ) : (
        <PendingQuery query={slipsQuery} failureTitle="Your request did not open" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.md },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  statusCircle: { padding: spacing.lg, borderRadius: radii.pill },
  slip: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md, padding: spacing.xl },
});
