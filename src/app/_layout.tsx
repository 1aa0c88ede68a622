export { AppShell as default } from '@/components/navigation/AppShell';
export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

// A screen opened by a link or a notification has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };
