import { passage, refrain, rubric } from '../../blocks';
import {
  BOTH_NOW,
  COME_LET_US_WORSHIP,
  GLORY,
  GLORY_BOTH_NOW,
  LORD_HAVE_MERCY_12,
  THROUGH_THE_PRAYERS,
  TRISAGION_TO_LORDS_PRAYER,
} from '../../shared/common';
import { PSALM_50 } from '../../shared/psalm50';
import { INVOCATION } from '../../shared/seasonal';
import type { Prayer } from '../../types';

const LIFT_UP_THE_GATES =
  'Raise up your gates, ye princes, and be raised up, ye eternal gates, and the King of Glory shall come in. Who is this King of Glory?';

export const COMMUNION_OPENING: readonly Prayer[] = [
  {
    id: 'opening',
    title: 'Opening prayers',
    blocks: [
      THROUGH_THE_PRAYERS,
      INVOCATION,
      ...TRISAGION_TO_LORDS_PRAYER,
      LORD_HAVE_MERCY_12,
      GLORY_BOTH_NOW,
      ...COME_LET_US_WORSHIP,
    ],
  },
  {
    id: 'psalm-22',
    title: 'Psalm 22',
    blocks: passage(
      "The Lord tendeth me as a shepherd, and will let me lack nothing. In a place of green grass, there He hath settled me; by the water of rest He hath nurtured me. He hath brought back my soul, and hath guided me in the paths of righteousness for His name's sake. For though I should walk in the midst of the shadow of death, I will fear no evil, because Thou art with me; Thy rod and Thy staff, these have comforted me.",
      'Thou hast made ready a table before me in the face of those who afflict me; Thou hast anointed my head with oil, and Thy cup, from which I drink deep, how mighty it is! And Thy mercy shall follow after me all the days of my life, and my dwelling shall be in the house of the Lord for length of days.',
    ),
  },
  {
    id: 'psalm-23',
    title: 'Psalm 23',
    blocks: passage(
      "The earth is the Lord's, and all that filleth it, the world and all who live in it. It is He Who founded it upon the seas, and made it ready upon the rivers. Who shall go up to the mountain of the Lord, or who shall stand in His holy place? He whose hands are guiltless and whose heart is pure, who hath not received his soul in vain, nor sworn to his neighbour with deceit.",
      'This man shall receive a blessing from the Lord, and mercy from God his Saviour. This is the generation of those who seek the Lord, who seek the face of the God of Jacob.',
      `${LIFT_UP_THE_GATES} The Lord strong and powerful, the Lord powerful in battle. ${LIFT_UP_THE_GATES} The Lord of hosts, He is the King of Glory.`,
    ),
  },
  {
    id: 'psalm-115',
    title: 'Psalm 115',
    blocks: [
      ...passage(
        'I believed, and therefore I spoke; but I was brought very low. And I said, being beside myself: Every man is a liar. What shall I give back to the Lord for all that He hath given to me? I will take the cup of salvation, and will call on the name of the Lord. I will pay my vows to the Lord before all His people. Precious before the Lord is the death of His holy ones.',
        'O Lord, I am Thy servant; I am Thy servant and the son of Thy handmaid; Thou hast torn my bonds apart. To Thee will I offer a sacrifice of praise, and on the name of the Lord will I call. I will pay my vows to the Lord before all His people, in the courts of the house of the Lord, in the midst of thee, O Jerusalem.',
      ),
      GLORY_BOTH_NOW,
      refrain(
        'Alleluia, alleluia, alleluia, glory to Thee, O God. [Three times, with three bows.]',
      ),
    ],
  },
  {
    id: 'troparia',
    title: 'Troparia',
    subtitle: 'Tone 8',
    blocks: [
      'Pass over my iniquities, O Lord Who wast born of the Virgin, and cleanse my heart, making it a temple for Thy most pure Body and Blood; and thrust me not from Thy face, O Thou Whose great mercy is beyond reckoning.',
      GLORY,
      'How shall I, the unworthy, dare to come to the communion of Thy holy things? For if I dare to draw near to Thee with the worthy, my tunic betrayeth me, since it is not fit for the supper, and I shall bring condemnation upon my soul with its many sins. Cleanse the stain of my soul, O Lord, and save me, for Thou art the Lover of mankind.',
      BOTH_NOW,
      'Great is the multitude of my offences, O Theotokos; to thee have I run, O pure one, in need of salvation. Visit my ailing soul, and entreat thy Son and our God to give me remission of the grievous things I have done, O thou who alone art blessed.',
      rubric('During Great Lent, add:'),
      'While the glorious disciples were being enlightened at the washing of feet during the supper, ungodly Judas, sick with the love of silver, was being darkened; and to lawless judges he handeth over Thee, the righteous Judge. See, O lover of possessions, him who for their sake hanged himself; flee the insatiable soul that dared such things against the Teacher. O Lord, Who art good to all, glory to Thee.',
    ],
  },
  PSALM_50,
];
