import { passage, rubric, subheading } from '../blocks';
import {
  BOTH_NOW,
  GLORY,
  GLORY_BOTH_NOW,
  LORD_HAVE_MERCY_12,
  TRISAGION_TO_LORDS_PRAYER,
} from '../shared/common';
import { PASCHAL_OPENING } from '../shared/seasonal';
import { ADVOCATE_OF_CHRISTIANS, MORE_HONOURABLE } from '../shared/theotokos';
import type { Prayer } from '../types';

const THEOTOKION = `[Theotokion:] ${ADVOCATE_OF_CHRISTIANS}`;

export const AFTER_COMMUNION: readonly Prayer[] = [
  {
    id: 'prayer-1',
    title: 'First prayer',
    subtitle: 'Of thanksgiving',
    blocks: [
      PASCHAL_OPENING,
      'Glory to Thee, O God. Glory to Thee, O God. Glory to Thee, O God.',
      ...passage(
        'I thank Thee, O Lord my God, that Thou hast not thrust me away, a sinner, but hast counted me worthy to be a sharer in Thy holy things. I thank Thee that Thou hast granted me, the unworthy, to partake of Thy most pure and heavenly Gifts.',
        'And now, O Master, Lover of mankind, Who for our sake didst die and rise again, and hast given us these dread and life-giving Mysteries for the good and the hallowing of our souls and bodies, grant that to me also they may be for the healing of soul and body, for the driving away of every adversary, for the enlightening of the eyes of my heart, for peace among the powers of my soul, for faith that is not put to shame, for love without pretence, for fullness of wisdom, for the keeping of Thy commandments, for the increase of Thy divine grace, and for the gaining of Thy Kingdom;',
        'That being kept by them in Thy holiness, I may always remember Thy grace, and live no longer for myself, but for Thee, our Master and Benefactor. And so, when I have gone from this life in the hope of life eternal, may I come to the everlasting rest, where the voice of those who keep the feast is never silent, and the delight of those who behold the unutterable beauty of Thy face hath no end. For Thou art the true desire and the unutterable gladness of those who love Thee, O Christ our God, and of Thee all creation singeth unto the ages. Amen.',
      ),
    ],
  },
  {
    id: 'prayer-2',
    title: 'Second prayer',
    subtitle: 'Of St Basil the Great',
    blocks: passage(
      'O Master, Christ God, King of the ages and Maker of all, I thank Thee for all the good things Thou hast given me, and for the communion of Thy most pure and life-giving Mysteries. I pray Thee, therefore, O Good One and Lover of mankind: keep me beneath Thy shelter and in the shadow of Thy wings; and grant me, even to my last breath, to partake worthily of Thy holy things with a pure conscience, for the remission of sins and for life eternal.',
      'For Thou art the Bread of life, the Wellspring of holiness, the Giver of good things, and to Thee we send up glory, with the Father and the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-3',
    title: 'Third prayer',
    subtitle: 'Of St Symeon Metaphrastes',
    blocks: passage(
      'Thou Who of Thine own will hast given me Thy flesh for food, Who art a fire and burnest the unworthy, burn me not, O my Maker; but rather pass into my members, into all my joints, into my inmost parts, into my heart. Burn up the thorns of all my offences. Cleanse my soul; hallow my thoughts. Make firm my joints, and my bones with them. Give light to my five simple senses. Nail me wholly to the fear of Thee.',
      'Ever shelter me, guard me, and keep me from every deed and word that corrupteth the soul. Cleanse me, wash me and adorn me; make me good, give me understanding, and enlighten me. Show me to be a dwelling of Thy Spirit alone, and no longer a dwelling of sin; that when Communion hath entered and made me Thy house, every evildoer and every passion may flee from me as from fire.',
      'As my intercessors I bring Thee all the saints, the leaders of the bodiless ranks, Thy Forerunner, the wise apostles, and with them Thine unstained and pure Mother. Receive their entreaties, O my Christ, in Thy tender mercy, and make Thy servant a child of light. For Thou alone, O Good One, art the hallowing and the brightness of our souls; and to Thee, as is fitting for our God and Master, we all send up glory every day.',
    ),
  },
  {
    id: 'prayer-4',
    title: 'Fourth prayer',
    blocks: [
      'May Thy holy Body, O Lord Jesus Christ our God, be to me for life eternal, and Thy precious Blood for the remission of sins; and may this thanksgiving be to me for joy, health and gladness. And at Thy dread second coming count me, a sinner, worthy to stand at the right hand of Thy glory, through the prayers of Thy most pure Mother and of all the saints.',
    ],
  },
  {
    id: 'prayer-5',
    title: 'Fifth prayer',
    subtitle: 'To the Most Holy Theotokos',
    blocks: passage(
      'O most holy Lady Theotokos, light of my darkened soul, my hope, my shelter, my refuge, my comfort and my joy, I thank thee that thou hast granted me, the unworthy, to be a partaker of the most pure Body and precious Blood of thy Son. Thou who didst bear the true Light, give light to the spiritual eyes of my heart. Thou who didst bear the Wellspring of immortality, give life to me, whom sin hath slain.',
      'O tender-hearted Mother of the merciful God, have mercy on me, and give me compunction and contrition in my heart, and humility in my mind, and call back my thoughts when they are led captive. Count me worthy, to my last breath, to receive without condemnation the hallowing of the most pure Mysteries, for the healing of soul and body. And give me tears of repentance and confession, that I may sing of thee and glorify thee all the days of my life; for blessed art thou, and greatly glorified, unto the ages. Amen.',
    ),
  },
  {
    id: 'song-of-simeon',
    title: 'The song of St Simeon',
    blocks: [
      'Now, O Master, Thou lettest Thy servant go in peace, according to Thy word; for my eyes have seen Thy salvation, which Thou hast made ready before the face of all peoples: a light for revelation to the nations, and the glory of Thy people Israel.',
      ...TRISAGION_TO_LORDS_PRAYER,
    ],
  },
  {
    id: 'st-john-chrysostom',
    title: 'To St John Chrysostom',
    blocks: [
      rubric(
        'Read only the hymns for the Liturgy you attended, then go on to the closing prayers. On most days it is the Liturgy of St John Chrysostom:',
      ),
      subheading('Troparion, tone 8'),
      'The grace that shone from thy mouth like the brightness of fire hath given light to the whole earth. It hath won for the world the treasures of freedom from avarice, and hath shown us the height of humility. As thou instructest us by thy words, O father John Chrysostom, entreat the Word, Christ God, that our souls may be saved.',
      subheading('Kontakion, tone 6'),
      GLORY,
      'From heaven thou didst receive divine grace, and with thy lips thou teachest all to worship one God in Trinity. O John Chrysostom, all-blessed and venerable, we rightly praise thee; for thou art our guide, making plain the things of God.',
      BOTH_NOW,
      THEOTOKION,
    ],
  },
  {
    id: 'st-basil',
    title: 'To St Basil the Great',
    blocks: [
      rubric(
        'After the Liturgy of St Basil, served on the Sundays of Great Lent and a few other days, read these instead:',
      ),
      subheading('Troparion, tone 1'),
      'Thy voice hath gone out into all the earth, which hath received thy word. By that word thou didst teach in a manner worthy of God, and make clear the nature of the things that are, and adorn the ways of men. O royal priesthood, venerable father, entreat Christ God that our souls may be saved.',
      subheading('Kontakion, tone 4'),
      GLORY,
      'Thou hast been shown to be an unshakable foundation of the Church, giving to all men a lordship that none can steal, and sealing it with thy teachings, O venerable Basil, revealer of heaven.',
      BOTH_NOW,
      THEOTOKION,
    ],
  },
  {
    id: 'st-gregory',
    title: 'To St Gregory the Dialogist',
    blocks: [
      rubric(
        'After the Liturgy of the Presanctified Gifts, served on weekdays in Great Lent, read these instead:',
      ),
      subheading('Troparion, tone 4'),
      'Having received divine grace from God on high, O glorious Gregory, and being strengthened by His power, thou didst choose to walk in the way of the Gospel; and so thou hast received from Christ the reward of thy labours, O all-blessed one. Entreat Him to save our souls.',
      subheading('Kontakion, tone 3'),
      GLORY,
      'Thou wast shown to be a leader after the likeness of Christ, the Chief of shepherds, O father Gregory, guiding the companies of monks to the heavenly fold; and so thou didst teach the flock of Christ His commandments. Now thou rejoicest with them, and keepest festival in the dwellings of heaven.',
      BOTH_NOW,
      THEOTOKION,
    ],
  },
  {
    id: 'closing',
    title: 'Closing prayers',
    blocks: [
      LORD_HAVE_MERCY_12,
      GLORY_BOTH_NOW,
      MORE_HONOURABLE,
      rubric(
        'After Communion, stay pure, be temperate and speak little, so as to keep worthily within you Christ Whom you have received.',
      ),
    ],
  },
];
