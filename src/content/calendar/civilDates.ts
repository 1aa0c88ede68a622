import type { CommemorationsByDate } from './types';

/** Recent saints who are kept on the same civil date in both calendar styles. */
export const CIVIL_DATE_COMMEMORATIONS: CommemorationsByDate = {
  '02-27': {
    feasts: ['St Raphael, Bishop of Brooklyn'],
    readings: { 'St Raphael': ['Hebrews 13:17-21', 'John 10:9-16'] },
  },
  '03-18': { saints: ['St Nicholas Velimirovich, Bishop of Zhicha'] },
  '04-03': { saints: ['St Seraphim of Vyritsa'] },
  '04-07': {
    feasts: ['Repose of St Tikhon, Patriarch of Moscow'],
    saints: ['St Justin Popovich of Chelije', 'St Sabbas the New of Kalymnos'],
    readings: { 'St Tikhon': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
  '05-02': { saints: ['Blessed Matrona of Moscow'] },
  '05-07': {
    feasts: ['St Alexis Toth of Wilkes-Barre'],
    readings: { 'St Alexis': ['Galatians 1:11-19', 'John 10:1-9'] },
  },
  '06-11': { saints: ['St Luke, Archbishop of Simferopol'] },
  '07-02': { saints: ['St John of Shanghai and San Francisco'] },
  '07-11': { saints: ['St Sophrony of Essex'] },
  '07-12': { saints: ['St Paisius of the Holy Mountain'] },
  '07-17': { saints: ['Royal Passion-bearers: Tsar Nicholas II and his family'] },
  '07-18': { saints: ['New Martyrs Grand Duchess Elizabeth and Nun Barbara'] },
  '07-20': { saints: ['New Martyrs Maria Skobtsova, Dimitri Klepinin and their companions'] },
  '08-09': {
    feasts: ['Glorification of St Herman of Alaska'],
    readings: { 'St Herman': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '08-28': { saints: ['St Joseph the Hesychast'] },
  '09-04': { saints: ['Hieromartyr Gorazd, Bishop of Prague'] },
  '09-06': { saints: ['Hieromartyr Maximus Sandovich'] },
  '09-24': { saints: ['St Silouan of Mount Athos'] },
  '10-06': {
    feasts: ['Glorification of St Innocent, Apostle to America'],
    readings: { 'St Innocent': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
  '10-09': {
    feasts: ['Glorification of St Tikhon, Patriarch of Moscow'],
    readings: { 'St Tikhon': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
  '10-20': { saints: ['St Jonah, Bishop of Manchuria'] },
  '12-02': { saints: ['St Porphyrius of Kavsokalyvia'] },
  '12-04': {
    saints: ['Hieromartyr Alexander Hotovitzky'],
    readings: { 'St Alexander': ['Hebrews 13:7-16', 'Luke 12:32-40'] },
  },
};
