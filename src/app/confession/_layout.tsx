export { ConfessionLayout as default } from '@/components/confession/ConfessionLayout';

// A note opened by a link has the list behind it.
export const unstable_settings = { anchor: 'index' };
