import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

// A screen with unsaved progress asks before it closes. If the user stays, the request expires.
const REQUEST_TIMEOUT_MS = 30_000;

/** Returns a function that goes to Home and then opens `route`, so that Back leads Home. */
export function useOpenFromHome(): (route: string) => void {
  const isAtHome = usePathname() === '/';
  const pendingRequest = useRef<{ route: string; expiresAt: number } | null>(null);

  useEffect(() => {
    const request = pendingRequest.current;
    if (isAtHome && request) {
      pendingRequest.current = null;
      if (Date.now() < request.expiresAt) {
        router.push(request.route);
      }
    }
  }, [isAtHome]);

  return (route) => {
    if (isAtHome) {
      router.push(route);
      return;
    }
    pendingRequest.current = { route, expiresAt: Date.now() + REQUEST_TIMEOUT_MS };
    if (router.canDismiss()) {
      router.dismissTo('/');
    } else {
      router.navigate('/');
    }
  };
}
