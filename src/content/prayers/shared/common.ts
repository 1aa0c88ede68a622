import { refrain } from '../blocks';
import type { Block, Prayer } from '../types';

export const IN_THE_NAME =
  'In the name of the Father, and of the Son, and of the Holy Spirit. Amen.';

export const THROUGH_THE_PRAYERS =
  'Through the prayers of our holy fathers, O Lord Jesus Christ our God, have mercy on us. Amen.';

export const DISMISSAL =
  'O Lord Jesus Christ, Son of God, for the sake of the prayers of Thy most pure Mother, of our venerable and God-bearing fathers, and of all the saints, have mercy on us. Amen.';

export const JESUS_PRAYER = 'Lord Jesus Christ, Son of God, have mercy on me, a sinner.';

export const GLORY = refrain('Glory to the Father, and to the Son, and to the Holy Spirit.');

export const BOTH_NOW = refrain('Both now and ever, and unto the ages of ages. Amen.');

export const GLORY_BOTH_NOW = refrain(
  'Glory to the Father, and to the Son, and to the Holy Spirit, both now and ever, and unto the ages of ages. Amen.',
);

export const LORD_HAVE_MERCY_3 = refrain('Lord, have mercy. [Three times.]');

export const LORD_HAVE_MERCY_12 = refrain('Lord, have mercy. [Twelve times.]');

export const LORD_HAVE_MERCY_40 = refrain('Lord, have mercy. [Forty times.]');

export const THEOTOKOS_REFRAIN = refrain('Most holy Theotokos, save us.');

export const TRINITY_REFRAIN = refrain('Most holy Trinity, our God, glory to Thee.');

export const TRISAGION: Prayer = {
  id: 'trisagion',
  title: 'The Trisagion',
  blocks: [
    'Holy God, Holy Mighty, Holy Immortal, have mercy on us. [Three times, each with the sign of the Cross and a bow from the waist.]',
    GLORY_BOTH_NOW,
  ],
};

export const MOST_HOLY_TRINITY: Prayer = {
  id: 'most-holy-trinity',
  title: 'To the Holy Trinity',
  blocks: [
    "O most holy Trinity, have mercy on us. O Lord, cleanse us from our sins. O Master, pardon our iniquities. O Holy One, visit and heal our infirmities, for Thy name's sake.",
    LORD_HAVE_MERCY_3,
    GLORY_BOTH_NOW,
  ],
};

export const LORDS_PRAYER: Prayer = {
  id: 'lords-prayer',
  title: 'The Lord’s Prayer',
  blocks: [
    'Our Father, Who art in the heavens, hallowed be Thy name. Thy Kingdom come, Thy will be done, on earth as it is in heaven. Give us this day our daily bread, and forgive us our debts, as we forgive our debtors; and lead us not into temptation, but deliver us from the evil one.',
  ],
};

export const TRISAGION_TO_LORDS_PRAYER: readonly Block[] = [
  ...TRISAGION.blocks,
  ...MOST_HOLY_TRINITY.blocks,
  ...LORDS_PRAYER.blocks,
];

export const COME_LET_US_WORSHIP: readonly Block[] = [
  'Come, let us worship God our King. [Bow.]',
  'Come, let us worship and fall down before Christ, our King and God. [Bow.]',
  'Come, let us worship and fall down before Christ Himself, our King and our God. [Bow.]',
];

export const PENITENTIAL_TROPARIA: readonly Block[] = [
  'Have mercy on us, O Lord, have mercy on us; for we sinners, finding no answer to make for ourselves, bring this prayer to Thee as our Master: have mercy on us.',
  GLORY,
  'Lord, have mercy on us, for in Thee have we put our trust. Be not exceedingly angry with us, nor call our iniquities to mind, but look on us even now in Thy tender mercy, and deliver us from our enemies. For Thou art our God, and we are Thy people; we are all the work of Thy hands, and on Thy name we call.',
  BOTH_NOW,
  'Open to us the doors of mercy, O blessed Theotokos, that we who hope in thee may not perish, but through thee be delivered from troubles; for thou art the salvation of the Christian people.',
];
