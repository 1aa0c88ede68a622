import { ErrorScreen } from '@/components/navigation/ErrorScreen';

export { AppShell as default } from '@/components/navigation/AppShell';
export { RootErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export const unstable_settings = {
  // A screen opened by a link or a notification has Home behind it.
  anchor: '(tabs)',
  screenErrorBoundary: ErrorScreen,
};
