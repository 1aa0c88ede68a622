// Home imports this module at startup, so it must not import any prayer text.

export interface SectionSummary {
  title: string;
  subtitle: string;
  /** Must equal the number of prayers in the section's text; a test checks it. */
  prayerCount: number;
  /** Approximate reading time. */
  minutes: number;
}

export const SECTION_SUMMARIES = {
  morning: { title: 'Morning prayers', subtitle: 'On rising', prayerCount: 26, minutes: 25 },
  evening: { title: 'Evening prayers', subtitle: 'Before sleep', prayerCount: 24, minutes: 25 },
  'before-communion': {
    title: 'Before communion',
    subtitle: 'Psalms, canon and prayers',
    prayerCount: 29,
    minutes: 50,
  },
  'after-communion': {
    title: 'After communion',
    subtitle: 'Prayers of thanksgiving',
    prayerCount: 10,
    minutes: 10,
  },
  'canon-repentance': {
    title: 'Canon of Repentance',
    subtitle: 'To our Lord Jesus Christ',
    prayerCount: 9,
    minutes: 15,
  },
  'canon-theotokos': {
    title: 'Canon to the Theotokos',
    subtitle: 'Supplication in any sorrow',
    prayerCount: 13,
    minutes: 20,
  },
  'canon-guardian-angel': {
    title: 'Canon to the Guardian Angel',
    subtitle: 'For protection and guidance',
    prayerCount: 10,
    minutes: 15,
  },
  'akathist-theotokos': {
    title: 'Akathist to the Theotokos',
    subtitle: 'Rejoice, O Bride unwedded',
    prayerCount: 29,
    minutes: 20,
  },
  'paschal-hours': {
    title: 'Paschal Hours',
    subtitle: 'The daily rule of Bright Week',
    prayerCount: 6,
    minutes: 5,
  },
  'paschal-canon': {
    title: 'Paschal Canon',
    subtitle: 'The day of Resurrection',
    prayerCount: 10,
    minutes: 15,
  },
  departed: {
    title: 'For the departed',
    subtitle: 'At home or at the grave',
    prayerCount: 6,
    minutes: 10,
  },
  occasions: {
    title: 'For every occasion',
    subtitle: 'Meals, work, travel, confession',
    prayerCount: 9,
    minutes: 5,
  },
} satisfies Record<string, SectionSummary>;

/** Links, bookmarks and the feed's audio tracks store these ids, so they must not change. */
export type SectionId = keyof typeof SECTION_SUMMARIES;

export const SECTION_IDS = Object.keys(SECTION_SUMMARIES) as SectionId[];

export function isSectionId(value: string): value is SectionId {
  return SECTION_IDS.some((sectionId) => sectionId === value);
}
