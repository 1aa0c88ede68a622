import { ode, refrain, rubric, subheading, verses } from '../../blocks';
import {
  LORD_HAVE_MERCY_40,
  PENITENTIAL_TROPARIA,
  THEOTOKOS_REFRAIN,
  TRINITY_REFRAIN,
  TRISAGION_TO_LORDS_PRAYER,
} from '../../shared/common';
import { CAST_ME_NOT_AWAY, CREATE_A_CLEAN_HEART, GIVE_BACK_THE_JOY } from '../../shared/psalm50';
import { HYMN_TO_THE_THEOTOKOS } from '../../shared/seasonal';
import type { Prayer } from '../../types';

const FIRST_REFRAIN = refrain(CREATE_A_CLEAN_HEART);
const SECOND_REFRAIN = refrain(CAST_ME_NOT_AWAY);

export const COMMUNION_CANON: readonly Prayer[] = [
  {
    ...ode(
      1,
      'Come, ye people, let us sing a song to Christ God, Who parted the sea and guided the people whom He had led out of slavery in Egypt; for He hath been glorified.',
      [
        FIRST_REFRAIN,
        'May Thy holy Body and Thy precious Blood, O Lord of tender mercy, be to me the bread of life everlasting, and the healing of my manifold sicknesses.',
        SECOND_REFRAIN,
        'Wretched as I am, and stained with unseemly deeds, I am unworthy, O Christ, of the communion of Thy most pure Body and divine Blood: do Thou make me worthy of it.',
        THEOTOKOS_REFRAIN,
        '[Theotokion:] O blessed Bride of God, good soil that without the plough broughtest forth the Ear of wheat Who saveth the world, count me worthy to feed on Him and be saved.',
      ],
    ),
    subtitle: 'The canon for Holy Communion, tone 2',
  },
  ode(
    3,
    'Thou hast set me firm on the rock of faith, and hast opened wide my mouth against my enemies; for my spirit was glad when I sang: None is holy like our God, and none is righteous but Thee, O Lord.',
    [
      FIRST_REFRAIN,
      'Give me, O Christ, drops of tears to cleanse the stain of my heart, that being made clean, with a good conscience I may come in faith and fear, O Master, to the communion of Thy divine Gifts.',
      SECOND_REFRAIN,
      'May Thy most pure Body and divine Blood be to me for the remission of offences, for fellowship with the Holy Spirit and for life eternal, O Lover of mankind, and for the putting away of passions and sorrows.',
      THEOTOKOS_REFRAIN,
      "[Theotokion:] O most holy Table of the Bread of life, Who for mercy's sake came down from above and giveth new life to the world, count me also worthy now, unworthy as I am, to taste of Him with fear, and to live.",
    ],
  ),
  ode(
    4,
    'From the Virgin Thou hast come, no envoy and no angel, but Thyself, O Lord, made flesh, and hast saved me, the whole man. Therefore I call to Thee: Glory to Thy power, O Lord.',
    [
      FIRST_REFRAIN,
      'Having taken flesh for our sake, O Thou Who art rich in mercy, Thou didst will to be slain like a sheep for the sins of men; therefore I pray Thee, wipe away my sins also.',
      SECOND_REFRAIN,
      'Heal the wounds of my soul, O Lord, and hallow me wholly; and count me worthy, O Master, wretched as I am, to partake of Thy mystical and divine Supper.',
      THEOTOKOS_REFRAIN,
      '[Theotokion:] Win for me also, O Lady, the mercy of Him Who came from thy womb, and keep me, thy servant, unstained and blameless, that receiving the spiritual Pearl I may be hallowed.',
    ],
  ),
  ode(
    5,
    'O Lord, Giver of light and Creator of the ages, guide us in the light of Thy commandments; for besides Thee we know no other god.',
    [
      FIRST_REFRAIN,
      'As Thou didst foretell, O Christ, so let it be for Thy poor servant, and abide in me as Thou didst promise; for lo, I eat Thy divine Body and drink Thy Blood.',
      SECOND_REFRAIN,
      'O Word of God, and God, may the live coal of Thy Body bring light to me who am darkened, and Thy Blood bring cleansing to my stained soul.',
      THEOTOKOS_REFRAIN,
      '[Theotokion:] O Mary, Mother of God, precious dwelling of sweet fragrance, by thy prayers make me a chosen vessel, that I may partake of the hallowed Gifts of thy Son.',
    ],
  ),
  ode(
    6,
    'Wallowing in the abyss of sin, I call on the unsearchable abyss of Thy mercy: Bring me up out of corruption, O God.',
    [
      FIRST_REFRAIN,
      'Hallow my mind, my soul and my heart, O Saviour, and my body also; and count me worthy, O Master, to draw near without condemnation to the dread Mysteries.',
      SECOND_REFRAIN,
      'May I be parted from the passions, and have increase of Thy grace and steadfastness of life, by the communion of Thy holy Mysteries, O Christ.',
      THEOTOKOS_REFRAIN,
      '[Theotokion:] O God, holy Word of God, hallow me wholly, as I now come to Thy divine Mysteries, through the entreaties of Thy holy Mother.',
      subheading('Kontakion, tone 2'),
      'Despise me not, O Christ, as I now take the Bread, Thy Body, and Thy divine Blood. Wretched though I am, let not my partaking of Thy most pure and dread Mysteries be for my judgement, O Master, but let it be to me for life eternal and immortal.',
    ],
  ),
  ode(
    7,
    'The wise children would not serve the image of gold, but went of themselves into the flame and mocked the gods of the heathen. In the midst of the flame they cried out, and an angel shed dew upon them, saying: The prayer of your lips is already heard.',
    [
      FIRST_REFRAIN,
      'May the communion of Thine immortal Mysteries, O Christ, that wellspring of good things, be to me now light and life and freedom from passion; and may it win for me progress and increase in most divine virtue, O Thou Who alone art good, that I may glorify Thee.',
      SECOND_REFRAIN,
      'May I be delivered from passions and enemies, from distress and from every sorrow, as I now draw near with trembling, love and reverence, O Lover of mankind, to Thine immortal and divine Mysteries; and count me worthy to sing to Thee: Blessed art Thou, O Lord, the God of our fathers.',
      THEOTOKOS_REFRAIN,
      '[Theotokion:] O thou full of the grace of God, who beyond understanding didst bear Christ the Saviour, I thy servant pray thee now, the unclean praying to the pure: as I am about to draw near to the most pure Mysteries, cleanse me wholly from the stain of flesh and spirit.',
    ],
  ),
  ode(
    8,
    'God came down into the fiery furnace to the Hebrew youths, and changed the flame into dew: praise Him as Lord, ye His works, and exalt Him on high unto all ages.',
    [
      FIRST_REFRAIN,
      'Despairing though I am, count me also worthy now to be a sharer in Thy heavenly and dread and holy Mysteries, O Christ, and in Thy divine and mystical Supper, O God my Saviour.',
      SECOND_REFRAIN,
      'I have fled for shelter to Thy tender mercy, O Good One, and in fear I call to Thee: Abide in me, O Saviour, and let me, as Thou hast said, abide in Thee; for lo, taking courage from Thy mercy, I eat Thy Body and drink Thy Blood.',
      TRINITY_REFRAIN,
      '[To the Trinity:] I tremble as I receive the fire, lest I be burned up like wax and like grass. O dread mystery! O tender mercy of God! How is it that I, who am clay, partake of the divine Body and Blood, and am made incorruptible?',
    ],
  ),
  ode(
    9,
    'The Son of the Father Who hath no beginning, our God and Lord, hath taken flesh of the Virgin and appeared to us, to give light to what was darkened and to gather what was scattered. Therefore we magnify the Theotokos, whom all praise in song.',
    [
      FIRST_REFRAIN,
      'It is Christ: taste and see. The Lord, Who of old became like us for our sake, and once brought Himself as an offering to His Father, is ever slain, hallowing those who partake.',
      SECOND_REFRAIN,
      'May I be hallowed in soul and body, O Master; may I be enlightened, may I be saved, may I become Thy house by the communion of the sacred Mysteries, having Thee living within me with the Father and the Spirit, O Benefactor rich in mercy.',
      refrain(GIVE_BACK_THE_JOY),
      'May Thy Body and Thy most precious Blood be to me as fire and as light, O my Saviour, consuming the substance of sin, burning up the thorns of the passions, and enlightening me wholly, that I may worship Thy Godhead.',
      THEOTOKOS_REFRAIN,
      '[Theotokion:] God took flesh of thy pure blood; therefore every generation singeth of thee, O Lady, and the spiritual hosts glorify thee; for through thee they have plainly seen Him Who ruleth over all take on the nature of man.',
    ],
  ),
  {
    id: 'after-the-canon',
    title: 'After the canon',
    blocks: [
      HYMN_TO_THE_THEOTOKOS,
      ...TRISAGION_TO_LORDS_PRAYER,
      rubric(
        "Say the three troparia below (tone 6). On a Sunday, if you have the week's troparion of the Resurrection, say it instead.",
      ),
      ...PENITENTIAL_TROPARIA,
      LORD_HAVE_MERCY_40,
      rubric('Make as many bows as you wish. Then read these verses:'),
      ...verses(
        "Thou who wouldest eat the Master's Body, O man,",
        'Draw near with fear, lest thou be burned; for it is fire.',
        'And before thou drinkest the divine Blood in communion,',
        'First make thy peace with those who have grieved thee;',
        'Then take courage, and eat the mystical food.',
        'Before thou partakest of the dread Sacrifice,',
        'The life-giving Body of the Master,',
        'Pray in this manner, with trembling:',
      ),
    ],
  },
];
