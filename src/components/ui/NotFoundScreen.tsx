import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

import { PillButton } from './PillButton';
import { PlaceholderCard } from './PlaceholderCard';
import { Screen, ScreenScroll } from './Screen';
import { TopBar } from './TopBar';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'This page is not here',
  message = 'The link may be old or mistyped.',
}: NotFoundScreenProps): ReactElement {
  const goBack = useGoBack();

  return (
    <Screen>
      <TopBar title="Not found" />
      <ScreenScroll>
        <PlaceholderCard icon="compass-outline" title={title} message={message}>
          <PillButton label="Go back" onPress={goBack} />
        </PlaceholderCard>
      </ScreenScroll>
    </Screen>
  );
}
