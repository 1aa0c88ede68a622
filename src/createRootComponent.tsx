import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';
import type { Services } from '@/lib/services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createRootComponent(services: Services): ComponentType {
  // AppShell hides the splash screen once it can draw in the stored theme.
  logRejection('Holding the splash screen', preventAutoHideAsync());

  return function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
