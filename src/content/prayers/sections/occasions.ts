import { passage, rubric, subheading } from '../blocks';
import { JESUS_PRAYER, LORDS_PRAYER } from '../shared/common';
import { HYMN_TO_THE_THEOTOKOS, INVOCATION } from '../shared/seasonal';
import type { Prayer } from '../types';

const ST_EPHRAIM_PETITIONS = [
  'O Lord and Master of my life, give me not a spirit of idleness, despondency, love of power, and idle talk.',
  'But grant to me, Thy servant, a spirit of chastity, humility, patience and love.',
  'Yea, O Lord and King, grant me to see my own offences, and not to judge my brother; for blessed art Thou unto the ages of ages. Amen.',
];

export const OCCASIONS: readonly Prayer[] = [
  { id: 'jesus-prayer', title: 'The Jesus Prayer', blocks: [JESUS_PRAYER] },
  {
    id: 'before-meals',
    title: 'Before meals',
    blocks: [
      ...LORDS_PRAYER.blocks,
      rubric('Or:'),
      'The eyes of all look to Thee in hope, O Lord, and Thou givest them food in due season; Thou openest Thy generous hand, and fillest every living thing with Thy good will.',
    ],
  },
  {
    id: 'after-meals',
    title: 'After meals',
    blocks: [
      'We thank Thee, O Christ our God, that Thou hast filled us with Thine earthly blessings. Neither withhold from us Thy heavenly Kingdom; but as Thou camest into the midst of Thy disciples, O Saviour, giving them peace, so come to us and save us.',
    ],
  },
  {
    id: 'before-work',
    title: 'Before any work',
    blocks: [
      INVOCATION,
      'Give Thy blessing, O Lord, and help me, a sinner, to finish to Thy glory the work that I am beginning.',
      'O Lord Jesus Christ, only-begotten Son of Thy Father Who is without beginning, Thou hast said with Thy most pure lips: Without Me ye can do nothing. My Lord, O Lord, holding Thy words by faith in my soul and heart, I fall down before Thy goodness: help me, a sinner, to finish in Thee this work that I am beginning, in the name of the Father, and of the Son, and of the Holy Spirit, through the prayers of the Theotokos and of all Thy saints. Amen.',
    ],
  },
  {
    id: 'after-work',
    title: 'After work',
    blocks: [
      'Thou art the fullness of all good things, O my Christ: fill my soul with joy and gladness, and save me, for Thou alone art rich in mercy. O Lord, glory to Thee.',
      HYMN_TO_THE_THEOTOKOS,
    ],
  },
  {
    id: 'for-travellers',
    title: 'For those who travel',
    blocks: [
      subheading('Troparion, tone 2'),
      'O Christ, Who art the Way and the Truth, send now Thine angel as a companion to Thy servants, as once Thou didst to Tobias, to guard them, and for Thy glory to keep them unharmed by any evil and in all well-being, through the prayers of the Theotokos, O only Lover of mankind.',
      subheading('Kontakion, tone 2'),
      'O Saviour, Who didst journey with Luke and Cleopas to Emmaus, go now also with Thy servants who are about to travel, and deliver them from every evil that besetteth them; for as the Lover of mankind Thou canst do all that Thou wilt.',
      subheading('Prayer'),
      ...passage(
        'O Lord Jesus Christ our God, the true and living Way, Who wast pleased to go as a stranger into Egypt with Joseph, who was thought to be Thy father, and with Thy most pure Virgin Mother, and Who didst journey with Luke and Cleopas to Emmaus: now also we humbly pray Thee, O most holy Master, journey by Thy grace with these Thy servants.',
        'And as to Thy servant Tobias, send them a guardian angel and guide, to keep them and deliver them from every evil assault of enemies seen and unseen, to direct them in the fulfilling of Thy commandments, to bring them on their way in peace, well-being and health, and to lead them home again whole and untroubled. Grant them success in all their good purpose, that it may be pleasing to Thee and for Thy glory.',
        'For it is Thine to show mercy and to save us, and to Thee we send up glory, with Thy Father Who is without beginning, and with Thy most holy and good and life-giving Spirit, now and ever, and unto the ages of ages. Amen.',
      ),
    ],
  },
  {
    id: 'prosphora-and-holy-water',
    title: 'On taking prosphora and holy water',
    blocks: [
      'O Lord my God, may Thy holy gift, Thy holy prosphora and Thy holy water, be for the remission of my sins, for the enlightening of my mind, for the strengthening of my powers of soul and body, for the health of my soul and body, and for the subduing of my passions and infirmities, according to Thy boundless mercy, through the prayers of Thy most pure Mother and of all Thy saints. Amen.',
    ],
  },
  {
    id: 'st-ephraim',
    title: 'Prayer of St Ephraim the Syrian',
    subtitle: 'For Great Lent',
    blocks: [
      rubric(
        'Said on the weekdays of Great Lent. For a prostration, make the sign of the Cross, kneel and bow to the ground; if you cannot, bow as you are able.',
      ),
      ...ST_EPHRAIM_PETITIONS.map((petition) => `${petition} [Prostration.]`),
      'O God, cleanse me, a sinner. [Twelve times, each with a bow.]',
      rubric('Then say the whole prayer again, with one prostration at the end:'),
      `${ST_EPHRAIM_PETITIONS.join(' ')} [Prostration.]`,
    ],
  },
  {
    id: 'before-confession',
    title: 'Before confession',
    blocks: passage(
      'O God and Lord of all, Who hast authority over every breath and soul, and alone art able to heal me: hear my supplication, wretched as I am, and by the descent of Thine all-holy and life-giving Spirit slay and destroy the serpent that nesteth within me. And count me worthy, poor as I am and bare of every virtue, to fall with tears at the feet of my holy spiritual father; and draw his holy soul to pity, that he may show me mercy.',
      'And put in my heart, O Lord, humility and good thoughts, such as befit a sinner who hath consented to repent before Thee; and forsake not utterly this lone soul, which hath been joined to Thee and hath confessed Thee, and hath chosen and preferred Thee above all the world. For Thou knowest, O Lord, that I desire to be saved, even though my evil habit standeth in the way; but with Thee, O Master, all things are possible that are impossible for man. Amen.',
    ),
  },
];
