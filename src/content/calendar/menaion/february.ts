import type { CommemorationsByDate } from '../types';

export const FEBRUARY: CommemorationsByDate = {
  '02-01': {
    rank: 2,
    feasts: ['Forefeast of the Meeting'],
    saints: [
      'Martyr Tryphon',
      'Martyrs Perpetua, Felicity and their companions',
      'St Brigid of Kildare',
    ],
  },
  '02-02': {
    rank: 8,
    fastException: 'fish',
    feasts: ['Meeting of the Lord in the Temple'],
    readings: { Meeting: ['Hebrews 7:7-17', 'Luke 2:22-40'] },
  },
  '02-03': {
    rank: 2,
    saints: [
      'Righteous Simeon the God-receiver and Prophetess Anna',
      'St Nicholas, Enlightener of Japan',
    ],
  },
  '02-04': {
    saints: [
      'St Isidore of Pelusium',
      'St Nicholas the Confessor',
      'Hieromartyr Abramius of Arbela',
      'St Cyril of New Lake',
    ],
  },
  '02-05': {
    rank: 4,
    saints: [
      'St Theodosius, Archbishop of Chernigov',
      'Martyr Agatha of Sicily',
      'St Polyeuctus, Patriarch of Constantinople',
      'New Martyr Anthony of Athens',
    ],
    readings: { 'St Theodosius': ['Hebrews 13:17-21', 'Luke 6:17-23'] },
  },
  '02-06': {
    saints: [
      'St Bucolus, Bishop of Smyrna',
      'St Photius, Patriarch of Constantinople',
      'Sts Barsanuphius the Great and John the Prophet',
    ],
  },
  '02-07': { saints: ['St Parthenius, Bishop of Lampsacus', 'St Luke of Mount Steirion'] },
  '02-08': {
    rank: 2,
    saints: [
      'Great Martyr Theodore Stratelates',
      'Prophet Zechariah',
      'St Sava II, Archbishop of Serbia',
    ],
  },
  '02-09': {
    rank: 4,
    feasts: ['Leavetaking of the Meeting'],
    saints: [
      'Martyr Nicephorus of Antioch',
      'Finding of the relics of St Innocent, Bishop of Irkutsk',
      'Hieromartyrs Marcellus, Philagrius and Pancratius',
      'Hieromartyr Peter of Damascus',
    ],
    readings: { Meeting: ['Hebrews 7:7-17', 'Luke 2:22-40'] },
  },
  '02-10': {
    saints: [
      'Hieromartyr Haralambos and Martyrs Porphyrius and Baptus',
      'St Prochorus of the Kiev Caves',
      'St Scholastica of Italy',
    ],
  },
  '02-11': {
    rank: 3,
    saints: [
      'Hieromartyr Blaise, Bishop of Sebaste',
      'St Demetrius of Priluki',
      'St Theodora the Empress',
    ],
  },
  '02-12': {
    rank: 4,
    saints: [
      'St Alexis, Metropolitan of Moscow',
      'St Meletius, Archbishop of Antioch',
      'New Martyr Christos the Gardener',
    ],
  },
  '02-13': {
    saints: [
      'St Martinian of Caesarea',
      'St Eulogius, Patriarch of Alexandria',
      'Apostles Aquila and Priscilla',
      'St Simeon the Myrrh-streamer of Serbia',
    ],
  },
  '02-14': {
    rank: 4,
    saints: ['St Cyril, Teacher of the Slavs', 'St Auxentius of Bithynia', 'St Maron of Syria'],
  },
  '02-15': {
    saints: [
      'Apostle Onesimus of the Seventy',
      'St Eusebius of Syria',
      'St Dalmatus of Siberia',
      'St Anthimus of Chios',
    ],
  },
  '02-16': { saints: ['Martyr Pamphilus and his companions'] },
  '02-17': {
    rank: 4,
    saints: [
      'Great Martyr Theodore the Recruit',
      'Hieromartyr Hermogenes, Patriarch of Moscow',
      'St Mariamne, sister of the Apostle Philip',
    ],
  },
  '02-18': {
    saints: [
      'St Leo the Great, Pope of Rome',
      'St Flavian the Confessor, Patriarch of Constantinople',
    ],
  },
  '02-19': { saints: ['Apostles Archippus and Philemon of the Seventy', 'St Philothea of Athens'] },
  '02-20': { saints: ['St Leo, Bishop of Catania', 'Thirty-four Martyrs of Valaam'] },
  '02-21': {
    saints: [
      'St Timothy of Symbola',
      'St Eustathius, Archbishop of Antioch',
      'St John Scholasticus, Patriarch of Constantinople',
      'St Zachariah, Patriarch of Jerusalem',
    ],
  },
  '02-22': {
    saints: [
      'Finding of the relics of the Martyrs at the Gate of Eugenius',
      'Sts Thalassius and Baradates of Syria',
    ],
  },
  '02-23': {
    saints: [
      'Hieromartyr Polycarp, Bishop of Smyrna',
      'St Gorgonia, sister of St Gregory the Theologian',
      'St Alexander the Unsleeping',
      'New Martyr Damian of Mount Athos',
    ],
  },
  '02-24': {
    rank: 4,
    fastException: 'oil',
    feasts: ['First and Second Finding of the Head of St John the Baptist'],
    saints: ['St Ethelbert, King of Kent'],
    readings: { 'St John the Baptist': ['2 Corinthians 4:6-15', 'Matthew 11:2-15'] },
  },
  '02-25': { saints: ['St Tarasius, Patriarch of Constantinople'] },
  '02-26': { saints: ['St Porphyrius, Bishop of Gaza'] },
  '02-27': {
    rank: 5,
    fastException: 'fish',
    saints: [
      'St Procopius the Confessor of Decapolis',
      'St Titus of the Kiev Caves',
      'St Stephen of Constantinople',
      'St Leander, Bishop of Seville',
    ],
  },
  '02-28': { saints: ['St Basil the Confessor', 'Blessed Nicholas of Pskov, Fool for Christ'] },
  '02-29': { saints: ['St John Cassian the Roman'] },
};
