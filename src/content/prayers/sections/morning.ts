import { passage, rubric, subheading, verses } from '../blocks';
import {
  BOTH_NOW,
  COME_LET_US_WORSHIP,
  DISMISSAL,
  GLORY,
  GLORY_BOTH_NOW,
  IN_THE_NAME,
  LORD_HAVE_MERCY_12,
  LORD_HAVE_MERCY_3,
  LORDS_PRAYER,
  MOST_HOLY_TRINITY,
  TRISAGION,
} from '../shared/common';
import { PSALM_50 } from '../shared/psalm50';
import { GLORY_AND_INVOCATION, HYMN_TO_THE_THEOTOKOS } from '../shared/seasonal';
import type { Prayer } from '../types';

const THRICE_HOLY = 'Holy, Holy, Holy art Thou, O God; through the Theotokos have mercy on us.';

export const MORNING: readonly Prayer[] = [
  {
    id: 'opening',
    title: 'Opening prayers',
    blocks: [
      rubric(
        'On rising, before anything else, stand reverently before God, Who sees all. Make the sign of the Cross and say:',
      ),
      IN_THE_NAME,
      rubric(
        'Wait a little, until your senses are quiet and your thoughts have left earthly things. Then pray without haste, with an attentive heart.',
      ),
      subheading('The publican’s prayer (Luke 18:13)'),
      'God, be merciful to me, a sinner. [Bow.]',
      subheading('The opening prayer'),
      'O Lord Jesus Christ, Son of God, for the sake of the prayers of Thy most pure Mother and of all the saints, have mercy on us. Amen.',
      GLORY_AND_INVOCATION,
    ],
  },
  TRISAGION,
  MOST_HOLY_TRINITY,
  LORDS_PRAYER,
  {
    id: 'trinity-troparia',
    title: 'Troparia to the Trinity',
    blocks: [
      `Risen from sleep, we fall down before Thee, O Good One, and cry to Thee, O Mighty One, the song of the angels: ${THRICE_HOLY}`,
      GLORY,
      `Thou hast roused me from my bed and from sleep, O Lord; give light to my mind and my heart, and open my lips to sing of Thee, O Holy Trinity: ${THRICE_HOLY}`,
      BOTH_NOW,
      `Without warning the Judge will come, and the deeds of each will be uncovered; but in fear we call out at midnight: ${THRICE_HOLY}`,
      LORD_HAVE_MERCY_12,
    ],
  },
  {
    id: 'on-rising',
    title: 'Thanksgiving on rising',
    subtitle: 'To the Most Holy Trinity',
    blocks: [
      ...passage(
        'Risen from sleep, I give Thee thanks, O Holy Trinity, that in Thy great goodness and long-suffering Thou hast not been angry with me, slothful and sinful as I am, nor destroyed me along with my iniquities, but hast loved mankind as Thou ever dost, and hast raised me up as I lay without hope, to keep the morning watch and to glorify Thy might.',
        'And now give light to the eyes of my mind, and open my mouth, that I may meditate on Thy words, and understand Thy commandments, and do Thy will, and sing to Thee with thanksgiving from the heart, and praise Thine all-holy name, the name of the Father, and of the Son, and of the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
      ),
      ...COME_LET_US_WORSHIP,
    ],
  },
  PSALM_50,
  {
    id: 'creed',
    title: 'The Creed',
    subtitle: 'The Symbol of Faith',
    blocks: passage(
      'I believe in one God, the Father Almighty, Maker of heaven and earth, and of all things visible and invisible.',
      'And in one Lord Jesus Christ, the Son of God, the Only-begotten, begotten of the Father before all ages; Light of Light, true God of true God; begotten, not made; of one essence with the Father; by Whom all things were made.',
      'Who for us men and for our salvation came down from heaven, and was incarnate of the Holy Spirit and the Virgin Mary, and became man. And was crucified for us under Pontius Pilate, and suffered, and was buried. And rose again on the third day, according to the Scriptures. And ascended into heaven, and sitteth at the right hand of the Father. And shall come again with glory to judge the living and the dead; Whose Kingdom shall have no end.',
      'And in the Holy Spirit, the Lord, the Giver of life, Who proceedeth from the Father; Who with the Father and the Son together is worshipped and glorified; Who spake by the prophets.',
      'In one, Holy, Catholic and Apostolic Church. I confess one baptism for the remission of sins. I look for the resurrection of the dead, and the life of the age to come. Amen.',
    ),
  },
  {
    id: 'prayer-1',
    title: 'First prayer',
    subtitle: 'Of St Macarius the Great',
    blocks: [
      'O God, cleanse me, a sinner, for never have I done what is good before Thee; yet deliver me from the evil one, and let Thy will be done in me, that without condemnation I may open my unworthy mouth and praise Thy holy name, the name of the Father, and of the Son, and of the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ],
  },
  {
    id: 'prayer-2',
    title: 'Second prayer',
    subtitle: 'Of St Macarius the Great',
    blocks: [
      'Risen from sleep, I bring Thee the song of midnight, O Saviour, and falling at Thy feet I cry to Thee: Let me not fall asleep in the death of sin, but take pity on me, O Thou Who wast crucified of Thine own will. Make haste to lift me up as I lie in sloth, and save me as I stand before Thee in prayer; and after the sleep of the night make a day without sin to dawn on me, O Christ God, and save me.',
    ],
  },
  {
    id: 'prayer-3',
    title: 'Third prayer',
    subtitle: 'Of St Macarius the Great',
    blocks: [
      'To Thee, O Master, Lover of mankind, I run as I rise from sleep, and by Thy mercy I set myself to Thy works; and I pray Thee: help me at every time and in every matter, and deliver me from every evil thing of this world and from the urging of the devil, and save me, and bring me into Thine eternal Kingdom. For Thou art my Maker, and the Provider and Giver of every good; in Thee is all my hope, and to Thee I send up glory, now and ever, and unto the ages of ages. Amen.',
    ],
  },
  {
    id: 'prayer-4',
    title: 'Fourth prayer',
    subtitle: 'Of St Macarius the Great',
    blocks: [
      'O Lord, in Thine abundant goodness and Thy great compassions Thou hast granted me, Thy servant, to come through the hours of the past night unharmed by any evil of the adversary. Do Thou Thyself, O Master, Creator of all things, count me worthy to do Thy will by Thy true light and with an enlightened heart, now and ever, and unto the ages of ages. Amen.',
    ],
  },
  {
    id: 'prayer-5',
    title: 'Fifth prayer',
    subtitle: 'Of St Basil the Great',
    blocks: passage(
      'O Lord Almighty, God of hosts and of all flesh, Who dwellest in the heights and regardest the lowly, Who searchest hearts and inmost parts and plainly foreknowest what men keep hidden; O Light without beginning and everlasting, in Whom there is no change nor any shadow of turning:',
      'Do Thou Thyself, O immortal King, receive the supplications which at this hour we make to Thee with defiled lips, taking courage from the abundance of Thy compassions. Forgive us the offences we have committed in deed and word and thought, knowingly or unknowingly, and cleanse us from every stain of flesh and spirit.',
      'And grant us to pass through the whole night of this present life with a wakeful heart and a sober mind, awaiting the coming of the bright and manifest day of Thine only-begotten Son, our Lord and God and Saviour Jesus Christ, when the Judge of all will come with glory to repay each according to his works.',
      'May we be found, not fallen and grown idle, but awake and risen to our labour, and ready to go in with Him to the joy and the divine bridal chamber of His glory, where the voice of those who keep the feast is never silent, and the delight of those who behold the unutterable beauty of Thy face is beyond all telling. For Thou art the true Light that enlighteneth and halloweth all things, and of Thee all creation singeth unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-6',
    title: 'Sixth prayer',
    subtitle: 'Of St Basil the Great',
    blocks: passage(
      'Thee do we bless, O God most high and Lord of mercy, Who always doest for us things great and past searching out, glorious and full of awe, that cannot be numbered; Who hast given us sleep to rest our weakness and to ease the toils of our toil-worn flesh. We thank Thee that Thou hast not destroyed us along with our iniquities, but hast loved mankind as Thou ever dost, and hast raised us up as we lay without hope, to glorify Thy might.',
      'Therefore we entreat Thy measureless goodness: give light to our thoughts and our eyes, and rouse our mind from the heavy sleep of sloth. Open our mouths and fill them with Thy praise, that we may be able without wavering to sing and give thanks to Thee, the God Who is glorified in all and by all, the Father without beginning, with Thine only-begotten Son and Thine all-holy and good and life-giving Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-7',
    title: 'Seventh prayer',
    subtitle: 'To the Most Holy Theotokos',
    blocks: [
      'I sing thy grace, O Lady, and I pray thee: fill my mind with grace.',
      ...verses(
        'Teach me to walk upright in the way of the commandments of Christ.',
        'Give me strength to keep awake for song, and drive off the sleep of despondency.',
        'I am bound with the chains of my falls: loose me by thine entreaties, O Bride of God.',
        'Guard me by night and by day, and deliver me from the enemies that war against me.',
        'Thou who didst bear God, the Giver of life, revive me, whom the passions have slain.',
        'Thou who didst bear the Light that hath no evening, give light to my soul, which is grown blind.',
        'O wondrous palace of the Master, make me a house of the Divine Spirit.',
        'Thou who didst bear the Physician, cure my soul of the passions of many years.',
        'I am tossed by the storm of life: steer me to the path of repentance.',
        'Deliver me from the eternal fire, from the evil worm, and from the pit of Tartarus.',
        'Make me not a joy to the demons, guilty though I am of many sins.',
        'Make me new, O all-blameless one, for I have grown old in sins that I no longer feel.',
        'Make me a stranger to every torment, and entreat the Master of all.',
        'Count me worthy to gain the gladness of heaven with all the saints.',
        'O most holy Virgin, hear the voice of thine unprofitable servant.',
        'Give me a stream of tears, O most pure one, to wash away the stain of my soul.',
        'Without ceasing I bring thee groanings from my heart: be zealous for me, O Lady.',
        'Receive my service of prayer, and carry it to the God of tender mercy.',
        'Thou who art higher than the angels, raise me higher than the confusion of the world.',
        'O light-bearing tabernacle of heaven, guide aright the spiritual grace within me.',
        'I lift up in praise my hands and my lips, though they are stained with defilement, O all-blameless one.',
        'Deliver me from the harms that corrupt the soul, by thine earnest entreaty to Christ, to Whom belong honour and worship, now and ever, and unto the ages of ages. Amen.',
      ),
    ],
  },
  {
    id: 'prayer-8',
    title: 'Eighth prayer',
    subtitle: 'To our Lord Jesus Christ',
    blocks: passage(
      'O Lord Jesus Christ, my God, rich in mercy and all-merciful, out of great love Thou camest down and tookest flesh, that Thou mightest save all. And now again, O Saviour, save me by grace, I pray Thee; for if Thou shouldest save me for my works, that would be no grace and no gift, but rather a debt. Yea, Thou art abundant in compassions, and Thy mercy is beyond all telling; for Thou hast said, O my Christ: He that believeth in Me shall live, and shall never see death.',
      'If then faith in Thee saveth the despairing, lo, I believe: save me, for Thou art my God and my Maker. Let faith be counted to me in place of works, O my God, for Thou wilt find no works at all to justify me. But let this my faith be enough in place of them all; let it make answer, let it justify me, let it show me to be a sharer in Thine eternal glory.',
      "Let not Satan seize me, O Word, and boast that he hath torn me from Thy hand and Thy fold. But whether I will it or not, save me, O Christ my Saviour; come quickly to my help, quickly, for I am perishing. For from my mother's womb Thou art my God.",
      'Grant me, O Lord, to love Thee now as once I loved sin itself, and in turn to labour for Thee earnestly and without sloth, as before I laboured for Satan the deceiver. Above all will I labour for Thee, my Lord and God Jesus Christ, all the days of my life, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-9',
    title: 'Ninth prayer',
    subtitle: 'To the Guardian Angel',
    blocks: passage(
      'O holy Angel, who watchest over my wretched soul and my life beset by passions, leave me not, a sinner, nor withdraw from me for my want of self-restraint. Give the evil demon no room to rule me through the tyranny of this mortal body. Strengthen my poor and failing hand, and set me on the way of salvation.',
      'Yea, O holy Angel of God, guardian and protector of my wretched soul and body, forgive me all wherein I have grieved thee all the days of my life, and whatever sin I have committed in this night now past. Shelter me through the present day, and keep me from every temptation of the adversary, that by no sin I may anger God; and pray to the Lord for me, that He may make me firm in the fear of Him, and show me to be a servant worthy of His goodness. Amen.',
    ),
  },
  {
    id: 'prayer-10',
    title: 'Tenth prayer',
    subtitle: 'To the Most Holy Theotokos',
    blocks: [
      'My most holy Lady Theotokos, by thy holy and all-powerful entreaties drive far from me, thy lowly and wretched servant, despondency, forgetfulness, folly and carelessness, and drive all unclean, evil and blasphemous thoughts from my wretched heart and my darkened mind. Put out the flame of my passions, for I am poor and wretched. Deliver me from many grievous memories and designs, and set me free from every working of evil. For thou art blessed by all generations, and thy most honoured name is glorified unto the ages of ages. Amen.',
    ],
  },
  {
    id: 'patron-saint',
    title: 'To your patron saint',
    blocks: [
      rubric('Call on the saint whose name you bear:'),
      'Pray to God for me, O holy [(name)], who hast been pleasing to God; for I run to thee with all my heart, my swift helper, who prayest for my soul.',
    ],
  },
  {
    id: 'theotokos-virgin',
    title: 'Hymn to the Theotokos',
    blocks: [
      'Rejoice, O Virgin Theotokos, Mary full of grace: the Lord is with thee. Blessed art thou among women, and blessed is the Fruit of thy womb; for thou didst bear the Saviour of our souls.',
    ],
  },
  {
    id: 'troparion-of-the-cross',
    title: 'Troparion of the Cross',
    subtitle: 'A prayer for the homeland',
    blocks: [
      'O Lord, save Thy people and bless Thine inheritance, granting to Orthodox Christians victories over their adversaries, and guarding Thy commonwealth by Thy Cross.',
    ],
  },
  {
    id: 'for-the-living',
    title: 'For the living',
    subtitle: 'The short form; a fuller one follows',
    blocks: [
      'Save, O Lord, and have mercy on my spiritual father [(name)], my parents and kindred, those set over me, my teachers and benefactors, {living}, and all Orthodox Christians.',
    ],
  },
  {
    id: 'for-the-departed',
    title: 'For the departed',
    subtitle: 'The short form; a fuller one follows',
    blocks: [
      'Give rest, O Lord, to the souls of Thy servants who have fallen asleep: my parents, kindred and benefactors, {departed}, and all Orthodox Christians. Forgive them all their sins, willing and unwilling, and grant them the Kingdom of Heaven.',
    ],
  },
  {
    id: 'commemoration-of-the-living',
    title: 'Commemoration of the living',
    blocks: [
      rubric(
        'If you can, read these fuller commemorations in place of the two short prayers above.',
      ),
      ...passage(
        'Remember, O Lord Jesus Christ our God, Thy mercies and compassions which are from of old, for the sake of which Thou becamest man, and wast pleased to endure crucifixion and death for the salvation of those who rightly believe in Thee; and having risen from the dead, Thou didst ascend into heaven, and sittest at the right hand of God the Father, and regardest the lowly entreaties of those who call on Thee with all their heart. Incline Thine ear, and hear the lowly supplication which I, Thine unprofitable servant, offer Thee for all Thy people as a sweet spiritual fragrance.',
        'And first of all remember Thy Holy, Catholic and Apostolic Church, which Thou hast purchased with Thy precious Blood. Establish and strengthen her, enlarge and multiply her, give her peace, and keep her for ever unconquered by the gates of Hades. Still the divisions of the Churches, quench the raging of the nations, and swiftly overthrow and uproot the heresies that arise, and bring them to nothing by the power of Thy Holy Spirit. [Bow.]',
      ),
      'Save, O Lord, and have mercy on our land, which Thou keepest, on its authorities and its armed forces. Surround their rule with peace, and put every enemy and adversary under the feet of the Orthodox; and speak to their hearts things peaceable and good concerning Thy Holy Church and all Thy people, that we may live a calm and quiet life in right belief, and in all godliness and purity. [Bow.]',
      'Save, O Lord, and have mercy on our great lord and father, the most holy Patriarch [(name)], the most reverend Orthodox metropolitans, archbishops and bishops, the priests and deacons, and all the clergy of the Church, whom Thou hast appointed to tend Thy spiritual flock; and by their prayers have mercy on me, a sinner, and save me. [Bow.]',
      'Save, O Lord, and have mercy on my spiritual father [(name)], and by his holy prayers forgive my sins. [Bow.]',
      'Save, O Lord, and have mercy on my parents, my brothers and sisters, my kindred in the flesh, all my near relations, and my friends, {living}; and grant them Thy good things, both of this world and of the world above. [Bow.]',
      'Save, O Lord, and in the abundance of Thy compassions have mercy on all priest-monks, monks and nuns, and all who live in virginity, reverence and fasting in monasteries and deserts, in caves and mountains, on pillars and in seclusion, in the clefts of the rocks and the islands of the sea, and who in every place of Thy dominion live in right belief, and devoutly serve Thee and pray to Thee. Lighten their burden, comfort their sorrow, give them power and strength to struggle for Thy sake, and by their prayers grant me the remission of my sins. [Bow.]',
      'Save, O Lord, and have mercy on the old and the young, the poor, the orphans and the widows; on those in sickness and in grief, in troubles and sorrows, in hardship and captivity, in prison and in exile; and above all on those Thy servants who for Thy sake and for the Orthodox faith are persecuted by godless nations, by apostates and by heretics. Remember them, visit, strengthen and comfort them, and by Thy power speedily grant them relief, freedom and deliverance. [Bow.]',
      'Save, O Lord, and have mercy on those who do us good, who show us mercy and feed us, who have given us alms and have charged us, unworthy as we are, to pray for them, and who give us rest. Deal mercifully with them, granting them all their petitions that lead to salvation, and the gift of eternal good things. [Bow.]',
      'Save, O Lord, and have mercy on those who are sent out to serve and those who travel, our fathers and brethren, and all Orthodox Christians. [Bow.]',
      'Save, O Lord, and have mercy on those whom in my folly I have made to stumble, and have turned from the way of salvation, and have led to evil and unseemly deeds. By Thy divine providence bring them back again to the way of salvation. [Bow.]',
      'Save, O Lord, and have mercy on those who hate me and wrong me and bring troubles upon me, and leave them not to perish on account of me, a sinner. [Bow.]',
      'Shine with the light of the knowledge of Thee on those who have fallen away from the Orthodox faith and are blinded by ruinous heresies, and number them with Thy Holy, Apostolic and Catholic Church. [Bow.]',
    ],
  },
  {
    id: 'commemoration-of-the-departed',
    title: 'Commemoration of the departed',
    blocks: [
      'Remember, O Lord, those who have gone from this life: the right-believing kings and queens, the faithful princes and princesses, the most holy patriarchs, the most reverend Orthodox metropolitans, archbishops and bishops, and those who have served Thee in the priesthood, among the clergy of the Church and in the monastic order; and give them rest with the saints in Thine eternal dwellings. [Bow.]',
      'Remember, O Lord, the souls of Thy servants who have fallen asleep, my parents and all my kindred in the flesh, {departed}; and forgive them all their sins, willing and unwilling, granting them the Kingdom, and a share in Thine eternal good things, and the delight of Thine endless and blessed life. [Bow.]',
      'Remember also, O Lord, all our fathers, brothers and sisters who have fallen asleep in the hope of resurrection and eternal life, the Orthodox Christians who lie here and in every place. Give them a dwelling with Thy saints, where the light of Thy face shineth upon them; and have mercy on us, for Thou art good and the Lover of mankind. Amen. [Bow.]',
      'Grant, O Lord, remission of sins to all our fathers, brothers and sisters who have gone before us in faith and in the hope of resurrection, and make their memory eternal. [Three times.]',
    ],
  },
  {
    id: 'closing',
    title: 'Closing prayers',
    blocks: [HYMN_TO_THE_THEOTOKOS, GLORY_BOTH_NOW, LORD_HAVE_MERCY_3, DISMISSAL],
  },
];
