import { rubric } from '../blocks';
import {
  BOTH_NOW,
  DISMISSAL,
  GLORY,
  GLORY_BOTH_NOW,
  LORD_HAVE_MERCY_3,
  LORD_HAVE_MERCY_40,
  THROUGH_THE_PRAYERS,
} from '../shared/common';
import {
  PASCHAL_HYPAKOE,
  PASCHAL_KONTAKION,
  PASCHAL_TROPARION_THRICE,
  RESURRECTION_HYMN,
} from '../shared/paschal';
import { MORE_HONOURABLE } from '../shared/theotokos';
import type { Prayer } from '../types';

export const PASCHAL_HOURS: readonly Prayer[] = [
  {
    id: 'christ-is-risen',
    title: 'Christ is risen',
    blocks: [
      rubric(
        'In Bright Week, the week that begins with Pascha, these Hours take the place of the morning and evening prayers, and of Compline and the Midnight Office. A priest begins with “Blessed is our God”; at home, say:',
      ),
      THROUGH_THE_PRAYERS,
      PASCHAL_TROPARION_THRICE,
    ],
  },
  { id: 'resurrection-hymn', title: 'Hymn of the Resurrection', blocks: [RESURRECTION_HYMN] },
  { id: 'hypakoe', title: 'Hypakoe', subtitle: 'Tone 8', blocks: [PASCHAL_HYPAKOE] },
  { id: 'paschal-kontakion', title: 'Kontakion', subtitle: 'Tone 8', blocks: [PASCHAL_KONTAKION] },
  {
    id: 'paschal-troparia',
    title: 'Troparia',
    subtitle: 'Tone 8',
    blocks: [
      'In the tomb with Thy flesh, in Hades with Thy soul as God, in paradise with the thief, and on the throne with the Father and the Spirit wast Thou, O Christ, Who fillest all things and Whom no bounds enclose.',
      GLORY,
      'Thy tomb, O Christ, the wellspring of our resurrection, hath been shown to be a bearer of life, fairer than paradise, and in truth more radiant than any royal chamber.',
      BOTH_NOW,
      'Rejoice, O hallowed and divine dwelling of the Most High; for through thee, O Theotokos, joy is given to those who call out: Blessed art thou among women, O all-blameless Lady.',
    ],
  },
  {
    id: 'paschal-closing',
    title: 'Closing prayers',
    blocks: [
      LORD_HAVE_MERCY_40,
      GLORY_BOTH_NOW,
      MORE_HONOURABLE,
      rubric(
        'If a priest is present, say “In the name of the Lord, father, bless”, and he says the next prayer. At home, say it yourself:',
      ),
      THROUGH_THE_PRAYERS,
      PASCHAL_TROPARION_THRICE,
      GLORY_BOTH_NOW,
      LORD_HAVE_MERCY_3,
      'O Lord, bless.',
      rubric('If a priest is present, he gives the closing blessing. At home, say:'),
      DISMISSAL,
    ],
  },
];
