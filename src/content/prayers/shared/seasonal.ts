import { subheading } from '../blocks';
import type { FixedBlock, SeasonalBlock } from '../types';
import { PASCHAL_TROPARION_THRICE, SHINE_NEW_JERUSALEM, THE_ANGEL_CRIED } from './paschal';
import { IT_IS_TRULY_MEET } from './theotokos';

const HEAVENLY_KING: readonly FixedBlock[] = [
  subheading('Prayer to the Holy Spirit'),
  'O Heavenly King, Comforter, Spirit of Truth, Who art in every place and fillest all things, Treasury of good things and Giver of life: come and make Thy dwelling in us, and cleanse us from every stain, and save our souls, O Good One.',
];

function createInvocation(ordinaryBlocks: readonly FixedBlock[]): SeasonalBlock {
  return {
    kind: 'seasonal',
    variants: {
      ordinary: { blocks: ordinaryBlocks },
      paschal: {
        blocks: [subheading('Troparion of Pascha'), PASCHAL_TROPARION_THRICE],
        notice: 'Until Ascension, “Christ is risen” is said in place of “O Heavenly King”.',
      },
      ascension: {
        blocks: [],
        notice:
          'From Ascension until Pentecost, “O Heavenly King” is left out, as the Church awaits the Holy Spirit.',
      },
    },
  };
}

export const INVOCATION = createInvocation(HEAVENLY_KING);

export const GLORY_AND_INVOCATION = createInvocation([
  'Glory to Thee, our God, glory to Thee.',
  ...HEAVENLY_KING,
]);

export const HYMN_TO_THE_THEOTOKOS: SeasonalBlock = {
  kind: 'seasonal',
  variants: {
    ordinary: { blocks: [IT_IS_TRULY_MEET] },
    paschal: {
      blocks: [THE_ANGEL_CRIED, SHINE_NEW_JERUSALEM],
      notice: '“The angel cried” takes the place of “It is truly meet”.',
    },
  },
};

export const PASCHAL_OPENING: SeasonalBlock = {
  kind: 'seasonal',
  variants: {
    ordinary: { blocks: [] },
    paschal: {
      blocks: [PASCHAL_TROPARION_THRICE],
      notice: 'From Pascha until Ascension, these prayers begin with “Christ is risen”.',
    },
  },
};
