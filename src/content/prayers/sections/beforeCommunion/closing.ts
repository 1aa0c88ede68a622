import { passage, rubric, subheading, verses } from '../../blocks';
import type { Prayer } from '../../types';

const OF_THY_MYSTICAL_SUPPER =
  'Receive me this day, O Son of God, as a partaker of Thy mystical Supper; for I will not tell the mystery to Thine enemies, nor give Thee a kiss like Judas, but like the thief I confess Thee: Remember me, O Lord, in Thy Kingdom.';

export const COMMUNION_CLOSING: readonly Prayer[] = [
  {
    id: 'i-believe',
    title: 'I believe, O Lord',
    subtitle: 'Of St John Chrysostom',
    blocks: passage(
      'I believe, O Lord, and I confess that Thou art in truth the Christ, the Son of the living God, Who camest into the world to save sinners, of whom I am the first. I believe also that this is Thy most pure Body itself, and this Thy precious Blood itself.',
      'Therefore I pray Thee: have mercy on me, and forgive me my offences, willing and unwilling, of word and of deed, of knowledge and of ignorance; and count me worthy to partake without condemnation of Thy most pure Mysteries, for the remission of sins and for life eternal. Amen.',
    ),
  },
  {
    id: 'approaching-the-chalice',
    title: 'On approaching the Chalice',
    blocks: [
      rubric('As you go up to receive, say silently these verses of St Symeon Metaphrastes:'),
      ...verses(
        'Lo, I draw near to the divine Communion.',
        'O my Maker, burn me not as I partake,',
        'For Thou art a fire that burneth up the unworthy;',
        'But rather cleanse me from every stain.',
      ),
      rubric('Then:'),
      OF_THY_MYSTICAL_SUPPER,
      rubric('And these verses:'),
      ...verses(
        'Be in awe, O man, as thou seest the deifying Blood,',
        'For it is a fire that burneth up the unworthy.',
        'The divine Body both deifieth and feedeth me:',
        'It deifieth the spirit, and wondrously feedeth the mind.',
      ),
      subheading('Troparia'),
      'Thou hast delighted me with love, O Christ, and hast changed me by Thy divine longing. Now burn up my sins with immaterial fire, and count me worthy to have my fill of the delight that is in Thee, that with rejoicing I may magnify Thy two comings, O Good One.',
      'How shall I, the unworthy, enter among the splendours of Thy saints? For if I dare to go in with them to the bridal chamber, my clothing betrayeth me, since it is not for a wedding, and I shall be bound and cast out by the angels. Cleanse the stain of my soul, O Lord, and save me, for Thou art the Lover of mankind.',
      subheading('Prayer'),
      'O Master, Lover of mankind, Lord Jesus Christ my God, let not these holy things be for my judgement because I am unworthy, but for the cleansing and hallowing of soul and body, and as a pledge of the life and the Kingdom to come. As for me, it is good to cling to God, and to place in the Lord the hope of my salvation.',
      rubric('And once more:'),
      OF_THY_MYSTICAL_SUPPER,
    ],
  },
  {
    id: 'how-to-prepare',
    title: 'How to prepare',
    subtitle: 'The customary rule; your priest may give you another',
    blocks: [
      rubric(
        'Prepare in body and soul for several days. Abstain from marital relations, and from meat, milk and eggs; in a strict fast, from fish as well. Eat bread, vegetables and fruit in moderation. Keep your mind from amusements and small cares.',
      ),
      rubric(
        'On those days go to church if you can, and read the morning and evening prayers in full, with at least one canon a day.',
      ),
      rubric(
        'The evening before, go to the service in church. At home, add three canons to your evening prayers: the Canon of Repentance, the Canon to the Theotokos and the Canon to the Guardian Angel. Read them one after another, or join them ode by ode. To join them, read the whole ode from the Canon of Repentance, then the same ode from the other two without its first hymn, the irmos. Leave out the troparia that open those two canons, and the stichera that follow the Canon to the Theotokos.',
      ),
      rubric(
        'Read also the canon for Holy Communion, Odes 1 to 9 above, and, if you wish, the Akathist to Jesus from a printed prayer book. After midnight, eat and drink nothing. In the morning, read the morning prayers and these prayers before Communion, without the canon you have already read.',
      ),
      rubric(
        'Go to confession before you receive, either the evening before or in the morning before the Liturgy.',
      ),
    ],
  },
];
