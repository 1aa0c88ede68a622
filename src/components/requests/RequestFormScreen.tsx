import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useInitialDraft } from '@/hooks/requests/useInitialDraft';
import type { DraftSource } from '@/lib/requests/openDraft';

import { PendingQuery } from './PendingQuery';
import { RequestForm } from './RequestForm';

export function RequestFormScreen(source: DraftSource): ReactElement {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const draftQuery = useInitialDraft(source);

  return (
    <Screen>
      <TopBar title={isLargeText ? 'Request' : 'Prayer request'}>
        <PillButton
          variant="text"
          icon="history"
          label="History"
          maxScale={maxTextScales.tab}
          onPress={() => router.push('/requests')}
        />
      </TopBar>
      {draftQuery.data ? (
        <RequestForm key={draftQuery.dataUpdatedAt} initialDraft={draftQuery.data} />
      ) : (
        <PendingQuery query={draftQuery} failureTitle="The form did not open" />
      )}
    </Screen>
  );
}
