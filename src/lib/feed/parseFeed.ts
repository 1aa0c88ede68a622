import type { Album, ContentFeed, Contacts, Photo, RequestTypeDetails } from './types';

// Plain predicates instead of a yup schema: a feed holds up to tens of thousands of photos and is
// checked on the JavaScript thread at every launch.
type Predicate = (value: unknown) => boolean;
type Shape<Item> = Record<keyof Item, Predicate>;

const isString: Predicate = (value) => typeof value === 'string';
const isNumber: Predicate = (value) => typeof value === 'number';
const isBoolean: Predicate = (value) => typeof value === 'boolean';
const isArray: Predicate = Array.isArray;
const isObject: Predicate = (value) => typeof value === 'object' && value !== null;
const isStringArray: Predicate = (value) => Array.isArray(value) && value.every(isString);

function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value);
}

function matchOneOf(...allowedValues: unknown[]): Predicate {
  return (value) => allowedValues.includes(value);
}

function matchShape<Item>(shape: Shape<Item>): (value: unknown) => value is Item {
  const fields = Object.entries<Predicate>(shape);
  return (value): value is Item =>
    isObject(value) &&
    fields.every(([name, isValid]) => isValid((value as Record<string, unknown>)[name]));
}

type ItemOf<Key extends keyof ContentFeed> = ContentFeed[Key] extends (infer Item)[] ? Item : never;

const isArticle = matchShape<ItemOf<'articles'>>({
  id: isString,
  section: matchOneOf('history', 'destroyed_church', 'miracles', 'holy_objects'),
  title: isString,
  body: isString,
  images: isStringArray,
  updatedAt: isString,
});

const isPhoto = matchShape<Photo>({
  id: isString,
  url: isString,
  thumbUrl: isString,
  width: isNumber,
  height: isNumber,
  caption: isString,
});

const isAlbum = matchShape<Album>({
  id: isString,
  year: isNumber,
  title: isString,
  coverUrl: isString,
  photos: isArray,
});

const isVideo = matchShape<ItemOf<'videos'>>({
  id: isString,
  title: isString,
  url: isString,
  thumbUrl: isString,
  durationSec: isNumber,
});

const isTrack = matchShape<ItemOf<'tracks'>>({
  id: isString,
  collection: matchOneOf('prayer', 'choir'),
  title: isString,
  url: isString,
  durationSec: isNumber,
  sizeBytes: isNumber,
  prayerSectionId: allowNull(isString),
});

const isFeast = matchShape<ItemOf<'feasts'>>({
  id: isString,
  title: isString,
  rule: matchOneOf('fixed', 'easter_offset'),
  month: allowNull(isNumber),
  day: allowNull(isNumber),
  offsetDays: allowNull(isNumber),
  remind: isBoolean,
});

const isPuzzlePhoto = matchShape<ItemOf<'puzzlePhotos'>>({
  id: isString,
  url: isString,
  title: isString,
  caption: isString,
});

const isLink = matchShape<Contacts['links'][number]>({ label: isString, url: isString });

const isRequestTypeDetails = matchShape<RequestTypeDetails>({
  kinds: isStringArray,
  description: isString,
});

const isFeed = matchShape<ContentFeed>({
  version: isNumber,
  calendarStyle: isString,
  monastery: matchShape<ContentFeed['monastery']>({
    name: isString,
    imageUrl: allowNull(isString),
  }),
  articles: isArray,
  albums: isArray,
  videos: isArray,
  tracks: isArray,
  feasts: isArray,
  puzzlePhotos: isArray,
  contacts: matchShape<Contacts>({
    addresses: isStringArray,
    phones: isStringArray,
    emails: isStringArray,
    links: isArray,
    schedule: isString,
  }),
  donate: matchShape<ContentFeed['donate']>({
    text: isString,
    iban: isString,
    payUrl: isString,
    recipient: isString,
    bankName: isString,
    bic: isString,
    reference: isString,
  }),
  requestTypes: isStringArray,
  requestTypeDetails: (value) =>
    isObject(value) && Object.values(value as object).every(isRequestTypeDetails),
});

/**
 * Throws unless `value` is a feed. A newer server may send values that this version does not
 * know, so such a list item is left out and the rest of the feed is used.
 */
export function parseFeed(value: unknown): ContentFeed {
  if (!isFeed(value)) {
    throw new TypeError('The value does not match the ContentFeed schema.');
  }
  return {
    ...value,
    calendarStyle: value.calendarStyle === 'revised_julian' ? 'revised_julian' : 'julian',
    articles: value.articles.filter(isArticle),
    albums: value.albums
      .filter(isAlbum)
      .map((album) => ({ ...album, photos: album.photos.filter(isPhoto) })),
    videos: value.videos.filter(isVideo),
    tracks: value.tracks.filter(isTrack),
    feasts: value.feasts.filter(isFeast),
    puzzlePhotos: value.puzzlePhotos.filter(isPuzzlePhoto),
    contacts: { ...value.contacts, links: value.contacts.links.filter(isLink) },
  };
}
