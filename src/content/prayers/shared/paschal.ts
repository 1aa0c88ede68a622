export const PASCHAL_TROPARION =
  'Christ is risen from the dead, trampling down death by death, and upon those in the tombs bestowing life.';

export const PASCHAL_TROPARION_THRICE = `${PASCHAL_TROPARION} [Three times.]`;

export const RESURRECTION_HYMN =
  "Now that we have seen the Resurrection of Christ, let us worship the holy Lord Jesus, Who alone is without sin. Before Thy Cross we bow, O Christ, and we sing and glorify Thy holy Resurrection; for Thou art our God, besides Thee we know no other, and on Thy name we call. Come, all ye faithful, let us bow down before Christ's holy Resurrection; for lo, by the Cross joy hath come to the whole world. Blessing the Lord at all times, we sing of His Resurrection; for He endured crucifixion, and by death hath overthrown death. [Three times.]";

export const PASCHAL_HYPAKOE =
  'The women with Mary came before the dawn, and finding the stone rolled from the tomb, they heard from the angel: Why seek ye among the dead, as though He were but a man, Him Who abideth in everlasting light? See the linen of His burial; run, and proclaim to the world that the Lord hath arisen and hath put death to death; for He is the Son of God, Who saveth the race of men.';

export const PASCHAL_KONTAKION =
  'Though Thou didst go down even into the tomb, O Immortal One, yet Thou didst break the power of Hades, and didst rise as conqueror, O Christ God, saying to the women who bore the myrrh, Rejoice, and granting peace to Thine apostles, O Thou Who givest resurrection to the fallen.';

export const THE_ANGEL_CRIED =
  'The angel cried to her who is full of grace: Rejoice, pure Virgin, and once more I say, Rejoice! Thy Son is risen from the tomb on the third day, and hath raised up the dead. Be glad, ye people!';

export const SHINE_NEW_JERUSALEM =
  'Shine, shine, O new Jerusalem, for the glory of the Lord hath dawned upon thee. Keep festival now and be glad, O Zion; and thou, pure Theotokos, take delight in the rising of thy Child.';
