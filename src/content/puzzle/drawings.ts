import { artwork } from '@/constants/artwork';

/** Bundled, so that the puzzle works before the first feed. Records are stored by `id`. */
export const PUZZLE_DRAWINGS = [
  {
    id: 'drawing-whole-view',
    source: artwork.oldChurch,
    title: 'Whole view',
    caption: 'A drawing of an old church and its bell tower, in the manner of an engraving.',
  },
  {
    id: 'drawing-bell-tower',
    source: artwork.oldChurchBellTower,
    title: 'Bell tower',
    caption: 'A drawing of a bell tower, whose bells called the villages to prayer.',
  },
  {
    id: 'drawing-domes',
    source: artwork.oldChurchDomes,
    title: 'The domes',
    caption: 'A drawing of the domes, each shaped like a candle’s flame and crowned with a cross.',
  },
] as const;
