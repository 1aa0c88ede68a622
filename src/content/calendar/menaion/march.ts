import type { CommemorationsByDate } from '../types';

export const MARCH: CommemorationsByDate = {
  '03-01': { saints: ['Martyr Eudocia of Heliopolis', 'St David, Bishop of Menevia in Wales'] },
  '03-02': {
    rank: 3,
    saints: [
      'Hieromartyr Theodotus, Bishop of Cyrenia',
      'St Arsenius, Bishop of Tver',
      'Martyr Euthalia of Sicily',
      '440 Martyrs of Lombardy',
    ],
  },
  '03-03': { saints: ['Martyrs Eutropius, Cleonicus and Basiliscus'] },
  '03-04': {
    rank: 4,
    saints: [
      'St Gerasimus of the Jordan',
      'St Daniel, Prince of Moscow',
      'Martyrs Paul and Juliana',
      'St James the Faster',
    ],
  },
  '03-05': {
    saints: [
      'Martyr Conon of Isauria',
      'Martyr Conon the Gardener',
      'Martyr Eulogius of Palestine',
      'St Mark the Ascetic',
    ],
  },
  '03-06': {
    saints: ['Forty-two Martyrs of Amorium', 'Finding of the Precious Cross by St Helen'],
  },
  '03-07': { saints: ['Seven Hieromartyrs of Cherson', 'St Paul the Simple'] },
  '03-08': {
    saints: [
      'St Theophylact, Bishop of Nicomedia',
      'Hieromartyr Theodoretus of Antioch',
      'St Dometius',
      'St Felix, Enlightener of East Anglia',
    ],
  },
  '03-09': {
    rank: 4,
    fastException: 'oil',
    feasts: ['Forty Martyrs of Sebaste'],
    saints: ['St Caesarius, brother of St Gregory the Theologian'],
    readings: { 'Forty Martyrs': ['Hebrews 12:1-10', 'Matthew 20:1-16'] },
  },
  '03-10': {
    saints: [
      'Martyr Quadratus of Corinth and his companions',
      'St Anastasia the Patrician',
      'New Martyr Michael of Thessalonica',
    ],
  },
  '03-11': {
    rank: 3,
    saints: [
      'St Sophronius, Patriarch of Jerusalem',
      'St Euthymius, Archbishop of Novgorod',
      'Hieromartyr Pionius of Smyrna',
      'St John Moschus',
    ],
  },
  '03-12': {
    saints: [
      'St Theophanes the Confessor',
      'St Gregory the Dialogist, Pope of Rome',
      'St Simeon the New Theologian',
      'Righteous Phinehas',
    ],
  },
  '03-13': {
    saints: [
      'Translation of the relics of St Nicephorus, Patriarch of Constantinople',
      'Martyr Christina of Persia',
    ],
  },
  '03-14': { saints: ['St Benedict of Nursia', 'St Theognostus, Metropolitan of Kiev'] },
  '03-15': { saints: ['Martyr Agapius and his seven companions', 'Hieromartyr Alexander of Side'] },
  '03-16': {
    saints: [
      'Martyr Sabinus of Egypt',
      'Apostle Aristobulus of the Seventy',
      'Martyr Julian of Anazarbus',
      'St Christodoulos of Patmos',
    ],
  },
  '03-17': {
    rank: 3,
    saints: [
      'St Alexis the Man of God',
      'St Macarius of Kalyazin',
      'St Patrick, Enlightener of Ireland',
      'Martyr Marinus',
    ],
  },
  '03-18': { rank: 2, saints: ['St Cyril, Archbishop of Jerusalem', 'St Aninas the Wonderworker'] },
  '03-19': { saints: ['Martyrs Chrysanthus and Daria'] },
  '03-20': {
    saints: [
      'Fathers slain at the Monastery of St Sabbas',
      'Martyr Photini the Samaritan Woman',
      'St Cuthbert, Bishop of Lindisfarne',
      'New Martyr Myron of Crete',
    ],
  },
  '03-21': {
    saints: [
      'St James the Confessor, Bishop of Catania',
      'St Thomas, Patriarch of Constantinople',
      'St Serapion of Egypt',
    ],
  },
  '03-22': {
    saints: [
      'Hieromartyr Basil of Ancyra',
      'Martyr Drosida of Antioch and five nuns',
      'Martyrs Callinica and Basilissa',
    ],
  },
  '03-23': { saints: ['Hieromartyr Nikon and his 199 disciples'] },
  '03-24': {
    rank: 2,
    fastException: 'oil',
    feasts: ['Forefeast of the Annunciation'],
    saints: ['St Zachariah the Recluse', 'St Artemon, Bishop of Seleucia'],
  },
  '03-25': {
    rank: 7,
    fastException: 'fish',
    feasts: ['Annunciation of the Most Holy Theotokos'],
    readings: { Annunciation: ['Hebrews 2:11-18', 'Luke 1:24-38'] },
  },
  '03-26': {
    rank: 3,
    fastException: 'oil',
    feasts: ['Synaxis of the Archangel Gabriel', 'Leavetaking of the Annunciation'],
    saints: ['Twenty-six Martyrs of the Crimea'],
    readings: { Annunciation: ['Hebrews 2:11-18', 'Luke 1:24-38'] },
  },
  '03-27': { saints: ['Martyr Matrona of Thessalonica'] },
  '03-28': { saints: ['St Hilarion the New', 'St Stephen the Wonderworker'] },
  '03-29': {
    saints: [
      'Hieromartyr Mark, Bishop of Arethusa',
      'St John the Hermit of Egypt',
      'St Eustathius the Confessor, Bishop in Bithynia',
    ],
  },
  '03-30': { saints: ['St John Climacus of Sinai'] },
  '03-31': {
    rank: 4,
    fastException: 'oil',
    feasts: ['Repose of St Innocent, Apostle to America'],
    saints: [
      'Hieromartyr Hypatius, Bishop of Gangra',
      'St Jonah, Metropolitan of Moscow',
      'St Acacius the Confessor',
    ],
    readings: { 'St Innocent': ['Hebrews 7:26-8:2', 'John 10:9-16'] },
  },
};
