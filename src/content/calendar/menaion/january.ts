import type { CommemorationsByDate } from '../types';

export const JANUARY: CommemorationsByDate = {
  '01-01': {
    rank: 6,
    feasts: ['Circumcision of the Lord'],
    saints: [
      'St Basil the Great, Archbishop of Caesarea',
      'St Gregory the Elder, Bishop of Nazianzus',
      'Martyr Telemachus',
    ],
    readings: {
      Circumcision: ['Colossians 2:8-12', 'Luke 2:20-21, 40-52'],
      'St Basil': ['Hebrews 7:26-8:2', 'Luke 6:17-23'],
    },
  },
  '01-02': {
    rank: 4,
    feasts: ['Repose of St Seraphim of Sarov', 'Forefeast of Theophany'],
    saints: [
      'St Sylvester, Pope of Rome',
      'St Sylvester of the Kiev Caves',
      'Righteous Juliana of Lazarevo',
      'New Martyr George the Georgian',
    ],
    readings: { 'St Seraphim': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '01-03': {
    feasts: ['Forefeast of Theophany'],
    saints: ['Prophet Malachi', 'Martyr Gordius of Caesarea', 'St Genevieve of Paris'],
  },
  '01-04': {
    feasts: ['Synaxis of the Seventy Apostles', 'Forefeast of Theophany'],
    saints: [
      'St Theoctistus, Abbot of Cucomo in Sicily',
      'St Eustathius, Archbishop of Serbia',
      'St Nicephorus the Leper',
    ],
  },
  '01-05': {
    feasts: ['Eve of Theophany'],
    saints: [
      'Hieromartyr Theopemptus and Martyr Theonas',
      'St Syncletica of Alexandria',
      'St Apollinaria of Egypt',
    ],
  },
  '01-06': {
    rank: 8,
    feasts: ['Theophany of the Lord'],
    readings: { Theophany: ['Titus 2:11-14, 3:4-7', 'Matthew 3:13-17'] },
  },
  '01-07': {
    rank: 3,
    fastException: 'fish',
    feasts: ['Synaxis of St John the Baptist'],
    saints: ['New Martyr Athanasius of Attalia', 'St Cedd, Bishop of Essex'],
    readings: { 'St John the Baptist': ['Acts 19:1-8', 'John 1:29-34'] },
  },
  '01-08': {
    saints: [
      'St George the Chozebite',
      'St Domnica of Constantinople',
      'St Emilian the Confessor, Bishop of Cyzicus',
      'St Gregory of the Kiev Caves',
      'St Severinus of Noricum',
    ],
  },
  '01-09': {
    rank: 4,
    saints: [
      'Martyr Polyeuctus of Melitene',
      'Hieromartyr Philip, Metropolitan of Moscow',
      'St Peter, Bishop of Sebaste',
      'St Eustratius the Wonderworker',
    ],
  },
  '01-10': {
    rank: 4,
    saints: [
      'St Gregory, Bishop of Nyssa',
      'St Theophan the Recluse',
      'St Dometian, Bishop of Melitene',
    ],
  },
  '01-11': {
    rank: 4,
    saints: ['St Theodosius the Great', 'St Michael of Klops, Fool for Christ'],
    readings: { 'St Theodosius': ['2 Corinthians 4:6-15', 'Matthew 11:27-30'] },
  },
  '01-12': {
    rank: 3,
    saints: [
      'Martyr Tatiana of Rome',
      'St Sava, first Archbishop of Serbia',
      'Martyr Mertius',
      'St Benedict Biscop, Abbot of Wearmouth',
    ],
  },
  '01-13': {
    saints: [
      'Martyrs Hermylus and Stratonicus',
      'St Hilary, Bishop of Poitiers',
      'St Maximus of Kavsokalyvia',
    ],
  },
  '01-14': {
    rank: 4,
    feasts: ['Leavetaking of Theophany'],
    saints: ['St Nina, Enlightener of Georgia', 'Fathers slain at Sinai and Raithu'],
  },
  '01-15': {
    rank: 2,
    saints: [
      'St Paul of Thebes',
      'St John the Hut-dweller',
      'Martyr Pansophius of Alexandria',
      'St Ita of Killeedy',
    ],
  },
  '01-16': { rank: 2, saints: ['Veneration of the Chains of the Apostle Peter'] },
  '01-17': {
    rank: 5,
    fastException: 'fish',
    feasts: ['St Anthony the Great'],
    saints: ['St Theodosius the Great, Emperor', 'St Macarius of Patmos'],
    readings: { 'St Anthony': ['Hebrews 13:17-21', 'Luke 6:17-23'] },
  },
  '01-18': { rank: 2, saints: ['Sts Athanasius and Cyril, Archbishops of Alexandria'] },
  '01-19': { rank: 2, saints: ['St Macarius the Great', 'St Mark, Metropolitan of Ephesus'] },
  '01-20': {
    rank: 5,
    fastException: 'fish',
    feasts: ['St Euthymius the Great'],
    saints: [
      'Martyrs Inna, Pinna and Rimma',
      'New Martyr Zachariah of Patras',
      'St Peter the Tax Collector',
    ],
    readings: { 'St Euthymius': ['Hebrews 13:17-21', 'Luke 6:17-23'] },
  },
  '01-21': {
    saints: [
      'St Maximus the Confessor',
      'Martyr Neophytus of Nicaea',
      'Martyr Agnes of Rome',
      'St Maximus the Greek',
    ],
  },
  '01-22': { saints: ['Apostle Timothy of the Seventy', 'Martyr Anastasius the Persian'] },
  '01-23': {
    saints: [
      'Hieromartyr Clement of Ancyra and Martyr Agathangelus',
      'Fathers of the Sixth Ecumenical Council',
    ],
  },
  '01-24': {
    rank: 4,
    saints: [
      'Blessed Xenia of St Petersburg',
      'St Xenia of Rome',
      'Martyr Babylas of Sicily',
      'St Macedonius of Syria',
    ],
  },
  '01-25': {
    rank: 4,
    feasts: ['St Gregory the Theologian'],
    readings: { 'St Gregory': ['1 Corinthians 12:7-11', 'John 10:9-16'] },
  },
  '01-26': {
    saints: [
      'Sts Xenophon and Mary and their sons Arcadius and John',
      'St Simeon the Elder of Sinai',
      'St Ammonas of Egypt',
      'St Paula of Rome',
    ],
  },
  '01-27': {
    rank: 4,
    feasts: ['Translation of the relics of St John Chrysostom'],
    readings: { 'St John': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
  '01-28': {
    rank: 2,
    saints: [
      'St Ephraim the Syrian',
      'St Isaac the Syrian, Bishop of Nineveh',
      'St Palladius the Hermit',
      'St Theodosius of Totma',
    ],
  },
  '01-29': {
    rank: 2,
    saints: [
      'Translation of the relics of Hieromartyr Ignatius the God-bearer',
      'St Laurence of the Kiev Caves',
      'St Aphrahat the Persian',
    ],
  },
  '01-30': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Three Hierarchs: Basil the Great, Gregory the Theologian and John Chrysostom'],
    saints: ['St Peter, King of Bulgaria'],
    readings: { 'Three Hierarchs': ['Hebrews 13:7-16', 'Matthew 5:14-19'] },
  },
  '01-31': {
    rank: 3,
    saints: [
      'Unmercenaries Cyrus and John',
      'St Nicetas, Bishop of Novgorod',
      'St Marcella of Rome',
      'St Arsenius of Paros',
    ],
  },
};
