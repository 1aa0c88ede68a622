import type { PropsWithChildren, ReactElement } from 'react';

import { ListenProvider } from './ListenProvider';
import { QueryProvider } from './QueryProvider';
import { RequestQueueProvider } from './RequestQueueProvider';
import { SettingsProvider, useSettings } from './SettingsProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

function StoredThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeProvider settings={useSettings().settings}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ToastProvider>
      <QueryProvider>
        <SettingsProvider>
          <StoredThemeProvider>
            <RequestQueueProvider>
              <ListenProvider>{children}</ListenProvider>
            </RequestQueueProvider>
          </StoredThemeProvider>
        </SettingsProvider>
      </QueryProvider>
    </ToastProvider>
  );
}
