import type { CommemorationsByDate } from '../types';

export const DECEMBER: CommemorationsByDate = {
  '12-01': {
    saints: ['Prophet Nahum', 'Righteous Philaret the Merciful', 'St Eligius, Bishop of Noyon'],
  },
  '12-02': {
    saints: [
      'Prophet Habakkuk',
      'Martyr Myrope of Chios',
      'St Athanasius, Recluse of the Kiev Caves',
      'St Stephen Urosh, King of Serbia',
    ],
  },
  '12-03': {
    rank: 3,
    saints: [
      'Prophet Zephaniah',
      'St Sabbas of Zvenigorod',
      'St John the Silent',
      'Hieromartyr Theodore, Archbishop of Alexandria',
    ],
  },
  '12-04': {
    saints: [
      'Great Martyr Barbara and Martyr Juliana',
      'St John of Damascus',
      'St Gennadius, Archbishop of Novgorod',
    ],
  },
  '12-05': {
    rank: 4,
    feasts: ['St Sabbas the Sanctified'],
    saints: ['Martyr Cosmas of Mount Athos and his companions'],
    readings: { 'St Sabbas': ['Galatians 5:22-6:2', 'Matthew 11:27-30'] },
  },
  '12-06': {
    rank: 5,
    fastException: 'fish',
    feasts: ['St Nicholas the Wonderworker, Archbishop of Myra'],
    saints: ['St Maximus, Metropolitan of Kiev', 'New Martyr Nicholas of Smyrna'],
    readings: { 'St Nicholas': ['Hebrews 13:17-21', 'Luke 6:17-23'] },
  },
  '12-07': {
    rank: 3,
    saints: [
      'St Ambrose, Bishop of Milan',
      'St Nilus of Stolobny',
      'St Anthony of Siya',
      'Martyr Athenodorus of Mesopotamia',
    ],
  },
  '12-08': {
    saints: [
      'St Patapius of Thebes',
      'Apostles Sosthenes, Apollos, Cephas, Tychicus, Epaphroditus and Caesar of the Seventy',
    ],
  },
  '12-09': {
    rank: 3,
    feasts: ['Conception of the Theotokos by Righteous Anna'],
    saints: ['Prophetess Hannah, mother of the Prophet Samuel', 'St Stephen the New Light'],
    readings: { 'St Anna': ['Galatians 4:22-31', 'Luke 8:16-21'] },
  },
  '12-10': { saints: ['Martyrs Menas, Hermogenes and Eugraphus', 'St Thomas of Bithynia'] },
  '12-11': {
    saints: ['St Daniel the Stylite', 'St Luke the Stylite', 'St Nikon the Dry of the Kiev Caves'],
  },
  '12-12': {
    rank: 2,
    saints: ['St Spyridon the Wonderworker, Bishop of Tremithus', 'St Finnian of Clonard'],
  },
  '12-13': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Repose of St Herman of Alaska'],
    saints: [
      'Martyrs Eustratius, Auxentius, Eugene, Mardarius and Orestes',
      'Martyr Lucy of Syracuse',
      'Hieromartyr Gabriel, Patriarch of Serbia',
    ],
    readings: { 'St Herman': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '12-14': {
    saints: [
      'Martyrs Thyrsus, Leucius and Callinicus',
      'Martyrs Philemon, Apollonius, Arian and their companions',
    ],
  },
  '12-15': {
    rank: 2,
    saints: [
      'Hieromartyr Eleutherius and his mother Martyr Anthia',
      'St Stephen, Archbishop of Surozh',
      'St Tryphon of Pechenga',
      'Martyr Bacchus the New',
    ],
  },
  '12-16': { saints: ['Prophet Haggai', 'St Theophano the Empress'] },
  '12-17': {
    rank: 2,
    saints: ['Prophet Daniel and the Three Holy Youths', 'St Dionysius of Zakynthos'],
  },
  '12-18': {
    saints: ['Martyr Sebastian and his companions', 'St Modestus, Patriarch of Jerusalem'],
  },
  '12-19': { saints: ['Martyr Boniface and Righteous Aglaida'] },
  '12-20': {
    rank: 4,
    feasts: ['Repose of Righteous John of Kronstadt', 'Forefeast of the Nativity of Christ'],
    saints: ['Hieromartyr Ignatius the God-bearer', 'St Philogonius, Bishop of Antioch'],
  },
  '12-21': {
    feasts: ['Forefeast of the Nativity of Christ'],
    saints: [
      'Martyr Juliana of Nicomedia and her companions',
      'St Peter, Metropolitan of Moscow',
      'Blessed Procopius of Vyatka, Fool for Christ',
      'Martyr Themistocles of Myra',
    ],
  },
  '12-22': {
    feasts: ['Forefeast of the Nativity of Christ'],
    saints: ['Great Martyr Anastasia and her companions'],
  },
  '12-23': {
    feasts: ['Forefeast of the Nativity of Christ'],
    saints: ['Ten Martyrs of Crete', 'St Paul, Bishop of Neocaesarea', 'St Nahum of Ohrid'],
  },
  '12-24': {
    feasts: ['Eve of the Nativity of Christ'],
    saints: ['Martyr Eugenia and her companions'],
  },
  '12-25': {
    rank: 8,
    feasts: ['Nativity of Christ'],
    saints: ['Adoration of the Magi', 'Shepherds of Bethlehem'],
    readings: { Nativity: ['Galatians 4:4-7', 'Matthew 2:1-12'] },
  },
  '12-26': {
    rank: 3,
    feasts: ['Synaxis of the Most Holy Theotokos'],
    saints: ['Hieromartyr Euthymius, Bishop of Sardis', 'St Constantine of Synnada'],
    readings: { Theotokos: ['Hebrews 2:11-18', 'Matthew 2:13-23'] },
  },
  '12-27': {
    rank: 2,
    feasts: ['First Martyr and Archdeacon Stephen'],
    saints: ['St Theodore the Branded', 'St Theodore, Patriarch of Constantinople'],
    readings: { 'St Stephen': ['Acts 6:8-7:5, 47-60', 'Matthew 21:33-42'] },
  },
  '12-28': { saints: ['Twenty Thousand Martyrs of Nicomedia', 'St Simon the Myrrh-streamer'] },
  '12-29': {
    saints: [
      'Holy Innocents slain by Herod',
      'St Marcellus, Abbot of the Unsleeping Ones',
      'St Thaddeus the Confessor',
    ],
  },
  '12-30': {
    saints: [
      'Martyr Anysia of Thessalonica',
      'St Macarius, Metropolitan of Moscow',
      'Martyr Philetaerus',
      'New Martyr Gideon of Mount Athos',
    ],
  },
  '12-31': {
    feasts: ['Leavetaking of the Nativity of Christ'],
    saints: [
      'St Melania the Younger',
      'St Theophylact, Archbishop of Ohrid',
      'St Zoticus, Guardian of Orphans',
    ],
  },
};
