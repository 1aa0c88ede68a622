import { passage } from '../blocks';
import type { Prayer } from '../types';

/** Verses that the canon before Communion also uses as refrains. */
export const CREATE_A_CLEAN_HEART =
  'Create a clean heart in me, O God, and make new an upright spirit in my inmost parts.';
export const CAST_ME_NOT_AWAY = 'Cast me not from Thy face, nor take Thy Holy Spirit away from me.';
export const GIVE_BACK_THE_JOY =
  'Give back to me the joy of Thy salvation, and make me firm with a sovereign Spirit.';

export const PSALM_50: Prayer = {
  id: 'psalm-50',
  title: 'Psalm 50',
  blocks: passage(
    'Have mercy on me, O God, according to Thy great mercy, and in the abundance of Thy compassions wipe away my iniquity. Wash me yet more from my iniquity, and make me clean from my sin; for I myself know my iniquity, and my sin is before me always.',
    'Against Thee alone have I sinned, and have done what is evil in Thy sight, that Thou mayest be found just in Thy words, and mayest conquer when Thou art judged. For lo, in iniquities was I conceived, and in sins my mother gave me birth. For lo, Thou hast loved truth; the unknown and secret things of Thy wisdom Thou hast shown to me.',
    'Thou wilt sprinkle me with hyssop, and I shall be cleansed; Thou wilt wash me, and I shall become whiter than snow. Thou wilt give joy and gladness to my hearing; the bones that were brought low shall rejoice. Turn Thy face from my sins, and wipe away all my iniquities.',
    `${CREATE_A_CLEAN_HEART} ${CAST_ME_NOT_AWAY} ${GIVE_BACK_THE_JOY} I will teach the lawless Thy ways, and the ungodly shall turn again to Thee.`,
    'Deliver me from the guilt of blood, O God, the God of my salvation; my tongue shall rejoice in Thy righteousness. O Lord, Thou wilt open my lips, and my mouth shall tell forth Thy praise. For hadst Thou desired a sacrifice, I would have given it; in burnt offerings Thou wilt take no pleasure. A sacrifice to God is a contrite spirit; a contrite and humbled heart God will not scorn.',
    'Deal kindly with Zion, O Lord, in Thy good will, and let the walls of Jerusalem be built. Then wilt Thou take pleasure in a sacrifice of righteousness, in oblation and burnt offerings; then shall they lay young bulls upon Thine altar.',
  ),
};
