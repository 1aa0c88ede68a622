import { useRouter } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
