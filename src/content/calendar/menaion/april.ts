import type { CommemorationsByDate } from '../types';

export const APRIL: CommemorationsByDate = {
  '04-01': {
    rank: 3,
    saints: ['St Mary of Egypt', 'St Euthymius of Suzdal', 'Martyrs Gerontius and Basilides'],
  },
  '04-02': { saints: ['St Titus the Wonderworker', 'Martyrs Amphianus and Aedesius'] },
  '04-03': { saints: ['St Nicetas the Confessor', 'Martyrs Theodosia and Irene'] },
  '04-04': {
    saints: [
      'St Joseph the Hymnographer',
      'St George of Mount Maleon',
      'St Zosimas of Palestine',
      'St Theonas, Archbishop of Thessalonica',
    ],
  },
  '04-05': {
    saints: [
      'Martyrs Agathopodes, Theodulus and their companions',
      'St Theodora of Thessalonica',
      'St Mark of Trache',
    ],
  },
  '04-06': {
    rank: 4,
    saints: [
      'St Methodius, Teacher of the Slavs',
      'St Eutychius, Patriarch of Constantinople',
      'St Platonis of Nisibis',
      '120 Martyrs of Persia',
    ],
  },
  '04-07': {
    rank: 4,
    fastException: 'oil',
    saints: [
      'St George the Confessor, Bishop of Mytilene',
      'Martyr Calliopius and his mother Theoclea',
    ],
  },
  '04-08': {
    saints: [
      'Apostles Herodion, Agabus, Asyncritus, Rufus, Phlegon and Hermes of the Seventy',
      'St Celestine, Pope of Rome',
      'St Rufus of the Kiev Caves',
    ],
  },
  '04-09': { saints: ['Martyr Eupsychius of Caesarea', 'Martyr Vadim of Persia'] },
  '04-10': {
    saints: [
      'Martyrs Terence, Pompeius, Africanus and their companions',
      'Hieromartyr Gregory, Patriarch of Constantinople',
      'Six Thousand Martyrs of Georgia',
    ],
  },
  '04-11': {
    saints: [
      'Hieromartyr Antipas, Bishop of Pergamum',
      'Martyrs Processus and Martinian',
      'St Pharmuthius the Hermit',
    ],
  },
  '04-12': {
    saints: [
      'St Basil the Confessor, Bishop of Parium',
      'St Isaac of Spoleto',
      'St Anthusa of Constantinople',
      'St Athanasia of Aegina',
    ],
  },
  '04-13': { saints: ['Hieromartyr Artemon of Laodicea'] },
  '04-14': { saints: ['St Martin the Confessor, Pope of Rome', 'Martyr Ardalion the Actor'] },
  '04-15': {
    saints: ['Apostles Aristarchus, Pudens and Trophimus of the Seventy', 'Martyr Sabbas the Goth'],
  },
  '04-16': { saints: ['Martyrs Agape, Irene and Chionia'] },
  '04-17': {
    rank: 3,
    saints: [
      'Hieromartyr Simeon of Persia',
      'St Zosimas of Solovki',
      'St Macarius, Bishop of Corinth',
    ],
  },
  '04-18': {
    saints: ['St John, disciple of St Gregory of Decapolis', 'New Martyr John of Ioannina'],
  },
  '04-19': {
    saints: [
      'St John of the Ancient Caves',
      'Hieromartyr Paphnutius of Jerusalem',
      'St George the Confessor of Pisidia',
      'St Tryphon, Patriarch of Constantinople',
    ],
  },
  '04-20': { saints: ['St Theodore Trichinas', 'Apostle Zacchaeus', 'St Athanasius of Meteora'] },
  '04-21': {
    saints: [
      'Hieromartyr Januarius and his companions',
      'Martyr Theodore of Perge and his mother Philippa',
      'St Maximian, Patriarch of Constantinople',
    ],
  },
  '04-22': {
    saints: ['St Theodore of Sykeon', 'St Vitalis of Gaza', 'Martyr Leonidas of Alexandria'],
  },
  '04-23': {
    rank: 5,
    fastException: 'oil',
    feasts: ['Great Martyr George the Victory-bearer'],
    readings: { 'St George': ['Acts 12:1-11', 'John 15:17-16:2'] },
  },
  '04-24': { saints: ['Martyr Sabbas Stratelates', 'St Elizabeth the Wonderworker'] },
  '04-25': {
    rank: 4,
    fastException: 'oil',
    feasts: ['Apostle and Evangelist Mark'],
    saints: ['St Ananias, Bishop of Alexandria'],
    readings: { 'St Mark': ['1 Peter 5:6-14', 'Mark 6:7-13'] },
  },
  '04-26': {
    rank: 3,
    saints: ['Hieromartyr Basil, Bishop of Amasea', 'St Stephen, Bishop of Perm'],
  },
  '04-27': {
    rank: 2,
    saints: [
      'Hieromartyr Simeon, Kinsman of the Lord',
      'St Stephen, Abbot of the Kiev Caves',
      'Burning of the relics of St Sava of Serbia',
    ],
  },
  '04-28': { saints: ['Apostles Jason and Sosipater of the Seventy'] },
  '04-29': {
    saints: ['Nine Martyrs of Cyzicus', 'St Basil, Bishop of Ostrog', 'St Nectarius of Optina'],
  },
  '04-30': {
    rank: 4,
    feasts: ['Apostle James, son of Zebedee'],
    saints: ['St Ignatius Brianchaninov, Bishop of the Caucasus', 'New Martyr Argyra'],
    readings: { 'St James': ['Acts 12:1-11', 'Luke 5:1-11'] },
  },
};
