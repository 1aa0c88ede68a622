import type { CommemorationsByDate } from '../types';

export const JULY: CommemorationsByDate = {
  '07-01': { rank: 2, saints: ['Unmercenaries Cosmas and Damian of Rome'] },
  '07-02': {
    rank: 3,
    saints: [
      'Placing of the Robe of the Theotokos at Blachernae',
      'St Juvenal, Patriarch of Jerusalem',
      'Hieromartyr Juvenaly of Alaska',
    ],
  },
  '07-03': {
    rank: 4,
    saints: [
      'Translation of the relics of Hieromartyr Philip, Metropolitan of Moscow',
      'Martyr Hyacinth of Caesarea',
      'St Anatolius, Patriarch of Constantinople',
      'St Isaiah the Solitary',
    ],
  },
  '07-04': {
    saints: [
      'St Andrew, Archbishop of Crete',
      'St Martha, mother of St Simeon the Stylite',
      'St Andrew Rublev the Iconographer',
    ],
  },
  '07-05': {
    rank: 4,
    fastException: 'fish',
    saints: [
      'Finding of the relics of St Sergius of Radonezh',
      'St Athanasius of Mount Athos',
      'St Lampadus the Wonderworker',
    ],
    readings: { 'Sts Sergius and Athanasius': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '07-06': { saints: ['St Sisoes the Great', 'Martyrs Marinus, Martha and their companions'] },
  '07-07': { saints: ['St Thomas of Mount Maleon', 'Martyr Kyriake of Nicomedia'] },
  '07-08': {
    rank: 2,
    saints: [
      'Kazan Icon of the Theotokos',
      'Great Martyr Procopius',
      'Blessed Procopius of Ustiug, Fool for Christ',
      'St Theophilus the Myrrh-streamer',
    ],
  },
  '07-09': { saints: ['Hieromartyr Pancratius, Bishop of Taormina', 'St Patermuthius of Egypt'] },
  '07-10': {
    rank: 4,
    feasts: ['St Anthony of the Kiev Caves'],
    saints: [
      'Placing of the Robe of the Lord in Moscow',
      'Forty-five Martyrs of Nicopolis',
      'Hieromartyr Joseph of Damascus and his companions',
    ],
    readings: { 'St Anthony': ['Galatians 5:22-6:2', 'Matthew 4:25-5:12'] },
  },
  '07-11': {
    rank: 2,
    saints: [
      'St Olga, Princess of Kiev, Equal of the Apostles',
      'Great Martyr Euphemia',
      'New Martyrs Nicodemus and Nectarius',
    ],
  },
  '07-12': {
    saints: [
      'Martyrs Proclus and Hilary of Ancyra',
      'St Michael Maleinus',
      'St Veronica, healed by the Saviour',
    ],
  },
  '07-13': {
    rank: 2,
    saints: [
      'Synaxis of the Archangel Gabriel',
      'St Stephen of the Monastery of St Sabbas',
      'St Julian, Bishop of Le Mans',
      'Martyr Golinduc of Persia',
    ],
  },
  '07-14': {
    rank: 2,
    saints: [
      'Apostle Aquila of the Seventy and St Priscilla',
      'St Nicodemus of the Holy Mountain',
      'Martyr Justus of Rome',
      'St Joseph, Archbishop of Thessalonica',
    ],
  },
  '07-15': {
    rank: 5,
    fastException: 'fish',
    feasts: ['St Vladimir, Prince of Kiev, Equal of the Apostles'],
    saints: ['Martyrs Cyricus and Julitta'],
    readings: { 'St Vladimir': ['Galatians 1:11-19', 'John 10:1-9'] },
  },
  '07-16': { saints: ['Hieromartyr Athenogenes and his disciples', 'Martyr Julia of Carthage'] },
  '07-17': { rank: 4, saints: ['Great Martyr Marina'] },
  '07-18': { saints: ['Martyr Emilian of Silistra', 'St Pambo of Egypt'] },
  '07-19': {
    rank: 4,
    feasts: ['Finding of the relics of St Seraphim of Sarov'],
    saints: [
      'St Macrina, sister of St Basil the Great',
      'St Dius of Constantinople',
      'St Theodore, Bishop of Edessa',
    ],
    readings: { 'St Seraphim': ['Galatians 5:22-6:2', 'Luke 6:17-23'] },
  },
  '07-20': {
    rank: 5,
    fastException: 'fish',
    feasts: ['Prophet Elijah'],
    readings: { 'Prophet Elijah': ['James 5:10-20', 'Luke 4:22-30'] },
  },
  '07-21': { saints: ['Prophet Ezekiel', 'Sts Simeon, Fool for Christ, and John of Emesa'] },
  '07-22': {
    rank: 2,
    saints: ['Myrrh-bearer Mary Magdalene, Equal of the Apostles', 'Martyr Marcella of Chios'],
  },
  '07-23': {
    saints: [
      'Pochaev Icon of the Theotokos',
      'Martyrs Trophimus, Theophilus and their companions',
      'Hieromartyr Apollinaris, Bishop of Ravenna',
    ],
  },
  '07-24': {
    rank: 4,
    feasts: ['Passion-bearers Boris and Gleb'],
    saints: ['Martyr Christina of Tyre'],
    readings: { 'Sts Boris and Gleb': ['Romans 8:28-39', 'John 15:17-16:2'] },
  },
  '07-25': {
    rank: 3,
    saints: [
      'Dormition of Righteous Anna, mother of the Theotokos',
      'St Olympias the Deaconess',
      'Fathers of the Fifth Ecumenical Council',
    ],
    readings: { 'St Anna': ['Galatians 4:22-31', 'Luke 8:16-21'] },
  },
  '07-26': {
    rank: 4,
    fastException: 'fish',
    feasts: ['St Jacob Netsvetov, Enlightener of Alaska'],
    saints: [
      'Hieromartyrs Hermolaus, Hermippus and Hermocrates',
      'Martyr Paraskeva of Rome',
      'St Moses the Hungarian',
    ],
    readings: { 'St Jacob': ['Philippians 3:7-14', 'Mark 10:29-31, 42-45'] },
  },
  '07-27': {
    rank: 2,
    feasts: ['Great Martyr and Healer Panteleimon'],
    saints: [
      'St Clement, Archbishop of Ohrid',
      'Blessed Nicholas of Novgorod, Fool for Christ',
      'St Anthusa the Confessor',
    ],
    readings: { 'St Panteleimon': ['2 Timothy 2:1-10', 'John 15:17-16:2'] },
  },
  '07-28': {
    saints: [
      'Smolensk Icon of the Theotokos',
      'Apostles Prochorus, Nicanor, Timon and Parmenas of the Seventy',
      'St Paul of Xeropotamou',
      'St Irene of Chrysovalantou',
    ],
  },
  '07-29': { saints: ['Martyr Callinicus of Gangra', 'Martyr Seraphima'] },
  '07-30': {
    saints: [
      'Apostles Silas, Silvanus, Crescens, Epenetus and Andronicus of the Seventy',
      'Hieromartyr Polychronius, Bishop of Babylon',
      'St Angelina of Serbia',
    ],
  },
  '07-31': {
    rank: 2,
    feasts: ['Forefeast of the Procession of the Cross'],
    saints: ['Righteous Eudocimus of Cappadocia', 'Righteous Joseph of Arimathea'],
  },
};
