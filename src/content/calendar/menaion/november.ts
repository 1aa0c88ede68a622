import type { CommemorationsByDate } from '../types';

export const NOVEMBER: CommemorationsByDate = {
  '11-01': {
    rank: 2,
    saints: [
      'Unmercenaries Cosmas and Damian of Asia and their mother St Theodota',
      'New Martyr Helen of Sinope',
    ],
  },
  '11-02': { saints: ['Martyrs Acindynus, Pegasius, Aphthonius, Elpidephorus and Anempodistus'] },
  '11-03': { saints: ['Martyrs Acepsimas, Joseph and Aithalas', 'St Winifred of Holywell'] },
  '11-04': { saints: ['St Joannicius the Great', 'Hieromartyrs Nicander and Hermas of Myra'] },
  '11-05': {
    rank: 3,
    saints: [
      'Martyrs Galaction and Episteme',
      'St Jonah, Archbishop of Novgorod',
      'Apostles Patrobas, Hermas, Linus, Gaius and Philologus of the Seventy',
      'St Gregory the Confessor of Alexandria',
    ],
  },
  '11-06': {
    rank: 2,
    saints: [
      'St Paul the Confessor, Patriarch of Constantinople',
      'St Luke of Taormina',
      'St Herman, Archbishop of Kazan',
    ],
  },
  '11-07': {
    saints: [
      'Martyr Hieron and his companions of Melitene',
      'St Lazarus the Wonderworker',
      'St Willibrord, Bishop of Utrecht',
    ],
  },
  '11-08': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Synaxis of the Archangel Michael and the Bodiless Powers'],
    readings: { 'Bodiless Powers': ['Hebrews 2:2-10', 'Luke 10:16-21'] },
  },
  '11-09': {
    saints: [
      'Martyrs Onesiphorus and Porphyrius',
      'St Nectarius of Aegina',
      'St Matrona of Constantinople',
      'St John the Dwarf',
      'St Simeon Metaphrastes',
    ],
  },
  '11-10': {
    saints: [
      'Apostles Erastus, Olympas, Herodion, Sosipater, Quartus and Tertius of the Seventy',
      'St Arsenius of Cappadocia',
    ],
  },
  '11-11': { saints: ['Martyrs Menas, Victor and Vincent', 'St Theodore the Studite'] },
  '11-12': {
    rank: 2,
    saints: [
      'St John the Merciful, Patriarch of Alexandria',
      'St Nilus the Ascetic of Sinai',
      'St Martin, Bishop of Tours',
      'St Nilus the Myrrh-streamer',
    ],
  },
  '11-13': {
    rank: 5,
    fastException: 'fish',
    feasts: ['St John Chrysostom, Archbishop of Constantinople'],
    readings: { 'St John Chrysostom': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
  '11-14': {
    rank: 4,
    fastException: 'oil',
    feasts: ['Apostle Philip'],
    saints: [
      'St Gregory Palamas, Archbishop of Thessalonica',
      'Sts Justinian the Emperor and Theodora',
      'New Martyr Constantine of Hydra',
    ],
    readings: { 'St Philip': ['1 Corinthians 4:9-16', 'John 1:43-51'] },
  },
  '11-15': { saints: ['Martyrs Gurias, Samonas and Habib of Edessa', 'St Paisius Velichkovsky'] },
  '11-16': {
    rank: 4,
    fastException: 'fish',
    feasts: ['Apostle and Evangelist Matthew'],
    readings: { 'St Matthew': ['1 Corinthians 4:9-16', 'Matthew 9:9-13'] },
  },
  '11-17': {
    rank: 3,
    saints: [
      'St Gregory the Wonderworker, Bishop of Neocaesarea',
      'St Nikon of Radonezh',
      'St Longinus of Egypt',
      'St Hilda of Whitby',
    ],
  },
  '11-18': {
    saints: [
      'Martyr Plato of Ancyra',
      'Martyr Romanus of Antioch',
      'Martyr Zacchaeus the Deacon',
      'New Martyr Anastasius of Epirus',
    ],
  },
  '11-19': {
    rank: 3,
    saints: [
      'Prophet Obadiah',
      'St Philaret, Metropolitan of Moscow',
      'Martyr Barlaam of Antioch',
      'Sts Barlaam and Joasaph of India',
      'Martyr Heliodorus',
    ],
  },
  '11-20': {
    feasts: ['Forefeast of the Entry of the Theotokos'],
    saints: ['St Gregory of Decapolis', 'St Proclus, Archbishop of Constantinople'],
  },
  '11-21': {
    rank: 7,
    fastException: 'fish',
    feasts: ['Entry of the Most Holy Theotokos into the Temple'],
    readings: { Entrance: ['Hebrews 9:1-7', 'Luke 10:38-42, 11:27-28'] },
  },
  '11-22': {
    rank: 2,
    saints: [
      'Apostles Philemon, Archippus and Onesimus of the Seventy and Martyr Apphia',
      'St Michael, Prince of Tver',
      'Martyrs Cecilia, Valerian, Tiburtius and Maximus',
      'St Yaropolk, Prince of Volhynia',
    ],
  },
  '11-23': {
    rank: 3,
    feasts: ['St Alexander Nevsky'],
    saints: [
      'St Metrophanes, Bishop of Voronezh',
      'St Amphilochius, Bishop of Iconium',
      'St Gregory, Bishop of Agrigentum',
      'St Columban of Luxeuil',
    ],
    readings: { 'St Alexander': ['Galatians 5:22-6:2', 'Matthew 11:27-30'] },
  },
  '11-24': {
    rank: 2,
    saints: [
      'Great Martyr Catherine of Alexandria',
      'Great Martyr Mercurius of Caesarea',
      'Martyr Mercurius of Smolensk',
    ],
  },
  '11-25': {
    fastException: 'oil',
    feasts: ['Leavetaking of the Entry of the Theotokos'],
    saints: ['Hieromartyr Clement, Pope of Rome', 'Hieromartyr Peter, Archbishop of Alexandria'],
    readings: { Theotokos: ['Hebrews 9:1-7', 'Luke 10:38-42, 11:27-28'] },
  },
  '11-26': {
    saints: [
      'St Alypius the Stylite',
      'St Innocent, Bishop of Irkutsk',
      'St Stylianus of Paphlagonia',
      'St Nikon the Preacher of Repentance',
    ],
  },
  '11-27': {
    rank: 2,
    saints: [
      'Icon of the Theotokos "Of the Sign"',
      'Great Martyr James the Persian',
      'St James, Bishop of Rostov',
    ],
  },
  '11-28': {
    rank: 2,
    saints: [
      'Martyr Stephen the New',
      'Martyr Irenarchus and seven women of Sebaste',
      'Martyr Timothy and his companions of Tiberiopolis',
    ],
  },
  '11-29': {
    saints: ['Martyr Paramon and his companions', 'Martyr Phaedrus', 'St Pitirim of Egypt'],
  },
  '11-30': {
    rank: 4,
    fastException: 'fish',
    feasts: ['Apostle Andrew the First-called'],
    saints: ['St Frumentius, Enlightener of Ethiopia'],
    readings: { 'St Andrew': ['1 Corinthians 4:9-16', 'John 1:35-51'] },
  },
};
