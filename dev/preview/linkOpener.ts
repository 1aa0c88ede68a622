import type { LinkOpener } from '@/lib/services/linkOpener';

async function openBrowserTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export function createPreviewLinkOpener(): LinkOpener {
  return {
    openExternally: openBrowserTab,
    openInApp: openBrowserTab,
    openMap: (address) => openBrowserTab(`geo:0,0?q=${encodeURIComponent(address)}`),
  };
}
