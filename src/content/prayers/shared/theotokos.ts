export const MORE_HONOURABLE =
  'More honourable than the Cherubim, and more glorious beyond compare than the Seraphim, who without corruption gavest birth to God the Word, true Theotokos, we magnify thee.';

export const IT_IS_TRULY_MEET = `It is truly meet to bless thee, O Theotokos, ever blessed and all-blameless, and the Mother of our God. ${MORE_HONOURABLE}`;

export const CHAMPION_LEADER =
  'To thee, our Captain in the battle, we thy servants, rescued from evils, dedicate songs of victory and of thanks, O Theotokos. And since thou hast a might that none can conquer, free us from troubles of every kind, that we may call to thee: Rejoice, O Bride unwedded.';

export const ADVOCATE_OF_CHRISTIANS =
  'O advocate of Christians, who art never put to shame, O unwavering mediatress before the Creator, slight not the pleading voices of sinners, but in thy goodness come quickly to our help, as we call to thee in faith: Be swift to pray and earnest to entreat, O Theotokos, for thou ever pleadest for those who honour thee.';

/** The tone 8 irmoi that the canons to the Theotokos and to the Guardian Angel share. */
export const TONE_8_IRMOI = {
  ode4: 'I have heard, O Lord, the mystery of Thy saving purpose; I have understood Thy works, and have glorified Thy Godhead.',
  ode7: 'The youths who came from Judea to Babylon long ago trod down the flame of the furnace by their faith in the Trinity, singing: O God of our fathers, blessed art Thou.',
  ode8: 'Praise the King of heaven, of Whom the angelic armies sing, and exalt Him on high unto all ages.',
  ode9: 'We who are saved through thee, O pure Virgin, confess thee to be Theotokos in truth, and with the bodiless choirs we magnify thee.',
};
