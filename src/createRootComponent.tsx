import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { fontFiles } from '@/constants/fonts';
import { ServicesContext } from '@/context/ServicesContext';
import { logRejection } from '@/lib/logError';
import type { Services } from '@/lib/services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createRootComponent(services: Services): ComponentType {
  // AppShell hides the splash screen once it can draw in the stored theme.
  logRejection('Holding the splash screen', preventAutoHideAsync());
  // The first frame waits for both, so they start on other threads before the router is evaluated.
  logRejection('Opening the database', services.database.getFirstAsync('SELECT 1', []));
  logRejection('Preloading the fonts', loadFonts(fontFiles));

  return function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
