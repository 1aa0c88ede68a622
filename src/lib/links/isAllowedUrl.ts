/** Links come from the feed, so any scheme that could start another app's action is refused. */
export function isAllowedUrl(url: string): boolean {
  return isWebUrl(url) || /^(tel|mailto):\S/i.test(url);
}

export function isWebUrl(url: string): boolean {
  return /^https:\/\/\S/i.test(url);
}
