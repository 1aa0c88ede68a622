import type { components } from '@/lib/api/generated';

type Schemas = components['schemas'];

export type ContentFeed = Schemas['ContentFeed'];
export type Article = Schemas['Article'];
export type Album = Schemas['Album'];
export type Photo = Schemas['Photo'];
export type Video = Schemas['Video'];
export type AudioTrack = Schemas['AudioTrack'];
export type MonasteryFeast = Schemas['MonasteryFeast'];
export type PuzzlePhoto = Schemas['PuzzlePhoto'];
export type Contacts = Schemas['Contacts'];
export type Donate = Schemas['Donate'];
export type RequestTypeDetails = Schemas['RequestTypeDetails'];
export type PrayerRequestCreate = Schemas['PrayerRequestCreate'];

export type ArticleSection = Article['section'];
export type CalendarStyle = ContentFeed['calendarStyle'];
export type RequestKind = PrayerRequestCreate['kind'];
