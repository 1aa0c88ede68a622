import type { CommemorationsByDate } from '../types';

export const MAY: CommemorationsByDate = {
  '05-01': {
    rank: 3,
    saints: [
      'Prophet Jeremiah',
      'St Paphnutius of Borovsk',
      'St Tamara, Queen of Georgia',
      'New Martyrs Euthymius, Ignatius and Acacius of Mount Athos',
    ],
  },
  '05-02': {
    rank: 4,
    feasts: ['Translation of the relics of the Passion-bearers Boris and Gleb'],
    saints: [
      'St Athanasius the Great, Archbishop of Alexandria',
      'Martyrs Hesperus and Zoe and their sons',
      'St Boris-Michael, Enlightener of Bulgaria',
    ],
  },
  '05-03': {
    rank: 4,
    feasts: ['St Theodosius, Abbot of the Kiev Caves'],
    saints: [
      'Martyrs Timothy and Maura',
      'St Peter the Wonderworker of Argos',
      'Great Martyr Xenia of Kalamata',
    ],
    readings: { 'St Theodosius': ['Hebrews 13:7-16', 'Matthew 11:27-30'] },
  },
  '05-04': {
    saints: [
      'Martyr Pelagia of Tarsus',
      'St Monica, mother of Blessed Augustine',
      'St Nicephorus the Hesychast',
    ],
  },
  '05-05': { saints: ['Great Martyr Irene', 'New Martyr Ephraim of Nea Makri'] },
  '05-06': {
    saints: [
      'Righteous Job the Long-suffering',
      'Martyr Barbarus the Soldier and his companions',
      'St Sophia of Kleisoura',
    ],
  },
  '05-07': {
    rank: 5,
    fastException: 'fish',
    saints: [
      'Appearance of the Cross over Jerusalem',
      'St Nilus of Sora',
      'Martyr Acacius the Centurion',
      'St John of Zedazeni and the Syrian Fathers of Georgia',
    ],
  },
  '05-08': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Apostle and Evangelist John the Theologian'],
    saints: ['St Arsenius the Great', 'St Emilia, mother of St Basil the Great'],
    readings: { 'St John': ['1 John 1:1-7', 'John 19:25-27, 21:24-25'] },
  },
  '05-09': {
    rank: 4,
    saints: [
      'Translation of the relics of St Nicholas the Wonderworker',
      'Prophet Isaiah',
      'Martyr Christopher',
    ],
  },
  '05-10': {
    rank: 4,
    feasts: ['Apostle Simon the Zealot'],
    saints: [
      'Martyrs Alphius, Philadelphus and Cyprian',
      'Blessed Isidora of Tabenna',
      'Blessed Thais of Egypt',
    ],
    readings: { 'St Simon': ['1 Corinthians 4:9-16', 'Matthew 13:54-58'] },
  },
  '05-11': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Sts Cyril and Methodius, Teachers of the Slavs'],
    saints: ['Hieromartyr Mocius', 'New Martyr Argyrius of Epanomi'],
    readings: { 'Sts Cyril and Methodius': ['Hebrews 7:26-8:2', 'Matthew 5:14-19'] },
  },
  '05-12': { saints: ['St Epiphanius, Bishop of Cyprus'] },
  '05-13': {
    saints: ['Martyr Glyceria', 'Martyr Alexander of Rome', 'St Pausicacus, Bishop of Synnada'],
  },
  '05-14': {
    rank: 2,
    saints: [
      'Martyr Isidore of Chios',
      'Blessed Isidore of Rostov, Fool for Christ',
      'St Serapion the Sindonite',
      'St Leontius, Patriarch of Jerusalem',
    ],
  },
  '05-15': {
    rank: 3,
    saints: [
      'St Pachomius the Great',
      'St Demetrius, Tsarevich of Uglich and Moscow',
      'St Achillius, Bishop of Larissa',
    ],
  },
  '05-16': {
    rank: 3,
    saints: [
      'St Theodore the Sanctified',
      'Translation of the relics of St Ephraim of Perekop',
      'Blessed Musa of Rome',
      'St Brendan the Voyager',
    ],
  },
  '05-17': {
    saints: [
      'Apostle Andronicus of the Seventy and St Junia',
      'Martyr Solochon',
      'St Athanasius, Archbishop of Christianopolis',
    ],
  },
  '05-18': {
    saints: [
      'Martyr Theodotus of Ancyra',
      'Martyrs Peter, Dionysius, Christina and their companions',
    ],
  },
  '05-19': {
    rank: 4,
    saints: ['Hieromartyr Patrick, Bishop of Prusa', 'St Demetrius Donskoy, Prince of Moscow'],
  },
  '05-20': {
    rank: 3,
    saints: [
      'Martyr Thalelaeus of Cilicia',
      'Finding of the relics of St Alexis, Metropolitan of Moscow',
    ],
  },
  '05-21': {
    rank: 4,
    feasts: ['Sts Constantine and Helen, Equals of the Apostles'],
    saints: ['New Martyr Pachomius of Mount Athos'],
    readings: { 'Sts Constantine and Helen': ['Acts 26:1-5, 12-20', 'John 10:1-9'] },
  },
  '05-22': {
    saints: [
      'Martyr Basiliscus of Comana',
      'Martyr John-Vladimir, Prince of Serbia',
      'Righteous Melchizedek',
      'Fathers of the Second Ecumenical Council',
    ],
  },
  '05-23': {
    rank: 3,
    saints: [
      'St Michael the Confessor, Bishop of Synnada',
      'Finding of the relics of St Leontius, Bishop of Rostov',
      'St Euphrosyne of Polotsk',
      'Myrrh-bearer Mary, wife of Cleopas',
    ],
  },
  '05-24': {
    rank: 3,
    saints: [
      'St Simeon the Stylite of the Wonderful Mountain',
      'St Nicetas the Stylite of Pereslavl',
      'St Vincent of Lerins',
    ],
  },
  '05-25': {
    rank: 4,
    feasts: ['Third Finding of the Head of St John the Baptist'],
    saints: [
      'Hieromartyr Therapon, Bishop of Cyprus',
      'Martyrs Pasicrates, Valentian and their companions',
    ],
    readings: { 'St John the Baptist': ['2 Corinthians 4:6-15', 'Matthew 11:2-15'] },
  },
  '05-26': {
    rank: 2,
    saints: [
      'Apostles Carpus and Alphaeus of the Seventy',
      'Great Martyr George the New of Sofia',
      'St Augustine, Archbishop of Canterbury',
      'New Martyr Alexander of Thessalonica',
    ],
  },
  '05-27': {
    rank: 3,
    saints: [
      'Hieromartyr Therapon of Sardis',
      'Finding of the relics of St Nilus of Stolobny',
      'St John the Russian',
      'Martyrs Theodora and Didymus',
      'St Bede the Venerable',
    ],
  },
  '05-28': {
    rank: 2,
    saints: [
      'St Nicetas, Bishop of Chalcedon',
      'St Ignatius, Bishop of Rostov',
      'Hieromartyr Eutychius, Bishop of Melitene',
      'Martyr Heliconis',
    ],
  },
  '05-29': {
    rank: 2,
    saints: [
      'Martyr Theodosia of Tyre',
      'Blessed John of Ustiug, Fool for Christ',
      'Fathers of the First Ecumenical Council',
    ],
  },
  '05-30': { saints: ['St Isaac, founder of the Dalmatian Monastery', 'St Macrina the Elder'] },
  '05-31': { saints: ['Apostle Hermas of the Seventy', 'Martyr Hermias of Comana'] },
};
