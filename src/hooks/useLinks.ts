import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastProvider';
import { isAllowedUrl, isWebUrl } from '@/lib/links/isAllowedUrl';

import { useCopyText } from './useCopyText';

/** Each function tells the user, and offers Copy, when the link is refused or cannot be opened. */
interface Links {
  /** Opens a web page inside the app, and a tel: or mailto: link in its own app. */
  openLink: (url: string) => void;
  /** Opens a web page in the phone's browser. */
  openInBrowser: (url: string) => void;
  openMap: (address: string) => void;
}

export function useLinks(): Links {
  const { linkOpener } = useServices();
  const showToast = useShowToast();
  const copyText = useCopyText();

  function offerCopy(link: string): void {
    const text = link.replace(/^(tel|mailto):/i, '');
    showToast({
      text: `This phone could not open ${text}`,
      action: { label: 'Copy', onPress: () => copyText(text) },
    });
  }

  return {
    openLink(url) {
      if (!isAllowedUrl(url)) {
        return offerCopy(url);
      }
      const opening = isWebUrl(url) ? linkOpener.openInApp(url) : linkOpener.openExternally(url);
      opening.catch(() => offerCopy(url));
    },
    openInBrowser(url) {
      if (!isWebUrl(url)) {
        return offerCopy(url);
      }
      linkOpener.openExternally(url).catch(() => offerCopy(url));
    },
    openMap(address) {
      linkOpener.openMap(address).catch(() => offerCopy(address));
    },
  };
}
