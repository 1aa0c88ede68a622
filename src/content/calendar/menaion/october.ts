import type { CommemorationsByDate } from '../types';

export const OCTOBER: CommemorationsByDate = {
  '10-01': {
    rank: 6,
    fastException: 'fish',
    feasts: ['Protection of the Most Holy Theotokos'],
    saints: [
      'Apostle Ananias of the Seventy',
      'St Romanus the Melodist',
      'St Gregory the Choirmaster',
      'St Remigius, Bishop of Rheims',
    ],
    readings: { Protection: ['Hebrews 9:1-7', 'Luke 10:38-42, 11:27-28'] },
  },
  '10-02': {
    rank: 2,
    saints: [
      'Hieromartyr Cyprian and Martyrs Justina and Theoctistus',
      'Blessed Andrew of Constantinople, Fool for Christ',
      'St Cassian of Uglich',
    ],
  },
  '10-03': {
    rank: 2,
    saints: [
      'Hieromartyr Dionysius the Areopagite',
      'Martyrs Rusticus and Eleutherius',
      'St John the Chozebite, Bishop of Caesarea',
    ],
  },
  '10-04': {
    rank: 3,
    saints: [
      'Hieromartyr Hierotheus, Bishop of Athens',
      'Finding of the relics of Sts Gurias of Kazan and Barsanuphius of Tver',
      'Martyr Domnina and her daughters',
      'St Ammon of Egypt',
    ],
  },
  '10-05': {
    rank: 3,
    saints: [
      'Sts Peter, Alexis, Jonah, Philip and Hermogenes, Hierarchs of Moscow',
      'Martyr Charitina of Amisus',
      'St Eudocimus of Vatopedi',
      'St Methodia of Kimolos',
    ],
  },
  '10-06': { rank: 5, fastException: 'fish', saints: ['Apostle Thomas'] },
  '10-07': {
    rank: 2,
    saints: [
      'Martyrs Sergius and Bacchus',
      'Martyrs Julian and Caesarius',
      'Hieromartyr Polychronius',
      'Ninety-nine Fathers of Crete',
    ],
  },
  '10-08': { saints: ['St Pelagia the Penitent', 'St Thais the Penitent'] },
  '10-09': {
    rank: 5,
    fastException: 'fish',
    saints: [
      'Apostle James, son of Alphaeus',
      'Sts Andronicus and Athanasia',
      'Righteous Abraham and Lot',
      'St Stephen the Blind, Prince of Serbia',
    ],
  },
  '10-10': {
    saints: [
      'Martyrs Eulampius and Eulampia and their 200 companions',
      'St Ambrose of Optina',
      'St Bassian of Constantinople',
      'Blessed Andrew of Totma, Fool for Christ',
    ],
  },
  '10-11': {
    saints: [
      'Apostle Philip of the Seventy',
      'Synaxis of the Elders of Optina',
      'St Theophanes the Hymnographer',
      'St Ethelburga of Barking',
    ],
  },
  '10-12': { saints: ['Martyrs Probus, Tarachus and Andronicus', 'St Simeon the New Theologian'] },
  '10-13': {
    saints: [
      'Iveron Icon of the Theotokos',
      'Martyrs Carpus, Papylus, Agathodorus and Agathonica',
      'Martyr Benjamin the Deacon',
      'Martyr Florentius of Thessalonica',
      'Great Martyr Zlata of Meglen',
    ],
  },
  '10-14': {
    rank: 2,
    saints: [
      'St Paraskeva of Serbia',
      'Martyrs Nazarius, Gervase, Protase and Celsus',
      'St Cosmas the Hymnographer',
      'St Nicholas Sviatosha of the Kiev Caves',
    ],
  },
  '10-15': {
    saints: [
      'St Euthymius the New of Thessalonica',
      'Hieromartyr Lucian of Antioch',
      'St Sabinus, Bishop of Catania',
    ],
  },
  '10-16': { saints: ['Martyr Longinus the Centurion', 'St Gall, Enlightener of Switzerland'] },
  '10-17': {
    saints: [
      'Prophet Hosea',
      'Martyr Andrew of Crete',
      'Unmercenaries Cosmas and Damian of Cilicia',
    ],
  },
  '10-18': {
    rank: 4,
    feasts: ['Apostle and Evangelist Luke'],
    saints: ['Martyr Marinus of Anazarbus'],
    readings: { 'St Luke': ['Colossians 4:5-9, 14, 18', 'Luke 10:16-21'] },
  },
  '10-19': {
    rank: 2,
    saints: [
      'Prophet Joel',
      'Translation of the relics of St John of Rila',
      'Righteous John of Kronstadt',
      'Martyr Varus and his companions',
      'Hieromartyr Sadoth and his 128 companions',
    ],
  },
  '10-20': {
    rank: 2,
    saints: ['Great Martyr Artemius', 'St Matrona of Chios', 'St Gerasimus of Cephalonia'],
  },
  '10-21': {
    rank: 2,
    saints: [
      'St Hilarion the Great',
      'St Philotheus of Mount Athos',
      'New Martyr John of Monemvasia',
    ],
  },
  '10-22': {
    saints: [
      'Kazan Icon of the Theotokos',
      'St Abercius, Equal of the Apostles',
      'Seven Sleepers of Ephesus',
      'St Lot of Egypt',
    ],
  },
  '10-23': {
    rank: 3,
    feasts: ['Apostle James, Brother of the Lord'],
    saints: ['St Ignatius, Patriarch of Constantinople', 'St Macarius the Roman'],
    readings: { 'St James': ['Galatians 1:11-19', 'Matthew 13:54-58'] },
  },
  '10-24': {
    saints: ['Martyr Arethas and his companions', 'Icon of the Theotokos "Joy of All Who Sorrow"'],
  },
  '10-25': { saints: ['Martyrs Marcian and Martyrius the Notaries', 'Righteous Tabitha of Joppa'] },
  '10-26': {
    rank: 4,
    fastException: 'fish',
    feasts: ['Great Martyr Demetrius of Thessalonica'],
    readings: {
      'Earthquake of 740': ['Hebrews 12:6-13, 25-27', 'Matthew 8:23-27'],
      'St Demetrius': ['2 Timothy 2:1-10', 'John 15:17-16:2'],
    },
  },
  '10-27': {
    saints: [
      'Martyr Nestor of Thessalonica',
      'St Procla, wife of Pontius Pilate',
      'St Demetrius of Basarabov',
    ],
  },
  '10-28': {
    rank: 3,
    saints: [
      'Martyrs Terence and Neonilla and their children',
      'Great Martyr Paraskeva of Iconium',
      'Repose of St Job of Pochaev',
      'St Demetrius, Metropolitan of Rostov',
      'St Arsenius, Archbishop of Serbia',
      'Hieromartyr Cyriacus of Jerusalem',
    ],
  },
  '10-29': {
    rank: 3,
    saints: [
      'Martyr Anastasia the Roman',
      'St Abramius the Recluse and his niece St Mary',
      'St Abraham of Rostov',
    ],
  },
  '10-30': {
    saints: [
      'Hieromartyr Zenobius and his sister Martyr Zenobia',
      'Apostle Cleopas of the Seventy',
      'St Joseph I, Patriarch of Constantinople',
    ],
  },
  '10-31': {
    saints: [
      'Apostles Stachys, Apelles, Amplias, Urban, Narcissus and Aristobulus of the Seventy',
      'Hieromartyr John Kochurov',
      'New Martyr Nicholas of Chios',
    ],
    readings: { 'St John Kochurov': ['Hebrews 13:7-16', 'Luke 12:32-40', 'John 10:9-16'] },
  },
};
