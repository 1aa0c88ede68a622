import sampleFeed from '../../dev/sample/feed.json';

/** The sample monastery's feed, with top-level fields replaced by `overrides`. */
export function buildFeed(overrides = {}) {
  return { ...sampleFeed, ...overrides };
}

/** The feed of an installation that the editor has not filled in. */
export function buildEmptyFeed() {
  return buildFeed({
    monastery: { name: '', imageUrl: null },
    articles: [],
    albums: [],
    videos: [],
    tracks: [],
    feasts: [],
    puzzlePhotos: [],
    contacts: { addresses: [], phones: [], emails: [], links: [], schedule: '' },
    donate: { text: '', iban: '', payUrl: '', recipient: '', bankName: '', bic: '', reference: '' },
    requestTypes: [],
    requestTypeDetails: {},
  });
}
