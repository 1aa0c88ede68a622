import type { CommemorationsByDate } from '../types';

export const JUNE: CommemorationsByDate = {
  '06-01': { saints: ['Martyr Justin the Philosopher', 'St Agapitus of the Kiev Caves'] },
  '06-02': {
    saints: [
      'St Nicephorus the Confessor, Patriarch of Constantinople',
      'Hieromartyr Erasmus of Ohrid',
      'New Martyr Constantine of Mount Athos',
    ],
  },
  '06-03': {
    saints: [
      'Martyr Lucillian and his companions',
      'Hieromartyr Lucian of Beauvais',
      'Translation of the relics of St Demetrius the Tsarevich',
      'St Kevin of Glendalough',
    ],
  },
  '06-04': {
    saints: [
      'St Metrophanes, Patriarch of Constantinople',
      'Righteous Martha and Mary, sisters of Lazarus',
    ],
  },
  '06-05': {
    saints: [
      'Hieromartyr Dorotheus, Bishop of Tyre',
      'St Igor, Prince of Chernigov and Kiev',
      'St Constantine, Metropolitan of Kiev',
      'St Theodore the Hermit',
    ],
  },
  '06-06': {
    saints: [
      'St Bessarion the Wonderworker of Egypt',
      'St Hilarion the New of the Dalmatian Monastery',
      'Martyrs Archelais, Thecla and Susanna',
    ],
  },
  '06-07': {
    saints: [
      'Hieromartyr Theodotus of Ancyra',
      'Hieromartyr Marcellinus, Pope of Rome',
      'Martyr Zenais',
      'St Daniel of Scetis',
    ],
  },
  '06-08': {
    rank: 2,
    saints: [
      'Translation of the relics of Great Martyr Theodore Stratelates',
      'St Ephraim, Patriarch of Antioch',
      'St Zosimas of Phoenicia',
      'St Melania the Elder',
    ],
  },
  '06-09': {
    rank: 3,
    saints: [
      'St Cyril, Archbishop of Alexandria',
      'St Cyril of White Lake',
      'Martyrs Thecla, Martha, Mary and their companions in Persia',
      'St Columba of Iona',
    ],
  },
  '06-10': {
    rank: 4,
    saints: [
      'St John, Metropolitan of Tobolsk',
      'Hieromartyr Timothy, Bishop of Prusa',
      'Martyrs Alexander and Antonina',
      'Hieromartyr Metrophanes and the New Martyrs of China',
    ],
  },
  '06-11': {
    rank: 4,
    feasts: ['Apostles Bartholomew and Barnabas'],
    saints: ['Icon of the Theotokos "It Is Truly Meet"'],
    readings: { Apostles: ['Acts 11:19-26, 29-30', 'Luke 10:16-21'] },
  },
  '06-12': { rank: 2, saints: ['St Onuphrius the Great'] },
  '06-13': {
    saints: [
      'Martyr Aquilina of Byblos',
      'St Triphyllius, Bishop of Nicosia',
      'St Anna and her son St John',
    ],
  },
  '06-14': {
    saints: [
      'Prophet Elisha',
      'St Methodius, Patriarch of Constantinople',
      'St John Mauropous, Metropolitan of Euchaita',
    ],
  },
  '06-15': {
    rank: 4,
    saints: [
      'Prophet Amos',
      'St Jonah, Metropolitan of Moscow',
      'Martyr Lazar, Prince of Serbia',
      'Martyrs Vitus, Modestus and Crescentia',
      'Blessed Jerome of Stridon',
      'Blessed Augustine, Bishop of Hippo',
    ],
  },
  '06-16': {
    rank: 4,
    saints: [
      'St Tikhon, Bishop of Amathus',
      'St Tikhon of Kaluga',
      'Martyrs Tigrius and Eutropius',
    ],
  },
  '06-17': { saints: ['Martyrs Manuel, Sabel and Ismael of Persia', 'St Botolph of Iken'] },
  '06-18': { saints: ['Martyrs Leontius, Hypatius and Theodulus'] },
  '06-19': {
    rank: 4,
    feasts: ['Apostle Jude, Brother of the Lord'],
    saints: ['St Paisius the Great', 'Martyr Zosimus'],
    readings: { 'St Jude': ['Jude 1:1-10', 'John 14:21-24'] },
  },
  '06-20': {
    saints: [
      'Hieromartyr Methodius, Bishop of Patara',
      'St Nicholas Cabasilas',
      'St Callistus I, Patriarch of Constantinople',
    ],
  },
  '06-21': { saints: ['Martyr Julian of Tarsus', 'Sts Julius and Julian of Novara'] },
  '06-22': {
    saints: [
      'Hieromartyr Eusebius, Bishop of Samosata',
      'Martyrs Zeno and Zenas',
      'Martyr Alban of Britain',
    ],
  },
  '06-23': { saints: ['Vladimir Icon of the Theotokos', 'Martyr Agrippina of Rome'] },
  '06-24': {
    rank: 6,
    fastException: 'fish',
    feasts: ['Nativity of St John the Baptist'],
    saints: [
      'Righteous Zachariah and Elizabeth',
      'Martyr Orentius and his six brothers',
      'St Athanasius of Paros',
    ],
    readings: { 'St John the Baptist': ['Romans 13:11-14:4', 'Luke 1:1-25, 57-68, 76, 80'] },
  },
  '06-25': {
    rank: 3,
    saints: [
      'Martyr Febronia of Nisibis',
      'Sts Peter and Febronia of Murom',
      'St Dionysius of Mount Athos',
      'New Martyr Procopius of Varna',
    ],
  },
  '06-26': { rank: 4, saints: ['Tikhvin Icon of the Theotokos', 'St David of Thessalonica'] },
  '06-27': {
    saints: ['St Sampson the Hospitable', 'Myrrh-bearer Joanna', 'St Severus the Priest'],
  },
  '06-28': {
    rank: 2,
    saints: [
      'Translation of the relics of the Unmercenaries Cyrus and John',
      'Sts Sergius and Herman of Valaam',
      'Icon of the Theotokos "Of the Three Hands"',
      'St Paul the Physician of Corinth',
    ],
  },
  '06-29': {
    rank: 6,
    fastException: 'fish',
    feasts: ['Apostles Peter and Paul'],
    readings: { Apostles: ['2 Corinthians 11:21-12:9', 'Matthew 16:13-19'] },
  },
  '06-30': {
    rank: 4,
    feasts: ['Synaxis of the Twelve Apostles'],
    readings: { Apostles: ['1 Corinthians 4:9-16', 'Mark 3:13-19'] },
  },
};
