const HERMES_OFFSET_CACHE_SIZE = 32;
const MILLISECONDS_PER_YEAR = 365 * 86_400_000;

/**
 * Makes `Date` use the device's current time zone. Hermes caches UTC offsets and rereads the zone
 * only on a cache miss, and React Native does not reset that cache when the zone changes
 * (facebook/hermes#1751). Looking up more instants than the cache holds replaces every entry.
 */
export function refreshTimeZone(): void {
  for (let yearCount = 1; yearCount <= HERMES_OFFSET_CACHE_SIZE + 1; yearCount += 1) {
    new Date(Date.now() - yearCount * MILLISECONDS_PER_YEAR).getTimezoneOffset();
  }
}
