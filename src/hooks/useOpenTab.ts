import { type Href, useRouter } from 'expo-router';

/** The returned function selects a tab and closes every screen pushed above the tabs. */
export function useOpenTab(): (href: Href) => void {
  const router = useRouter();
  return (href) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));
}
