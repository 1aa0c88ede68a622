import { ode, passage, refrain, subheading } from '../blocks';
import { BOTH_NOW, GLORY, GLORY_BOTH_NOW, JESUS_PRAYER } from '../shared/common';
import type { Prayer } from '../types';

const REFRAIN = refrain('Have mercy on me, O God, have mercy on me.');

export const CANON_REPENTANCE: readonly Prayer[] = [
  {
    ...ode(
      1,
      'Crossing the deep on foot as though it were dry land, and seeing Pharaoh the pursuer drown, Israel cried out: Let us sing to God a song of victory.',
      [
        REFRAIN,
        'Sinful and burdened, I have now drawn near to Thee, my Master and God. I dare not look up to heaven, but only pray, saying: Give me understanding, O Lord, that I may weep bitterly for my deeds.',
        REFRAIN,
        'Woe to me in my sin! No man is as wretched as I, for repentance is not found in me. Give me tears, O Lord, that I may weep bitterly for my deeds.',
        GLORY,
        'O foolish, wretched man, thou art squandering thy time in sloth. Consider thy life, and turn to the Lord God, and weep bitterly for thy deeds.',
        BOTH_NOW,
        'O most pure Mother of God, look on me, a sinner, and deliver me from the net of the devil, and set me on the way of repentance, that I may weep bitterly for my deeds.',
      ],
    ),
    subtitle: 'To our Lord Jesus Christ, tone 6',
  },
  ode(
    3,
    'None is holy like Thee, O Lord my God, Who hast lifted up the horn of Thy faithful, O Good One, and hast set us firm on the rock of our confession of Thee.',
    [
      REFRAIN,
      'When thrones are placed in the dread court of judgement, what every man hath done will be exposed. Woe then to sinners, as they are sent away to torment! Since thou knowest this, O my soul, repent of thine evil deeds.',
      REFRAIN,
      'For the righteous there will be joy, and for sinners lamentation. None will have power to help us then, but our own deeds will pass sentence on us. So, before the end cometh, repent of thine evil deeds.',
      GLORY,
      'Alas for me, great sinner that I am, stained by deeds and thoughts! So hard is my heart that I have not one tear. Rise up now from the earth, O my soul, and repent of thine evil deeds.',
      BOTH_NOW,
      'Lo, thy Son calleth, O Lady, and teacheth us what is good, yet I, a sinner, ever flee from the good. But do thou, O merciful one, have mercy on me, that I may repent of my evil deeds.',
      subheading('Sessional hymn, tone 6'),
      'I ponder the dread day, and weep for my evil deeds. How shall I answer the immortal King, or with what boldness shall I, the prodigal, look upon the Judge? O Father of tender mercy, only-begotten Son, and Holy Spirit, have mercy on me.',
      GLORY_BOTH_NOW,
      '[Theotokion:] Bound now with the many chains of my sins, and held fast by cruel passions and troubles, I run to thee, my salvation, and cry: Help me, O Virgin, Mother of God.',
    ],
  ),
  ode(
    4,
    'Christ is my strength, my God and my Lord: so the honoured Church singeth as befitteth God, calling out from a pure mind and keeping festival in the Lord.',
    [
      REFRAIN,
      'Broad is the way here, and well suited to the pursuit of pleasure; but it will be bitter on the last day, when the soul is parted from the body. Guard thyself from these things, O man, for the sake of the Kingdom of God.',
      REFRAIN,
      'Why dost thou wrong the needy, and hold back the wage of the hired man? Why hast thou no love for thy brother, and why dost thou chase after lust and pride? Leave these things, O my soul, and repent, for the sake of the Kingdom of God.',
      GLORY,
      'O foolish man, how long wilt thou be sunk in gathering thy wealth like a bee? For soon it will perish like dust and ashes. Seek rather the Kingdom of God.',
      BOTH_NOW,
      'O Lady Theotokos, have mercy on me, a sinner; strengthen me in virtue, and guard me, lest sudden death seize me unprepared; and bring me, O Virgin, to the Kingdom of God.',
    ],
  ),
  ode(
    5,
    'With Thy divine light, O Good One, shine in love upon the souls of those who rise early for Thee, I pray, that they may know Thee, O Word of God, as the true God, Who callest us out of the gloom of sin.',
    [
      REFRAIN,
      'Call to mind, O wretched man, how through thy sins thou art enslaved to lies, to slanders, to robbery, to infirmities, to savage beasts. O my sinful soul, is that what thou didst desire?',
      REFRAIN,
      'My members tremble, for with them all I have incurred guilt: with my eyes by looking, with my ears by listening, with my tongue by speaking evil, giving my whole self up to Gehenna. O my sinful soul, is this what thou didst desire?',
      GLORY,
      'Thou didst receive the prodigal and the thief when they repented, O Saviour; I alone am weighed down with the sloth of sin, and enslaved to evil deeds. O my sinful soul, is this what thou didst desire?',
      BOTH_NOW,
      'O wondrous and swift helper of all men, Mother of God, help me, unworthy as I am; for that is what my sinful soul hath desired.',
    ],
  ),
  ode(
    6,
    'Seeing the sea of life heaving with the storm of trials, I have run to Thy calm harbour, and I cry to Thee: Bring up my life out of corruption, O Thou Who art rich in mercy.',
    [
      REFRAIN,
      'I have lived my life on earth as a prodigal, and have given my soul up to darkness. Now therefore I pray Thee, O merciful Master: free me from this slavery to the enemy, and give me understanding to do Thy will.',
      REFRAIN,
      'Whose deeds are like mine? As a swine lieth in the mire, even so am I in the service of sin. Yet pluck me out of this filth, O Lord, and give me a heart to do what Thou commandest.',
      GLORY,
      'Rouse thyself, O wretched man, and turn to God; call thy sins to mind, and fall down before the Creator with tears and groaning; and He, being merciful, will give thee a mind to know His will.',
      BOTH_NOW,
      'O Virgin Theotokos, most pure one, keep me from evil seen and unseen; take my prayers and carry them to thy Son, that He may give me a mind to do His will.',
      subheading('Kontakion'),
      'O my soul, why art thou growing rich in sins? Why doest thou the will of the devil? In what dost thou place thy hope? Cease from these things, and turn to God with weeping, calling out: O merciful Lord, have mercy on me, a sinner.',
      subheading('Ikos'),
      'Consider, O my soul, the bitter hour of death, and the dread judgement of thy Creator and God; for fearsome angels will take thee, O soul, and lead thee into the eternal fire. Repent, then, before death, crying: O Lord, have mercy on me, a sinner.',
    ],
  ),
  ode(
    7,
    'The angel made the furnace shed dew on the holy youths, while the command of God, which scorched the Chaldeans, persuaded the tyrant to cry: Blessed art Thou, O God of our fathers.',
    [
      REFRAIN,
      'Hope not, O my soul, in corruptible wealth, nor in what is unjustly gathered, for thou knowest not to whom thou wilt leave it all; but cry out: O Christ God, have mercy on me, unworthy as I am.',
      REFRAIN,
      'Trust not, O my soul, in health of body, nor in beauty that swiftly passeth, for thou seest that the strong and the young also die; but cry out: O Christ God, have mercy on me, unworthy as I am.',
      GLORY,
      'Call to mind, O my soul, the life eternal, the Kingdom of Heaven prepared for the saints, and the outer darkness and the wrath of God prepared for the wicked; and cry out: O Christ God, have mercy on me, unworthy as I am.',
      BOTH_NOW,
      'Fall down, O my soul, before the Mother of God, and pray to her, for she is a swift helper of those who repent. She will entreat her Son, Christ God, and He will have mercy on me, unworthy as I am.',
    ],
  ),
  ode(
    8,
    'Out of the flame Thou madest dew to flow for the holy ones, and with water Thou didst burn up the sacrifice of the righteous man; for Thou doest all things, O Christ, by Thy will alone. We exalt Thee on high unto all ages.',
    [
      REFRAIN,
      'How shall I not weep when I ponder death? For I have seen my brother lying in the grave, without glory and without form. What then do I await, and for what do I hope? Only give me, O Lord, repentance before the end. [Twice.]',
      GLORY,
      'I believe that Thou wilt come to judge the living and the dead, and that each will stand in his own rank: the aged and the young, rulers and princes, virgins and priests. And I, where shall I be found? For this cause I cry: Give me, O Lord, repentance before the end.',
      BOTH_NOW,
      'O most pure Theotokos, receive my unworthy prayer, and keep me from sudden death, and grant me repentance before the end.',
    ],
  ),
  ode(
    9,
    'It is not possible for men to see God, on Whom the ranks of angels dare not look; but through thee, O all-pure one, the Word made flesh hath appeared to men. Magnifying Him, with the armies of heaven we call thee blessed.',
    [
      REFRAIN,
      'Now I run to you, O angels, archangels and all the hosts of heaven who stand at the throne of God: pray to your Creator, that He may deliver my soul from eternal torment.',
      REFRAIN,
      'Now I weep before you, O holy patriarchs, kings and prophets, apostles and hierarchs, and all the chosen of Christ: help me at the judgement, that He may save my soul from the power of the enemy.',
      GLORY,
      'Now I lift up my hands to you, O holy martyrs, dwellers in the desert, virgins, righteous ones and all the saints, who pray to the Lord for the whole world, that He may have mercy on me at the hour of my death.',
      BOTH_NOW,
      'O Mother of God, help me, for my hope in thee is strong. Entreat thy Son to set me, unworthy as I am, at His right hand, when He sitteth to judge the living and the dead. Amen.',
    ],
  ),
  {
    id: 'prayer',
    title: 'Prayer after the canon',
    blocks: [
      JESUS_PRAYER,
      ...passage(
        'O Master, Christ God, Who by Thy Passion hast healed my passions, and by Thy wounds hast cured my wounds, grant tears of compunction to me, who have greatly sinned against Thee. Mingle with my body the fragrance of Thy life-giving Body, and with Thy precious Blood sweeten my soul, taking away the bitterness that the adversary hath given me to drink.',
        'Lift up to Thee my mind, which hath sunk down, and bring it up out of the chasm of ruin; for I have no repentance, I have no compunction, I have none of the comforting tears that lead children to their inheritance. My mind is darkened among the passions of this life; I cannot look up to Thee in my sickness; I cannot warm myself with tears of love for Thee.',
        'But, O Master, Lord Jesus Christ, Treasury of good things, grant me repentance whole and entire, and a heart that loveth to labour in seeking Thee. Grant me Thy grace, and make new in me the features of Thine image. I have left Thee: leave me not. Come out to seek me; lead me up to Thy pasture, and number me with the sheep of Thy chosen flock. Feed me with them on the green grass of Thy divine Mysteries, through the prayers of Thy most pure Mother and of all Thy saints. Amen.',
      ),
    ],
  },
];
