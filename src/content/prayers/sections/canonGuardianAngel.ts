import { ode, passage, refrain, subheading } from '../blocks';
import { BOTH_NOW, GLORY, GLORY_BOTH_NOW } from '../shared/common';
import { TONE_8_IRMOI } from '../shared/theotokos';
import type { Prayer } from '../types';

const REFRAIN = refrain('O holy Angel of God, my guardian, pray to God for me.');
const REFRAIN_TO_JESUS = refrain('O Lord Jesus Christ my God, have mercy on me.');

export const CANON_GUARDIAN_ANGEL: readonly Prayer[] = [
  {
    id: 'troparion',
    title: 'Troparion',
    subtitle: 'Tone 6',
    blocks: [
      'O Angel of God, my holy guardian, keep my life in the fear of Christ God; make my mind firm in the true way, and wound my soul with love for what is above, that being guided by thee I may obtain great mercy from Christ God.',
      GLORY_BOTH_NOW,
      '[Theotokion:] O holy Lady, Mother of Christ our God, who beyond understanding didst bear the Creator of all, join with my guardian Angel in ever entreating His goodness to save my soul, which is held fast by passions, and to grant me remission of sins.',
    ],
  },
  {
    ...ode(
      1,
      'Let us sing to the Lord, Who led His people through the Red Sea; for He alone hath been gloriously glorified.',
      [
        REFRAIN_TO_JESUS,
        'Grant Thy servant, O Saviour, worthily to sing a song and to give praise to the bodiless Angel, my guide and guardian.',
        REFRAIN,
        'Alone I now lie in folly and in sloth; O my guide and guardian, leave me not to perish.',
        GLORY,
        'Direct my mind by thy prayer to do the bidding of God, that I may obtain from God the remission of my sins; and teach me to hate what is evil, I pray thee.',
        BOTH_NOW,
        'Together with my guardian Angel, O Maiden, pray to the Giver of good for me, thy servant; and teach me to do the commandments of thy Son and my Creator.',
      ],
    ),
    subtitle: 'The canon, tone 8',
  },
  ode(
    3,
    'Thou art the firm support of those who run to Thee, O Lord; Thou art the light of those in darkness, and of Thee my spirit singeth.',
    [
      REFRAIN,
      'All my thought and my soul I have laid upon thee, O my guardian; do thou deliver me from every attack of the enemy.',
      REFRAIN,
      'The enemy treadeth me down and afflicteth me, and ever teacheth me to do his desires; but thou, O my guide, leave me not to perish.',
      GLORY,
      'Grant me to sing a song with thanksgiving and zeal to my Creator and God, and to thee, my good guardian Angel. O my deliverer, snatch me from the enemies who afflict me.',
      BOTH_NOW,
      'Heal, O most pure one, the many festering sores that are in my soul, and drive off the enemies who ever war against me.',
      subheading('Sessional hymn, tone 2'),
      'Out of the love of my soul I cry to thee, O guardian of my soul, my all-holy Angel: shelter me, and keep me always from the snares of the evil one, and guide me to the life of heaven, giving me understanding and light and strength.',
      GLORY_BOTH_NOW,
      '[Theotokion:] O most pure Theotokos, unwedded, who without seed didst bear the Master of all, join with my guardian Angel in entreating Him to deliver me from all perplexity, and to give my soul compunction and light, and cleansing from sins, O thou who alone art swift to defend.',
    ],
  ),
  ode(4, TONE_8_IRMOI.ode4, [
    REFRAIN,
    'Entreat God, the Lover of mankind, O my guardian, and leave me not; but keep my life ever in peace, and give me a salvation that none can overthrow.',
    REFRAIN,
    'Having received thee from God as the defender and guardian of my life, O Angel, I pray thee, holy one: free me from troubles of every kind.',
    GLORY,
    'Cleanse my stain by thy holiness, O my guardian; and by thy prayers may I be parted from those on the left hand, and be shown a sharer in glory.',
    BOTH_NOW,
    'I know not where to turn, because of the evils that have surrounded me, O most pure one; but deliver me from them quickly, for to thee alone have I run.',
  ]),
  ode(
    5,
    'Rising early, we cry to Thee: Save us, O Lord; for Thou art our God, and besides Thee we know no other.',
    [
      REFRAIN,
      'Since thou hast boldness before God, O my holy guardian, entreat Him to deliver me from the evils that grieve me.',
      REFRAIN,
      'O bright light, brightly enlighten my soul, my guide and guardian, the Angel given to me by God.',
      GLORY,
      'Though I sleep an evil sleep under the weight of sin, keep me as one awake, O Angel of God, and by thy supplication raise me up to give glory.',
      BOTH_NOW,
      'O Mary, Lady Theotokos unwedded, hope of the faithful, cast down the pride of the enemy, and make glad those who sing of thee.',
    ],
  ),
  ode(
    6,
    'Give me a robe of light, O Thou Who clothest Thyself with light as with a robe, O Christ our God, rich in mercy.',
    [
      REFRAIN,
      'Free me from trials of every kind, and save me from griefs, I pray thee, O holy Angel given to me by God, my good guardian.',
      REFRAIN,
      'Shine on my mind, O good one, and enlighten me, I pray thee, O holy Angel; and teach me always to think what is profitable.',
      GLORY,
      'Quiet the present turmoil of my heart, and strengthen me to keep watch in what is good, O my guardian; and wondrously guide me to the calm that giveth life.',
      BOTH_NOW,
      'The Word of God made His dwelling in thee, O Theotokos, and showed thee to men as a heavenly ladder; for by thee the Most High hath come down to us.',
      subheading('Kontakion, tone 4'),
      'Show thyself merciful to me, O holy Angel of the Lord, my guardian, and be not parted from me, stained as I am; but enlighten me with the light that none can touch, and make me worthy of the Kingdom of Heaven.',
      subheading('Ikos'),
      'My soul is brought low by many temptations: do thou, O holy advocate, make it worthy of the unutterable glory of heaven. O singer in the choirs of the bodiless hosts of God, have mercy on me and keep me, and enlighten my soul with good thoughts, that I may be made rich by thy glory, O my Angel. Cast down the enemies who intend me evil, and make me worthy of the Kingdom of Heaven.',
    ],
  ),
  ode(7, TONE_8_IRMOI.ode7, [
    REFRAIN,
    'Be merciful to me and entreat God, O Angel of the Lord; for I have thee as a defender through all my life, a guide and guardian granted to me by God for ever.',
    REFRAIN,
    'Leave not my wretched soul to be slain by robbers as it goeth on its way, O holy Angel, for God entrusted it to thee without blemish; but set it on the way of repentance.',
    GLORY,
    'I bring thee my soul all put to shame by my evil thoughts and deeds; but come quickly, O my guide, and give me the healing of good thoughts, that I may always turn to the straight paths.',
    BOTH_NOW,
    'O Thou Who in Thine own Person art the Wisdom of the Most High, for the sake of the Theotokos fill with wisdom and divine strength all who cry in faith: O God of our fathers, blessed art Thou.',
  ]),
  ode(8, TONE_8_IRMOI.ode8, [
    REFRAIN,
    'O most good Angel, sent from God, make firm my life, for I am thy servant, and never forsake me, unto the ages.',
    REFRAIN,
    'Thou art a good Angel, the guide and guardian of my soul, and of thee, O most blessed one, I sing unto the ages.',
    GLORY,
    'Be my shelter and my rampart on the day when all men are tried, when deeds both good and evil are tested by fire.',
    BOTH_NOW,
    'Be help and calm to me, thy servant, O Ever-Virgin Theotokos, and let me not be deprived of thy sovereign care.',
  ]),
  ode(9, TONE_8_IRMOI.ode9, [
    REFRAIN_TO_JESUS,
    'Have mercy on me, O my only Saviour, for Thou art merciful and full of pity, and give me a share in the choirs of the righteous.',
    REFRAIN,
    'Grant me ever to think and to do what is good and profitable, O Angel of the Lord, and show me to be strong in weakness and without blame.',
    GLORY,
    'Since thou hast boldness before the King of heaven, join with the other bodiless ones in entreating Him to have mercy on me, wretched as I am.',
    BOTH_NOW,
    'Since thou hast great boldness, O Virgin, before Him Who took flesh of thee, bring me out of my bonds, and give me release and salvation by thy prayers.',
  ]),
  {
    id: 'prayer',
    title: 'Prayer to the Guardian Angel',
    blocks: [
      REFRAIN,
      ...passage(
        'O holy Angel of Christ, I fall down before thee and pray, my holy guardian, given to me from holy baptism for the keeping of my soul and my sinful body. By my sloth and my evil habits I have angered thy most pure brightness, and have driven thee from me by every shameful deed:',
        'By lies, slanders, envy, judging others, scorn, disobedience, hatred of my brother and the remembrance of wrongs; by love of money, adultery, rage and miserliness; by insatiable gluttony and drunkenness; by much talking, by evil and wicked thoughts, by proud ways and the frenzy of lust, being of my own will eager for every desire of the flesh. Oh, how evil is my choice! Even the unreasoning beasts do not act so.',
        'How then canst thou look on me, or draw near to me, who am like a stinking dog? With what eyes, O Angel of Christ, wilt thou look on me, so evilly entangled in vile deeds? And how can I now ask remission of my bitter, evil and wicked acts, into which I fall every day and night, and at every hour?',
        'Yet I fall down and pray thee, my holy guardian: take pity on me, thy sinful and unworthy servant [(name)]. By thy holy prayers be my helper and defender against my evil adversary, and make me a sharer in the Kingdom of God with all the saints, always, both now and ever, and unto the ages of ages. Amen.',
      ),
    ],
  },
];
