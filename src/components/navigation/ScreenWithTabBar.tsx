import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { TabBar } from './TabBar';

interface ScreenWithTabBarProps extends PropsWithChildren {
  activeTab: 'prayers' | 'calendar' | 'monastery';
}

/**
 * A pushed screen that keeps the tab bar. It is in the root stack rather than in a tab's own, so
 * that Back returns to whichever tab opened it.
 */
export function ScreenWithTabBar({ activeTab, children }: ScreenWithTabBarProps): ReactElement {
  return (
    <>
      <Screen isAboveTabBar>{children}</Screen>
      <TabBar activeTab={activeTab} />
    </>
  );
}
