import { passage, refrain, rubric, subheading } from '../blocks';
import {
  BOTH_NOW,
  COME_LET_US_WORSHIP,
  GLORY,
  GLORY_BOTH_NOW,
  LORD_HAVE_MERCY_12,
  LORD_HAVE_MERCY_3,
  THROUGH_THE_PRAYERS,
  TRISAGION_TO_LORDS_PRAYER,
} from '../shared/common';
import { GLORY_AND_INVOCATION, HYMN_TO_THE_THEOTOKOS } from '../shared/seasonal';
import type { Prayer } from '../types';

export const DEPARTED: readonly Prayer[] = [
  {
    id: 'opening',
    title: 'Opening prayers',
    subtitle: 'The litia, a short memorial service to read at home or at the grave',
    blocks: [
      rubric(
        'These prayers are worded for one man. For a woman, say “handmaid”, “she” and “her”; for several people, “servants”, “souls”, “they”, “them” and “their”.',
      ),
      THROUGH_THE_PRAYERS,
      GLORY_AND_INVOCATION,
      ...TRISAGION_TO_LORDS_PRAYER,
      LORD_HAVE_MERCY_12,
      GLORY_BOTH_NOW,
      ...COME_LET_US_WORSHIP,
    ],
  },
  {
    id: 'psalm-90',
    title: 'Psalm 90',
    blocks: [
      ...passage(
        'He who liveth in the help of the Most High shall lodge in the shelter of the God of heaven. He shall say to the Lord: Thou art my defender and my refuge, my God, and in Him I trust. For He will deliver thee from the net of the hunter, and from the word that bringeth turmoil. With His shoulders He will overshadow thee, and beneath His wings thou shalt hope; His truth will surround thee as armour.',
        'Thou shalt not fear the terror of the night, nor the arrow that flieth by day, nor the thing that passeth in the darkness, nor mischance, nor the demon of noon. A thousand shall fall at thy side, and ten thousand at thy right hand, but to thee it shall not draw near; thou shalt only look with thine eyes, and see the recompense of sinners.',
        'For Thou, O Lord, art my hope. The Most High hast thou made thy refuge; no evil shall come to thee, and no wound draw near thy body. For He will charge His angels concerning thee, to guard thee in all thy ways. In their hands they shall lift thee, lest thou strike thy foot against a stone. On the asp and the basilisk thou shalt step, and shalt tread down the lion and the dragon.',
        'Because he hath trusted in Me, I will deliver him; I will shelter him, because he hath known My name. He shall call to Me, and I will hear him; I am with him in sorrow; I will rescue him, and will glorify him. With length of days will I fill him, and will show him My salvation.',
      ),
      GLORY_BOTH_NOW,
      refrain('Alleluia, alleluia, alleluia, glory to Thee, O God. [Three times.]'),
    ],
  },
  {
    id: 'troparia',
    title: 'Troparia',
    subtitle: 'Tone 4',
    blocks: [
      'With the spirits of the righteous who have finished their course, give rest to the soul of Thy servant, O Saviour, keeping it in the blessed life that is with Thee, O Lover of mankind.',
      'In Thy place of rest, O Lord, where all Thy saints repose, give rest also to the soul of Thy servant, for Thou alone art the Lover of mankind.',
      GLORY,
      'Thou art the God Who went down into Hades and loosed the bonds of the fettered: do Thou Thyself give rest also to the soul of Thy servant.',
      BOTH_NOW,
      'O only pure and blameless Virgin, who didst bear God without seed, pray that his soul may be saved.',
      subheading('Sessional hymn, tone 5'),
      'Give rest with the righteous to Thy servant, O our Saviour, and make him to dwell in Thy courts, as it is written; passing over, in Thy goodness, his offences, willing and unwilling, and all that he did in knowledge and in ignorance, O Lover of mankind.',
    ],
  },
  {
    id: 'kontakion',
    title: 'With the saints give rest',
    subtitle: 'Kontakion, tone 8',
    blocks: [
      'With the saints give rest, O Christ, to the soul of Thy servant, where there is no pain, nor grief, nor sighing, but life without end.',
      subheading('Ikos'),
      'Thou alone art immortal, Who didst create and form man; but we who are of earth were formed from the earth, and to that same earth we shall go, as Thou, my Maker, didst command, saying to me: Earth thou art, and to the earth thou shalt depart. Thither all we mortals shall go, making of our weeping at the grave this song: Alleluia, alleluia, alleluia.',
    ],
  },
  {
    id: 'memory-eternal',
    title: 'Memory eternal',
    blocks: [
      HYMN_TO_THE_THEOTOKOS,
      GLORY_BOTH_NOW,
      LORD_HAVE_MERCY_3,
      refrain('O Lord, bless.'),
      THROUGH_THE_PRAYERS,
      'In a blessed falling asleep grant eternal rest, O Lord, to Thy departed servant [(name)], and make his memory eternal.',
      'Memory eternal. [Three times.]',
      'His soul shall lodge among good things, and his memory shall be from generation to generation.',
    ],
  },
  {
    id: 'for-any-departed',
    title: 'For anyone who has died',
    blocks: [
      rubric('For a woman, say “handmaid”, “sister”, “she” and “her”.'),
      ...passage(
        'Remember, O Lord our God, Thy servant, our brother [(name)], who hath departed this life in faith and in the hope of life eternal. And since Thou art good and the Lover of mankind, Who remittest sins and blottest out unrighteousness, loose, remit and forgive all his sins, willing and unwilling. Deliver him from eternal torment and from the fire of Gehenna, and grant him to share and to delight in Thine eternal good things, prepared for those who love Thee.',
        'For though he sinned, yet he did not depart from Thee, but believed without doubting in the Father, and the Son, and the Holy Spirit, in Thee, God glorified in Trinity; and even to his last breath he confessed, in the Orthodox faith, the Unity in Trinity and the Trinity in Unity.',
        'Therefore be merciful to him, and count his faith in Thee in place of works, and in Thy compassion give him rest with Thy saints; for there is no man who shall live and not sin. Thou alone art without any sin, and Thy righteousness is righteousness for ever; and Thou alone art the God of mercies, of compassions and of love for mankind, and to Thee we send up glory, to the Father, and to the Son, and to the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
      ),
    ],
  },
];
