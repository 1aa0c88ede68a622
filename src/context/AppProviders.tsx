import type { PropsWithChildren, ReactElement } from 'react';

import { ListenProvider } from './ListenProvider';
import { QueryProvider } from './QueryProvider';
import { RequestQueueProvider } from './RequestQueueProvider';
import { SettingsProvider } from './SettingsProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ToastProvider>
      <QueryProvider>
        <SettingsProvider>
          <ThemeProvider>
            <RequestQueueProvider>
              <ListenProvider>{children}</ListenProvider>
            </RequestQueueProvider>
          </ThemeProvider>
        </SettingsProvider>
      </QueryProvider>
    </ToastProvider>
  );
}
