/** A three-minute choir track of 2 MB, titled "Track <number>". */
export function buildTrack(number, overrides = {}) {
  return {
    id: `track-${number}`,
    collection: 'choir',
    title: `Track ${number}`,
    url: `/media/track-${number}.mp3`,
    durationSec: 180,
    sizeBytes: 2_000_000,
    prayerSectionId: null,
    ...overrides,
  };
}

export function buildTracks(count) {
  return Array.from({ length: count }, (_, index) => buildTrack(index + 1));
}
