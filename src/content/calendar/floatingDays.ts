import type { FloatingCommemoration } from './types';

const SUNDAY = [0];
const MONDAY = [1];
const MONDAY_OR_TUESDAY = [1, 2];
const THURSDAY = [4];
const FRIDAY = [5];
const SATURDAY = [6];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];

const FATHERS = { Fathers: ['Hebrews 13:7-16', 'John 17:1-13'] };
const SATURDAY_BEFORE_ELEVATION = {
  'Saturday before the Elevation': ['1 Corinthians 2:6-9', 'Matthew 10:37-11:1'],
};
const SATURDAY_AFTER_NATIVITY = {
  'Saturday after the Nativity': ['1 Timothy 6:11-16', 'Matthew 12:15-21'],
};
const SUNDAY_AFTER_NATIVITY = {
  'Sunday after the Nativity': ['Galatians 1:11-19', 'Matthew 2:13-23'],
};
const SUNDAY_BEFORE_THEOPHANY = { 'Sunday before Theophany': ['2 Timothy 4:5-8', 'Mark 1:1-8'] };

/** Days defined by a weekday near a fixed date, in the order of the church year. */
export const FLOATING_COMMEMORATIONS: readonly FloatingCommemoration[] = [
  {
    weekdays: SATURDAY,
    range: ['09-07', '09-07'],
    feasts: ['Saturday before the Elevation'],
    readings: SATURDAY_BEFORE_ELEVATION,
  },
  {
    weekdays: SATURDAY,
    range: ['09-09', '09-13'],
    feasts: ['Saturday before the Elevation'],
    readings: SATURDAY_BEFORE_ELEVATION,
  },
  // Transferred from Saturday 8 September, the Nativity of the Theotokos.
  { weekdays: THURSDAY, range: ['09-13', '09-13'], readings: SATURDAY_BEFORE_ELEVATION },
  {
    weekdays: SUNDAY,
    range: ['09-07', '09-13'],
    feasts: ['Sunday before the Elevation'],
    readings: { 'Sunday before the Elevation': ['Galatians 6:11-18', 'John 3:13-17'] },
  },
  {
    weekdays: SATURDAY,
    range: ['09-15', '09-21'],
    feasts: ['Saturday after the Elevation'],
    readings: { 'Saturday after the Elevation': ['1 Corinthians 1:26-29', 'John 8:21-30'] },
  },
  {
    weekdays: SUNDAY,
    range: ['09-15', '09-21'],
    feasts: ['Sunday after the Elevation'],
    readings: { 'Sunday after the Elevation': ['Galatians 2:16-20', 'Mark 8:34-9:1'] },
  },
  {
    weekdays: SUNDAY,
    range: ['10-11', '10-17'],
    feasts: ['Sunday of the Fathers of the Seventh Ecumenical Council'],
    readings: FATHERS,
  },
  {
    weekdays: SATURDAY,
    range: ['10-19', '10-25'],
    isMemorial: true,
    feasts: ['Demetrius Memorial Saturday'],
    readings: { Departed: ['1 Thessalonians 4:13-17', 'John 5:24-30'] },
  },
  {
    weekdays: SUNDAY,
    range: ['11-02', '11-08'],
    feasts: ['Synaxis of the Unmercenaries'],
    readings: { Unmercenaries: ['1 Corinthians 12:27-13:8', 'Matthew 10:1, 5-8'] },
  },
  {
    weekdays: SUNDAY,
    range: ['12-11', '12-17'],
    feasts: ['Sunday of the Forefathers'],
    readings: { Forefathers: ['Colossians 3:4-11', 'Luke 14:16-24'] },
  },
  {
    weekdays: SATURDAY,
    range: ['12-18', '12-24'],
    feasts: ['Saturday before the Nativity'],
    readings: { 'Saturday before the Nativity': ['Galatians 3:8-12', 'Luke 13:18-29'] },
  },
  {
    weekdays: SUNDAY,
    range: ['12-18', '12-24'],
    feasts: ['Sunday before the Nativity'],
    readings: { 'Sunday before the Nativity': ['Hebrews 11:9-10, 17-23, 32-40', 'Matthew 1:1-25'] },
  },
  { weekdays: FRIDAY, range: ['12-22', '12-23'], feasts: ['Royal Hours of the Nativity'] },
  {
    weekdays: MONDAY_TO_FRIDAY,
    range: ['12-24', '12-24'],
    readings: { 'Eve of the Nativity': ['Hebrews 1:1-12', 'Luke 2:1-20'] },
  },
  {
    weekdays: WEEKEND,
    range: ['12-24', '12-24'],
    readings: { Vespers: ['Galatians 3:15-22', 'Luke 2:1-20'] },
  },
  {
    weekdays: SATURDAY,
    range: ['12-26', '12-31'],
    feasts: ['Saturday after the Nativity'],
    readings: SATURDAY_AFTER_NATIVITY,
  },
  // Transferred when the Nativity is a Saturday.
  { weekdays: FRIDAY, range: ['12-31', '12-31'], readings: SATURDAY_AFTER_NATIVITY },
  {
    weekdays: SUNDAY,
    range: ['12-26', '12-31'],
    feasts: ['Sunday after the Nativity'],
    readings: SUNDAY_AFTER_NATIVITY,
  },
  // Transferred when the Nativity is a Sunday.
  { weekdays: MONDAY, range: ['12-26', '12-26'], readings: SUNDAY_AFTER_NATIVITY },
  {
    weekdays: SATURDAY,
    range: ['12-30', '01-05'],
    feasts: ['Saturday before Theophany'],
    readings: { 'Saturday before Theophany': ['1 Timothy 3:14-4:5', 'Matthew 3:1-11'] },
  },
  {
    weekdays: SUNDAY,
    range: ['01-01', '01-05'],
    feasts: ['Sunday before Theophany'],
    readings: SUNDAY_BEFORE_THEOPHANY,
  },
  // Transferred when no Sunday falls on 1 to 5 January.
  { weekdays: MONDAY_OR_TUESDAY, range: ['01-01', '01-01'], readings: SUNDAY_BEFORE_THEOPHANY },
  { weekdays: FRIDAY, range: ['01-03', '01-04'], feasts: ['Royal Hours of Theophany'] },
  {
    weekdays: MONDAY_TO_FRIDAY,
    range: ['01-05', '01-05'],
    readings: { 'Eve of Theophany': ['1 Corinthians 9:19-27', 'Luke 3:1-18'] },
  },
  {
    weekdays: WEEKEND,
    range: ['01-05', '01-05'],
    readings: { Vespers: ['1 Corinthians 9:19-27', 'Luke 3:1-18'] },
  },
  {
    weekdays: SATURDAY,
    range: ['01-07', '01-13'],
    feasts: ['Saturday after Theophany'],
    readings: { 'Saturday after Theophany': ['Ephesians 6:10-17', 'Matthew 4:1-11'] },
  },
  {
    weekdays: SUNDAY,
    range: ['01-07', '01-13'],
    feasts: ['Sunday after Theophany'],
    readings: { 'Sunday after Theophany': ['Ephesians 4:7-13', 'Matthew 4:12-17'] },
  },
  {
    weekdays: SUNDAY,
    range: ['01-22', '01-28'],
    rank: 5,
    feasts: ['New Martyrs and Confessors of Russia'],
  },
  {
    weekdays: SUNDAY,
    range: ['07-13', '07-19'],
    feasts: ['Sunday of the Fathers of the First Six Ecumenical Councils'],
    readings: FATHERS,
  },
];
