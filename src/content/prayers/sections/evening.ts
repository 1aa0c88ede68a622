import { passage, rubric, subheading, verses } from '../blocks';
import {
  BOTH_NOW,
  DISMISSAL,
  GLORY,
  GLORY_BOTH_NOW,
  IN_THE_NAME,
  LORD_HAVE_MERCY_12,
  LORD_HAVE_MERCY_3,
  LORDS_PRAYER,
  MOST_HOLY_TRINITY,
  PENITENTIAL_TROPARIA,
  TRISAGION,
} from '../shared/common';
import { GLORY_AND_INVOCATION, HYMN_TO_THE_THEOTOKOS } from '../shared/seasonal';
import { CHAMPION_LEADER } from '../shared/theotokos';
import type { Prayer } from '../types';

export const EVENING: readonly Prayer[] = [
  {
    id: 'opening',
    title: 'Opening prayers',
    blocks: [
      rubric('Make the sign of the Cross and say:'),
      IN_THE_NAME,
      DISMISSAL,
      GLORY_AND_INVOCATION,
    ],
  },
  TRISAGION,
  MOST_HOLY_TRINITY,
  LORDS_PRAYER,
  { id: 'troparia', title: 'Troparia', blocks: [...PENITENTIAL_TROPARIA, LORD_HAVE_MERCY_12] },
  {
    id: 'prayer-1',
    title: 'First prayer',
    subtitle: 'Of St Macarius the Great, to God the Father',
    blocks: passage(
      'O eternal God and King of every creature, Who hast counted me worthy to come even to this hour, forgive me the sins I have committed this day in deed, word and thought; and cleanse my lowly soul, O Lord, from every stain of flesh and spirit.',
      'Grant me, O Lord, to pass through the sleep of this night in peace, that rising from my lowly bed I may be pleasing to Thy most holy name all the days of my life, and may tread down the enemies, bodily and bodiless, that war against me. And deliver me, O Lord, from the vain thoughts that defile me, and from evil desires. For Thine is the Kingdom, and the power, and the glory, of the Father, and of the Son, and of the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-2',
    title: 'Second prayer',
    subtitle: 'Of St Antiochus, to our Lord Jesus Christ',
    blocks: passage(
      'O Almighty Word of the Father, Jesus Christ, Who art Thyself perfect, for the sake of Thy great mercy never be parted from me, Thy servant, but take Thy rest in me always. O Jesus, good Shepherd of Thy sheep, hand me not over to the rebellion of the serpent, nor leave me to the desire of Satan, for the seed of corruption is in me.',
      'Do Thou, then, O Lord God Whom we worship, O holy King, Jesus Christ, keep me as I sleep by the light that never dimmeth, Thy Holy Spirit, by Whom Thou didst hallow Thy disciples. O Lord, give Thy salvation to me also, Thine unworthy servant, as I lie upon my bed.',
      'Enlighten my mind with the light of the knowledge of Thy holy Gospel, my soul with the love of Thy Cross, my heart with the purity of Thy word, my body with Thy Passion that is free of passion. Guard my thought by Thy humility, and raise me up at the fitting time to glorify Thee. For Thou art glorified above all, with Thy Father Who is without beginning and with the most holy Spirit, unto the ages. Amen.',
    ),
  },
  {
    id: 'prayer-3',
    title: 'Third prayer',
    subtitle: 'To the Most Holy Spirit',
    blocks: passage(
      'O Lord, Heavenly King, Comforter, Spirit of Truth, take pity and have mercy on me, Thy sinful servant. Release me, unworthy as I am, and forgive all wherein I have sinned against Thee today as a man, or rather not as a man, but worse than a beast: my sins willing and unwilling, known and unknown, those that come of youth and of evil schooling, and those that come of rashness and despondency.',
      'If I have sworn by Thy name, or blasphemed it in my thought; if I have reproached anyone, or slandered anyone in my anger, or grieved him, or been angered over anything; if I have lied, or slept at the wrong time; if a poor man came to me and I despised him; if I have grieved my brother, or stirred up a quarrel, or judged anyone; if I have been boastful, or proud, or wrathful;',
      "If, while I stood at prayer, my mind ran after the wickedness of this world, or I dwelt on what is depraved; if I have eaten or drunk to excess, or laughed foolishly; if I have thought evil, or have seen the beauty of another and been wounded by it in my heart; if I have spoken what is unseemly, or laughed at my brother's sin, when my own sins are past counting; if I have been careless of prayer, or have done some other evil that I do not remember, for all this I have done, and more than this:",
      'O my Creator and Master, have mercy on me, Thy despondent and unworthy servant. Remit, release and forgive me, for Thou art good and the Lover of mankind, that I, prodigal, sinful and wretched, may lie down in peace, and sleep, and take my rest; and that I may worship, and sing, and glorify Thy most honoured name, with the Father and His only-begotten Son, now and ever, and unto the ages. Amen.',
    ),
  },
  {
    id: 'prayer-4',
    title: 'Fourth prayer',
    subtitle: 'Of St Macarius the Great',
    blocks: passage(
      'What shall I bring Thee, or how shall I repay Thee, O immortal King, great in Thy gifts, O compassionate Lord and Lover of mankind? For though I have been slothful in pleasing Thee and have done nothing good, Thou hast brought me to the end of this day now past, working for the conversion and salvation of my soul. Be merciful to me, a sinner, stripped bare of every good deed. Raise up my fallen soul, which is stained with sins beyond measure, and take from me every evil thought of this visible life.',
      'Forgive my sins, O Thou Who alone art sinless, all that I have committed against Thee this day, knowingly and unknowingly, in word and deed and thought, and with all my senses. Do Thou Thyself shelter me, and keep me from every assault of the adversary by Thy divine authority, Thine unutterable love for mankind, and Thy power. Wipe away, O God, wipe away the multitude of my sins.',
      'Be pleased, O Lord, to deliver me from the snare of the evil one; save my soul, beset by passions, and overshadow me with the light of Thy face when Thou comest in glory. Let me now fall asleep without condemnation, and keep the mind of Thy servant untroubled and free of fantasies. Drive far from me every work of Satan, and give light to the spiritual eyes of my heart, lest I sleep unto death.',
      'And send me an angel of peace, a guardian and guide for my soul and body, to deliver me from my enemies, that rising from my bed I may bring Thee prayers of thanksgiving. Yea, O Lord, hear me, Thy servant, sinful and poor in will and in conscience. Grant me, when I have risen, to meditate on Thy words; and by Thine angels cause the despondency of the demons to be driven far away from me;',
      'That I may bless Thy holy name, and may glorify and praise Mary, the most pure Theotokos, whom Thou hast given to us sinners for our defence. Receive her as she prayeth for us; for I know that she imitateth Thy love for mankind, and ceaseth not to pray. By her defence, and by the sign of the precious Cross, and for the sake of all Thy saints, guard my poor soul, O Jesus Christ our God; for Thou art holy, and glorified above all unto the ages. Amen.',
    ),
  },
  {
    id: 'prayer-5',
    title: 'Fifth prayer',
    blocks: [
      'O Lord our God, forgive me whatever sin I have committed this day in word, deed or thought, for Thou art good and the Lover of mankind. Grant me a peaceful and untroubled sleep. Send Thy guardian angel to shelter me and keep me from every evil. For Thou art the guardian of our souls and bodies, and to Thee we send up glory, to the Father, and to the Son, and to the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ],
  },
  {
    id: 'prayer-6',
    title: 'Sixth prayer',
    blocks: [
      'O Lord our God, in Whom we have believed, and on Whose name we call above every name, give us, as we go to our sleep, ease of soul and body, and keep us from every fantasy and far from dark pleasure. Halt the onrush of the passions; quench the burning of the body when it riseth against us. Grant us to live chastely in deed and word, that taking up a life of virtue we may not fall away from the good things Thou hast promised; for blessed art Thou unto the ages. Amen.',
    ],
  },
  {
    id: 'prayer-7',
    title: 'Seventh prayer',
    subtitle: 'Of St John Chrysostom',
    blocks: [
      rubric('Twenty-four short prayers, one for each hour of the day and night.'),
      subheading('For the day'),
      ...verses(
        'O Lord, withhold not from me Thy heavenly good things.',
        'O Lord, deliver me from the eternal torments.',
        'O Lord, whether I have sinned in mind or thought, in word or deed, forgive me.',
        'O Lord, deliver me from all ignorance and forgetfulness, from faintness of heart, and from being unfeeling as stone.',
        'O Lord, deliver me from every temptation.',
        'O Lord, give light to my heart, which evil desire hath made dark.',
        'O Lord, I have sinned, being a man; but Thou, being a compassionate God, have mercy on me, for Thou seest the weakness of my soul.',
        'O Lord, send Thy grace to help me, that I may glorify Thy holy name.',
        'O Lord Jesus Christ, write me, Thy servant, in the book of life, and grant me a good end.',
        'O Lord my God, though I have done nothing good before Thee, yet grant me by Thy grace to make a good beginning.',
        'O Lord, sprinkle the dew of Thy grace upon my heart.',
        'O Lord of heaven and earth, remember me, Thy sinful servant, shameful and unclean, in Thy Kingdom. Amen.',
      ),
      subheading('For the night'),
      ...verses(
        'O Lord, receive me as I repent.',
        'O Lord, leave me not.',
        'O Lord, lead me not into trial.',
        'O Lord, give me good thoughts.',
        'O Lord, give me tears, and the remembrance of death, and compunction.',
        'O Lord, give me the resolve to confess my sins.',
        'O Lord, give me humility, chastity and obedience.',
        'O Lord, give me patience, greatness of soul and meekness.',
        'O Lord, plant in me the root of good things, the fear of Thee within my heart.',
        'O Lord, count me worthy to love Thee with all my soul and mind, and to do Thy will in everything.',
        'O Lord, shelter me from certain men, and from demons, and from passions, and from every other unseemly thing.',
        'O Lord, Thou knowest that Thou doest as Thou willest: let Thy will be done in me also, a sinner; for blessed art Thou unto the ages. Amen.',
      ),
    ],
  },
  {
    id: 'prayer-8',
    title: 'Eighth prayer',
    subtitle: 'To our Lord Jesus Christ',
    blocks: passage(
      'O Lord Jesus Christ, Son of God, for the sake of Thy most honoured Mother and Thy bodiless angels, of Thy Prophet, Forerunner and Baptist, of the apostles who proclaimed God, of the radiant and victorious martyrs, of the venerable and God-bearing fathers, and by the prayers of all the saints, deliver me from the demons that now besiege me.',
      'Yea, my Lord and Creator, Who desirest not the death of the sinner, but that he should turn and live, give conversion to me also, wretched and unworthy. Snatch me from the mouth of the deadly serpent, who gapeth to swallow me and to bring me down alive into Hades.',
      'Yea, my Lord and my comfort, Who for my sake, wretched as I am, didst clothe Thyself in corruptible flesh, pluck me out of my wretchedness, and give comfort to my wretched soul. Plant it in my heart to do Thy bidding, to leave my evil deeds, and to obtain Thy blessedness; for in Thee, O Lord, have I put my trust: save me.',
    ),
  },
  {
    id: 'prayer-9',
    title: 'Ninth prayer',
    subtitle: 'Of Peter the Studite, to the Most Holy Theotokos',
    blocks: passage(
      'Before thee, O most pure Mother of God, I fall down in my wretchedness and pray. Thou knowest, O Queen, that I sin without ceasing and anger thy Son and my God; and though I repent many times, I am found a liar before God. I repent with trembling: will the Lord indeed strike me down? And within the hour I do the same again. Since thou knowest this, my sovereign Lady Theotokos, I pray thee to have mercy, to strengthen me, and to grant me to do what is good.',
      'For thou knowest, my Lady Theotokos, that I utterly hate my evil deeds, and love the law of my God with all my mind; yet I know not, most pure Lady, how it is that I love the very things I hate, and trespass against what is good.',
      'Suffer not my will to be fulfilled, O most pure one, for it is not pleasing to God; but let the will of thy Son and my God be done. May He save me, and give me understanding, and grant me the grace of the Holy Spirit, that from this time I may cease from foul deeds, and live the rest of my days by the commandment of thy Son; to Whom belong all glory, honour and might, with His Father Who is without beginning, and His most holy and good and life-giving Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-10',
    title: 'Tenth prayer',
    subtitle: 'To the Most Holy Theotokos',
    blocks: [
      'O good Mother of the good King, Mary, most pure and blessed Theotokos, pour the mercy of thy Son and our God upon my soul, beset by passions, and by thy prayers guide me to good deeds, that I may pass the remaining time of my life without fault, and through thee may find paradise, O Virgin Theotokos, who alone art pure and blessed.',
    ],
  },
  {
    id: 'prayer-11',
    title: 'Eleventh prayer',
    subtitle: 'To the Guardian Angel',
    blocks: [
      'O Angel of Christ, my holy guardian and the protector of my soul and body, forgive me all wherein I have sinned this day, and deliver me from all the cunning of the enemy who opposeth me, that by no sin I may anger my God. Pray for me, a sinful and unworthy servant, that thou mayest show me worthy of the goodness and mercy of the All-holy Trinity, and of the Mother of my Lord Jesus Christ, and of all the saints. Amen.',
    ],
  },
  {
    id: 'kontakion',
    title: 'Kontakion to the Theotokos',
    blocks: [
      CHAMPION_LEADER,
      'O most glorious Ever-Virgin, Mother of Christ God, carry our prayer to thy Son and our God, that through thee He may save our souls.',
      'On thee I lay all my hope, O Mother of God: keep me beneath thy shelter.',
      'O Virgin Theotokos, despise me not, a sinner in need of thy help and thy defence; for my soul hath trusted in thee: have mercy on me.',
    ],
  },
  {
    id: 'st-ioannicius',
    title: 'Prayer of St Ioannicius',
    blocks: [
      'The Father is my hope, the Son my refuge, the Holy Spirit my shelter: O Holy Trinity, glory to Thee.',
      HYMN_TO_THE_THEOTOKOS,
      GLORY_BOTH_NOW,
      LORD_HAVE_MERCY_3,
      DISMISSAL,
    ],
  },
  {
    id: 'st-john-of-damascus',
    title: 'Prayer of St John of Damascus',
    blocks: [
      ...passage(
        'O Master, Lover of mankind, shall this bed be my grave, or wilt Thou once more give my wretched soul the light of day? Lo, the grave lieth before me; lo, death standeth before me. I fear Thy judgement, O Lord, and the torment that hath no end, and yet I cease not to do evil. Always I anger Thee, my Lord and God, and Thy most pure Mother, and all the hosts of heaven, and my holy guardian angel.',
        'I know indeed, O Lord, that I am unworthy of Thy love for mankind, and worthy of all condemnation and torment. But, O Lord, whether I will it or not, save me. For if Thou savest the righteous, it is no great thing; and if Thou hast mercy on the pure, it is no marvel, since they are worthy of Thy mercy.',
        'But on me, a sinner, make Thy mercy wonderful. In this show Thy love for mankind, that my wickedness may not overcome Thy goodness and mercy, which no word can tell; and order all that concerneth me as Thou wilt.',
      ),
      'Give light to my eyes, O Christ God, lest I should sleep unto death, lest my enemy should say: I have prevailed against him.',
      GLORY,
      'Be the defender of my soul, O God, for I walk among many snares. Deliver me from them and save me, O Good One, for Thou art the Lover of mankind.',
      BOTH_NOW,
      'With heart and mouth let us never cease to praise the most glorious Mother of God, who is holier than the holy angels; confessing her to be Theotokos, for in truth she bore for us God in the flesh, and she prayeth without ceasing for our souls.',
    ],
  },
  {
    id: 'to-the-cross',
    title: 'To the Precious Cross',
    blocks: [
      rubric('Sign yourself with the Cross and say:'),
      ...passage(
        'Let God arise, and let His enemies be scattered, and let those who hate Him flee from His face. As smoke vanisheth, let them vanish; as wax melteth before the fire, so let the demons perish before the face of those who love God, and mark themselves with the sign of the Cross, and say in gladness:',
        'Rejoice, most precious and life-giving Cross of the Lord, that puttest the demons to flight by the power of our Lord Jesus Christ, Who was crucified upon thee, Who went down into Hades and trampled on the power of the devil, and Who gave us thee, His precious Cross, to put every adversary to flight. O most precious and life-giving Cross of the Lord, be my help, with the holy Lady, the Virgin Theotokos, and with all the saints, unto the ages. Amen.',
      ),
      rubric('Or, more briefly:'),
      'Surround me, O Lord, with the power of Thy precious and life-giving Cross, and keep me from every evil.',
    ],
  },
  {
    id: 'for-forgiveness',
    title: 'For forgiveness',
    blocks: [
      'Loose, remit and forgive, O God, our offences, willing and unwilling, of word and of deed, of knowledge and of ignorance, of the day and of the night, of the mind and of the thought. Forgive us them all, for Thou art good and the Lover of mankind.',
    ],
  },
  {
    id: 'for-all-people',
    title: 'For all people',
    blocks: passage(
      'Forgive those who hate us and wrong us, O Lord, Lover of mankind. To those who do good, do good. To our brethren and kindred grant their petitions that lead to salvation, and life eternal. Visit the infirm and give them healing. Steer those who are at sea. Journey with those who journey. Fight at the side of Orthodox Christians. To those who serve us and show us mercy grant remission of sins. On those who have charged us, unworthy as we are, to pray for them, have mercy according to Thy great mercy.',
      'Remember, O Lord, our fathers and brethren who have fallen asleep before us, and give them rest where the light of Thy face shineth upon them. Remember, O Lord, our brethren who are captives, and deliver them from every hardship. Remember, O Lord, those who bring offerings and do good work in Thy holy churches, and grant them their petitions that lead to salvation, and life eternal.',
      'Remember us also, O Lord, Thy lowly and sinful and unworthy servants; enlighten our mind with the light of the knowledge of Thee, and set us on the path of Thy commandments, through the prayers of our most pure Lady, the Theotokos and Ever-Virgin Mary, and of all Thy saints; for blessed art Thou unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'daily-confession',
    title: 'Daily confession of sins',
    blocks: passage(
      'To Thee, my Lord God and Creator, One in the Holy Trinity, glorified and worshipped, Father, Son and Holy Spirit, I confess all the sins that I have committed all the days of my life, and at every hour, at this present time and in the days and nights gone by, in deed, word and thought:',
      'By gluttony, drunkenness and eating in secret; by idle talk, despondency and sloth; by contradiction, disobedience, slander and judging others; by carelessness, self-love and the heaping up of goods; by theft, lying, dishonest gain and hoarding; by jealousy, envy, anger, the remembrance of wrongs, hatred and extortion; and with all my senses: sight, hearing, smell, taste and touch; and by the rest of my sins, of soul and body alike, by which I have angered Thee, my God and Creator, and have wronged my neighbour.',
      'Grieving over these, I present myself guilty before Thee, my God, and I have the will to repent. Only help me, O Lord my God, I humbly pray Thee with tears. In Thy mercy forgive me my past sins, and absolve me from all these that I have spoken before Thee, for Thou art good and the Lover of mankind.',
    ),
  },
  {
    id: 'before-sleep',
    title: 'On going to sleep',
    blocks: [
      rubric('As you lie down, say:'),
      'Into Thy hands, O Lord Jesus Christ my God, I commend my spirit. Do Thou bless me, do Thou have mercy on me, and grant me life eternal. Amen.',
    ],
  },
];
