import type { CommemorationsByDate } from '../types';

export const SEPTEMBER: CommemorationsByDate = {
  '09-01': {
    rank: 4,
    fastException: 'oil',
    feasts: ['Church New Year'],
    saints: [
      'St Simeon the Stylite',
      'Righteous Joshua, son of Nun',
      'St Meletius the Younger',
      'New Martyr Angelis',
    ],
    readings: {
      'Church New Year': ['1 Timothy 2:1-7', 'Luke 4:16-22'],
      'St Simeon': ['Colossians 3:12-16', 'Matthew 11:27-30'],
    },
  },
  '09-02': {
    saints: [
      'Martyr Mamas and his parents Theodotus and Rufina',
      'St John the Faster, Patriarch of Constantinople',
      'Sts Anthony and Theodosius of the Kiev Caves',
    ],
  },
  '09-03': {
    saints: [
      'Hieromartyr Anthimus, Bishop of Nicomedia',
      'St Theoctistus of Palestine',
      'St Phoebe the Deaconess',
      'Martyr Basilissa of Nicomedia',
      'St Joannicius, Patriarch of Serbia',
    ],
  },
  '09-04': {
    saints: [
      'Hieromartyr Babylas, Bishop of Antioch',
      'Prophet Moses the God-seer',
      'Martyr Hermione, daughter of the Apostle Philip',
      'St Anthimus the Blind',
    ],
  },
  '09-05': {
    rank: 2,
    saints: [
      'Prophet Zachariah and Righteous Elizabeth',
      'Hieromartyr Athanasius of Brest',
      'Martyrs Urban, Theodore, Medimnus and their companions',
    ],
  },
  '09-06': { rank: 2, saints: ['Miracle of the Archangel Michael at Colossae'] },
  '09-07': {
    rank: 3,
    feasts: ['Forefeast of the Nativity of the Theotokos'],
    saints: [
      'Martyr Sozon of Cilicia',
      'St John, Archbishop of Novgorod',
      'Apostles Evodus and Onesiphorus of the Seventy',
      'St Cassiane the Hymnographer',
    ],
  },
  '09-08': {
    rank: 7,
    fastException: 'fish',
    feasts: ['Nativity of the Most Holy Theotokos'],
    saints: ['St Serapion of Pskov', 'New Martyr Athanasius of Thessalonica'],
    readings: { Theotokos: ['Philippians 2:5-11', 'Luke 10:38-42, 11:27-28'] },
  },
  '09-09': {
    rank: 3,
    saints: [
      'Righteous Joachim and Anna',
      'St Joseph of Volotsk',
      'Martyr Severian of Sebaste',
      'Fathers of the Third Ecumenical Council',
      'St Ciaran of Clonmacnoise',
    ],
  },
  '09-10': { saints: ['Martyrs Menodora, Metrodora and Nymphodora', 'St Pulcheria the Empress'] },
  '09-11': {
    rank: 4,
    saints: [
      'St Theodora of Alexandria',
      'Translation of the relics of Sts Sergius and Herman of Valaam',
      'St Euphrosynus the Cook',
      'St Paphnutius the Confessor',
    ],
  },
  '09-12': {
    fastException: 'oil',
    feasts: ['Leavetaking of the Nativity of the Theotokos'],
    saints: [
      'Hieromartyr Autonomus',
      'Martyr Julian of Galatia',
      'Hieromartyr Theodore of Alexandria',
      'St Athanasius of Vysotsk',
    ],
    readings: { Theotokos: ['Philippians 2:5-11', 'Luke 10:38-42, 11:27-28'] },
  },
  '09-13': {
    rank: 3,
    fastException: 'oil',
    feasts: [
      'Dedication of the Church of the Resurrection in Jerusalem',
      'Forefeast of the Elevation',
    ],
    saints: [
      'Hieromartyr Cornelius the Centurion',
      'Great Martyr Ketevan, Queen of Georgia',
      'St Hierotheus of Iveron',
    ],
    readings: { Dedication: ['Hebrews 3:1-4', 'Matthew 16:13-18'] },
  },
  '09-14': {
    rank: 8,
    fastException: 'oil',
    feasts: ['Elevation of the Precious Cross'],
    saints: ['St Placilla the Empress', 'New Martyr Macarius of Thessalonica'],
    readings: { Elevation: ['1 Corinthians 1:18-24', 'John 19:6-11, 13-20, 25-28, 30-35'] },
  },
  '09-15': {
    rank: 2,
    saints: [
      'Great Martyr Nicetas the Goth',
      'Martyr Porphyrius the Actor',
      'St Philotheus the Priest',
      'St Bessarion, Archbishop of Larissa',
    ],
  },
  '09-16': {
    rank: 2,
    saints: [
      'Great Martyr Euphemia the All-praised',
      'Martyr Sebastiana',
      'Martyr Melitina',
      'St Dorotheus the Hermit',
      'St Ninian, Enlightener of Scotland',
    ],
  },
  '09-17': {
    saints: [
      'Martyr Sophia and her daughters Faith, Hope and Love',
      'Hieromartyr Lambert, Bishop of Maastricht',
    ],
  },
  '09-18': { saints: ['St Eumenius, Bishop of Gortyna', 'Martyr Ariadne of Phrygia'] },
  '09-19': {
    rank: 3,
    saints: [
      'Martyrs Trophimus, Sabbatius and Dorymedon',
      'St Theodore, Prince of Smolensk, and his sons David and Constantine',
      'St Theodore, Archbishop of Canterbury',
      'Martyr Zosimas the Hermit',
    ],
  },
  '09-20': {
    rank: 3,
    saints: [
      'Great Martyr Eustathius, his wife Theopiste and their sons',
      'Martyrs Michael and Theodore of Chernigov',
      'Martyrs Hypatius and Andrew',
    ],
  },
  '09-21': {
    rank: 4,
    feasts: ['Leavetaking of the Elevation'],
    saints: [
      'Apostle Quadratus of the Seventy',
      'Finding of the relics of St Demetrius, Metropolitan of Rostov',
      'Prophet Jonah',
      'St Joseph of Zaonikiev',
    ],
  },
  '09-22': { rank: 2, saints: ['Hieromartyr Phocas, Bishop of Sinope', 'St Cosmas of Zographou'] },
  '09-23': {
    rank: 3,
    fastException: 'oil',
    feasts: ['Conception of St John the Baptist'],
    saints: [
      'Sts Xanthippe and Polyxena',
      'Martyr Iraida of Alexandria',
      'New Martyr John of Epirus',
    ],
    readings: { 'St John the Baptist': ['Galatians 4:22-31', 'Luke 1:5-25'] },
  },
  '09-24': {
    rank: 4,
    fastException: 'fish',
    saints: [
      'First Martyr Thecla, Equal of the Apostles',
      'New Martyrs Juvenaly and Peter the Aleut of Alaska',
      'St Coprius of Palestine',
      'St Stephen the First-crowned, King of Serbia',
    ],
    readings: { 'Martyrs of Alaska': ['Romans 8:28-39', 'Luke 21:12-19'] },
  },
  '09-25': {
    rank: 4,
    fastException: 'fish',
    feasts: ['Repose of St Sergius of Radonezh'],
    saints: [
      'St Euphrosyne of Alexandria',
      'Martyr Paphnutius and his 546 companions',
      'St Dosithea of the Kiev Caves',
    ],
    readings: { 'St Sergius': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '09-26': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Repose of the Apostle and Evangelist John the Theologian'],
    readings: { 'St John': ['1 John 4:12-19', 'John 19:25-27, 21:24-25'] },
  },
  '09-27': {
    rank: 3,
    saints: [
      'Martyr Callistratus and his companions',
      'St Sabbatius of Solovki',
      'Apostles Mark, Aristarchus and Zenas of the Seventy',
      'New Martyr Aquilina',
    ],
  },
  '09-28': {
    rank: 4,
    fastException: 'oil',
    feasts: ['St Chariton the Confessor'],
    saints: ['Prophet Baruch', 'Martyr Wenceslas, Prince of the Czechs'],
    readings: { 'St Chariton': ['2 Corinthians 4:6-15', 'Luke 6:17-23'] },
  },
  '09-29': {
    rank: 2,
    saints: [
      'St Cyriacus the Hermit',
      'St Theophanes the Merciful of Gaza',
      'Martyr Dada and his companions',
      'St Cyprian of Ustiug',
    ],
  },
  '09-30': {
    rank: 3,
    saints: [
      'Hieromartyr Gregory, Enlightener of Armenia',
      'St Gregory of Pelshma',
      'St Michael, first Metropolitan of Kiev',
    ],
  },
};
