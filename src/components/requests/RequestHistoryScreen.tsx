import { FlashList } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useDeleteRequest, useReturnToForm } from '@/hooks/requests/useRequestMutations';
import { useRequests } from '@/hooks/requests/useRequests';
import { useToday } from '@/hooks/useToday';
import type { PrayerRequest, RequestStatus } from '@/lib/requests/types';

import { PendingQuery } from './PendingQuery';
import { RequestCard } from './RequestCard';

const DELETE_MESSAGES: Record<RequestStatus, string> = {
  draft: 'The draft and its names will be erased from this phone.',
  queued: 'It is still waiting to be sent. If you delete it, the app stops trying.',
  failed: 'It has not been sent. Its names will be erased from this phone.',
  sent: 'It will be erased from this phone only. The monastery still has the names.',
};

function NewRequestButton(): ReactElement {
  const returnToForm = useReturnToForm();
  return <PillButton icon="plus" label="New request" onPress={() => returnToForm(randomUUID())} />;
}

function RequestList({ requests }: { requests: PrayerRequest[] }): ReactElement {
  const today = useToday();
  const { mutate: deleteRequest } = useDeleteRequest();
  const [requestToDelete, setRequestToDelete] = useState<PrayerRequest>();

  if (requests.length === 0) {
    return (
      <ScreenScroll>
        <PlaceholderCard
          icon="candle"
          title="No requests yet"
          message="Names you send to the monastery will be listed here."
        >
          <NewRequestButton />
        </PlaceholderCard>
      </ScreenScroll>
    );
  }
  return (
    <>
      <FlashList
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RequestCard request={item} today={today} onDelete={setRequestToDelete} />
        )}
        // By default a request added at the top would be inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        <NewRequestButton />
      </ScreenFooter>
      {requestToDelete && (
        <ConfirmDialog
          isVisible
          title="Delete this request?"
          message={DELETE_MESSAGES[requestToDelete.status]}
          confirmLabel="Delete"
          onCancel={() => setRequestToDelete(undefined)}
          onConfirm={() => {
            deleteRequest(requestToDelete.id);
            setRequestToDelete(undefined);
          }}
        />
      )}
    </>
  );
}

export function RequestHistoryScreen(): ReactElement {
  const requestsQuery = useRequests();

  return (
    <Screen>
      <TopBar title="My requests" />
      {requestsQuery.data ? (
        <RequestList requests={requestsQuery.data} />
      ) : (
        <PendingQuery query={requestsQuery} failureTitle="Your requests did not open" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
