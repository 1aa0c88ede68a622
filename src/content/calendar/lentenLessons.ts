import type { ReadingsByLabel } from './types';

/** The lessons of the weekdays without a full Liturgy, by offset from Pascha. */
export const LENTEN_LESSONS: Readonly<Record<number, ReadingsByLabel>> = {
  [-53]: { 'Sixth Hour': ['Joel 2:12-26'], Vespers: ['Joel 3:12-21'] },
  [-51]: { 'Sixth Hour': ['Zechariah 8:7-17'], Vespers: ['Zechariah 8:19-23'] },
  [-48]: { 'Sixth Hour': ['Isaiah 1:1-20'], Vespers: ['Genesis 1:1-13', 'Proverbs 1:1-20'] },
  [-47]: { 'Sixth Hour': ['Isaiah 1:19-2:3'], Vespers: ['Genesis 1:14-23', 'Proverbs 1:20-33'] },
  [-46]: { 'Sixth Hour': ['Isaiah 2:3-11'], Vespers: ['Genesis 1:24-2:3', 'Proverbs 2:1-22'] },
  [-45]: { 'Sixth Hour': ['Isaiah 2:11-21'], Vespers: ['Genesis 2:4-19', 'Proverbs 3:1-18'] },
  [-44]: { 'Sixth Hour': ['Isaiah 3:1-14'], Vespers: ['Genesis 2:20-3:20', 'Proverbs 3:19-34'] },
  [-41]: { 'Sixth Hour': ['Isaiah 4:2-5:7'], Vespers: ['Genesis 3:21-4:7', 'Proverbs 3:34-4:22'] },
  [-40]: { 'Sixth Hour': ['Isaiah 5:7-16'], Vespers: ['Genesis 4:8-15', 'Proverbs 5:1-15'] },
  [-39]: { 'Sixth Hour': ['Isaiah 5:16-25'], Vespers: ['Genesis 4:16-26', 'Proverbs 5:15-6:3'] },
  [-38]: { 'Sixth Hour': ['Isaiah 6:1-12'], Vespers: ['Genesis 5:1-24', 'Proverbs 6:3-20'] },
  [-37]: { 'Sixth Hour': ['Isaiah 7:1-14'], Vespers: ['Genesis 5:32-6:8', 'Proverbs 6:20-7:1'] },
  [-34]: { 'Sixth Hour': ['Isaiah 8:13-9:7'], Vespers: ['Genesis 6:9-22', 'Proverbs 8:1-21'] },
  [-33]: { 'Sixth Hour': ['Isaiah 9:9-10:4'], Vespers: ['Genesis 7:1-5', 'Proverbs 8:32-9:11'] },
  [-32]: { 'Sixth Hour': ['Isaiah 10:12-20'], Vespers: ['Genesis 7:6-9', 'Proverbs 9:12-18'] },
  [-31]: { 'Sixth Hour': ['Isaiah 11:10-12:2'], Vespers: ['Genesis 7:11-8:3', 'Proverbs 10:1-22'] },
  [-30]: { 'Sixth Hour': ['Isaiah 13:2-13'], Vespers: ['Genesis 8:4-21', 'Proverbs 10:31-11:12'] },
  [-27]: {
    'Sixth Hour': ['Isaiah 14:24-32'],
    Vespers: ['Genesis 8:21-9:7', 'Proverbs 11:19-12:6'],
  },
  [-26]: { 'Sixth Hour': ['Isaiah 25:1-9'], Vespers: ['Genesis 9:8-17', 'Proverbs 12:8-22'] },
  [-25]: {
    'Sixth Hour': ['Isaiah 26:21-27:9'],
    Vespers: ['Genesis 9:18-10:1', 'Proverbs 12:23-13:9'],
  },
  [-24]: {
    'Sixth Hour': ['Isaiah 28:14-22'],
    Vespers: ['Genesis 10:32-11:9', 'Proverbs 13:19-14:6'],
  },
  [-23]: { 'Sixth Hour': ['Isaiah 29:13-23'], Vespers: ['Genesis 12:1-7', 'Proverbs 14:15-26'] },
  [-20]: {
    'Sixth Hour': ['Isaiah 37:33-38:6'],
    Vespers: ['Genesis 13:12-18', 'Proverbs 14:27-15:4'],
  },
  [-19]: { 'Sixth Hour': ['Isaiah 40:18-31'], Vespers: ['Genesis 15:1-15', 'Proverbs 15:7-19'] },
  [-18]: { 'Sixth Hour': ['Isaiah 41:4-14'], Vespers: ['Genesis 17:1-9', 'Proverbs 15:20-16:9'] },
  [-17]: {
    'Sixth Hour': ['Isaiah 42:5-16'],
    Vespers: ['Genesis 18:20-33', 'Proverbs 16:17-17:17'],
  },
  [-16]: { 'Sixth Hour': ['Isaiah 45:11-17'], Vespers: ['Genesis 22:1-18', 'Proverbs 17:17-18:5'] },
  [-13]: { 'Sixth Hour': ['Isaiah 48:17-49:4'], Vespers: ['Genesis 27:1-41', 'Proverbs 19:16-25'] },
  [-12]: { 'Sixth Hour': ['Isaiah 49:6-10'], Vespers: ['Genesis 31:3-16', 'Proverbs 21:3-21'] },
  [-11]: {
    'Sixth Hour': ['Isaiah 58:1-11'],
    Vespers: ['Genesis 43:26-31, 45:1-16', 'Proverbs 21:23-22:4'],
  },
  [-10]: { 'Sixth Hour': ['Isaiah 65:8-16'], Vespers: ['Genesis 46:1-7', 'Proverbs 23:15-24:5'] },
  [-9]: { 'Sixth Hour': ['Isaiah 66:10-24'], Vespers: ['Genesis 49:33-50:26', 'Proverbs 31:8-31'] },
  [-6]: { 'Sixth Hour': ['Ezekiel 1:1-20'], Vespers: ['Exodus 1:1-20', 'Job 1:1-12'] },
  [-5]: { 'Sixth Hour': ['Ezekiel 1:21-28'], Vespers: ['Exodus 2:5-10', 'Job 1:13-22'] },
  [-4]: { 'Sixth Hour': ['Ezekiel 2:3-3:3'], Vespers: ['Exodus 2:11-22', 'Job 2:1-10'] },
  [-2]: {
    'Sixth Hour': ['Isaiah 52:13-54:1', 'Amos 8:9-12', 'Hebrews 2:11-18', 'Luke 23:32-49'],
    Vespers: [
      'Exodus 33:11-23',
      'Job 42:12-17',
      'Isaiah 52:13-54:1',
      '1 Corinthians 1:18-2:2',
      'Matthew 27:1-38; Luke 23:39-43; Matthew 27:39-54; John 19:31-37; Matthew 27:55-61',
    ],
  },
};
