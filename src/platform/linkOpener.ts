import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinkOpener } from '@/lib/services/linkOpener';

export function createLinkOpener(): LinkOpener {
  const mapUrlPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

  return {
    async openExternally(url) {
      await openURL(url);
    },
    async openInApp(url) {
      await openBrowserAsync(url);
    },
    async openMap(address) {
      await openURL(mapUrlPrefix + encodeURIComponent(address));
    },
  };
}
