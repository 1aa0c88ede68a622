import type { CommemorationsByDate } from '../types';

export const AUGUST: CommemorationsByDate = {
  '08-01': {
    rank: 3,
    fastException: 'oil',
    feasts: ['Procession of the Life-giving Cross'],
    saints: ['Seven Maccabean Martyrs, their mother Solomonia and their teacher Eleazar'],
    readings: {
      Cross: ['1 Corinthians 1:18-24', 'John 19:6-11, 13-20, 25-28, 30-35'],
      Maccabees: ['Hebrews 11:33-12:2', 'Matthew 10:32-36, 11:1'],
    },
  },
  '08-02': {
    rank: 3,
    saints: [
      'Translation of the relics of the First Martyr Stephen',
      'Blessed Basil of Moscow, Fool for Christ',
      'Hieromartyr Stephen, Pope of Rome',
    ],
  },
  '08-03': {
    rank: 3,
    saints: [
      'Sts Isaac, Dalmatus and Faustus',
      'St Anthony the Roman of Novgorod',
      'Myrrh-bearer Salome',
    ],
  },
  '08-04': { saints: ['Seven Sleepers of Ephesus'] },
  '08-05': {
    rank: 2,
    feasts: ['Forefeast of the Transfiguration'],
    saints: [
      'Martyr Eusignius of Antioch',
      'Hieromartyr Fabian, Pope of Rome',
      'Righteous Nonna, mother of St Gregory the Theologian',
      'Martyr Oswald, King of Northumbria',
    ],
  },
  '08-06': {
    rank: 8,
    fastException: 'fish',
    feasts: ['Transfiguration of the Lord'],
    readings: { Transfiguration: ['2 Peter 1:10-19', 'Matthew 17:1-9'] },
  },
  '08-07': {
    saints: [
      'Martyr Dometius of Persia',
      'St Pimen the Much-ailing of the Kiev Caves',
      'Martyrs Marinus and Asterius',
      'St Or of the Thebaid',
    ],
  },
  '08-08': {
    saints: [
      'St Emilian the Confessor, Bishop of Cyzicus',
      'St Myron, Bishop of Crete',
      'St Gregory of Sinai',
    ],
  },
  '08-09': {
    rank: 5,
    fastException: 'fish',
    saints: [
      'Apostle Matthias',
      'Martyr Anthony of Alexandria',
      'Hieromartyr Euthymius, Metropolitan of Rhodes',
    ],
  },
  '08-10': {
    saints: [
      'Martyrs Archdeacon Laurence, Pope Sixtus, Felicissimus and Agapitus',
      'Blessed Laurence of Kaluga, Fool for Christ',
    ],
  },
  '08-11': {
    saints: [
      'Martyr Euplus the Archdeacon',
      'Martyr Susanna and her companions',
      'St Niphon, Patriarch of Constantinople',
    ],
  },
  '08-12': {
    saints: [
      'Martyrs Anicetus and Photius of Nicomedia',
      'Hieromartyr Alexander, Bishop of Comana',
    ],
  },
  '08-13': {
    rank: 4,
    fastException: 'fish',
    feasts: ['Leavetaking of the Transfiguration'],
    saints: [
      'St Tikhon of Zadonsk',
      'St Maximus the Confessor',
      'Martyr Hippolytus of Rome and his companions',
      'St Irene the Empress',
    ],
    readings: { 'St Tikhon': ['Hebrews 7:26-8:2', 'Matthew 5:14-19'] },
  },
  '08-14': {
    rank: 2,
    feasts: ['Forefeast of the Dormition'],
    saints: [
      'Prophet Micah',
      'Translation of the relics of St Theodosius of the Kiev Caves',
      'Hieromartyr Marcellus, Bishop of Apamea',
    ],
  },
  '08-15': {
    rank: 7,
    fastException: 'fish',
    feasts: ['Dormition of the Most Holy Theotokos'],
    readings: { Dormition: ['Philippians 2:5-11', 'Luke 10:38-42, 11:27-28'] },
  },
  '08-16': {
    rank: 5,
    fastException: 'oil',
    feasts: ['Image of Christ Not Made by Hands'],
    saints: ['Martyr Diomedes the Physician', 'St Gerasimus of Cephalonia', 'New Martyr Stamatius'],
    readings: { 'Of the feast': ['Colossians 1:12-18', 'Luke 9:51-56, 10:22-24'] },
  },
  '08-17': {
    saints: [
      'Hieromartyr Myron of Cyzicus',
      'Martyrs Straton, Philip, Eutychian and Cyprian',
      'Martyr Patroclus of Troyes',
    ],
  },
  '08-18': {
    saints: [
      'Martyrs Florus and Laurus',
      'St John of Rila',
      'Sts John and George, Patriarchs of Constantinople',
    ],
  },
  '08-19': {
    saints: ['Martyr Andrew Stratelates and his companions', 'Martyrs Timothy, Agapius and Thecla'],
  },
  '08-20': {
    saints: [
      'Prophet Samuel',
      'Hieromartyr Philip, Bishop of Heraclea',
      'Martyr Lucius the Senator',
    ],
  },
  '08-21': {
    rank: 3,
    saints: [
      'Apostle Thaddeus of the Seventy',
      'St Abraham of Smolensk',
      'Martyr Bassa and her sons',
      'Forefathers Abraham, Isaac and Jacob',
    ],
  },
  '08-22': { saints: ['Martyr Agathonicus and his companions', 'Martyr Eulalia of Barcelona'] },
  '08-23': {
    feasts: ['Leavetaking of the Dormition'],
    saints: [
      'Martyr Lupus of Thessalonica',
      'Hieromartyr Irenaeus, Bishop of Lyons',
      'Hieromartyr Pothinus, Bishop of Lyons',
      'St Callinicus, Patriarch of Constantinople',
    ],
    readings: { Theotokos: ['Philippians 2:5-11', 'Luke 10:38-42, 11:27-28'] },
  },
  '08-24': {
    rank: 3,
    saints: [
      'Hieromartyr Eutychius',
      'Translation of the relics of St Peter, Metropolitan of Moscow',
      'Hieromartyr Cosmas of Aetolia, Equal of the Apostles',
    ],
  },
  '08-25': {
    rank: 2,
    saints: [
      'Translation of the relics of the Apostle Bartholomew',
      'Apostle Titus of the Seventy',
      'Sts John, Epiphanius and Menas, Patriarchs of Constantinople',
    ],
  },
  '08-26': {
    rank: 4,
    saints: [
      'Vladimir Icon of the Theotokos',
      'Martyrs Adrian and Natalia',
      'St Tithoes of the Thebaid',
    ],
  },
  '08-27': {
    saints: [
      'St Poemen the Great',
      'Great Martyr Phanourius of Rhodes',
      'St Liberius, Pope of Rome',
      'Martyr Anthusa',
    ],
  },
  '08-28': {
    rank: 4,
    fastException: 'oil',
    feasts: ['St Job of Pochaev'],
    saints: [
      'St Moses the Ethiopian',
      'Synaxis of the Fathers of the Kiev Caves',
      'Prophetess Anna',
      'Righteous Hezekiah, King of Judah',
    ],
    readings: { 'St Job': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '08-29': {
    rank: 6,
    fastException: 'oil',
    feasts: ['Beheading of St John the Baptist'],
    saints: ['St Theodora of Thessalonica'],
    readings: { 'St John the Baptist': ['Acts 13:25-33', 'Mark 6:14-30'] },
  },
  '08-30': {
    rank: 4,
    saints: [
      'Translation of the relics of St Alexander Nevsky',
      'Sts Alexander, John and Paul, Patriarchs of Constantinople',
      'St Alexander of Svir',
      'St Fantinus of Calabria',
      'Synaxis of the Serbian Hierarchs',
    ],
  },
  '08-31': {
    rank: 3,
    saints: [
      'Placing of the Sash of the Theotokos',
      'Hieromartyr Cyprian, Bishop of Carthage',
      'St Gennadius, Patriarch of Constantinople',
      'St Aidan, Bishop of Lindisfarne',
    ],
  },
};
