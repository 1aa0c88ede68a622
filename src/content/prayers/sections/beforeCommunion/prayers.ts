import { passage } from '../../blocks';
import type { Prayer } from '../../types';

export const COMMUNION_PRAYERS: readonly Prayer[] = [
  {
    id: 'prayer-1',
    title: 'First prayer',
    subtitle: 'Of St Basil the Great',
    blocks: passage(
      'O Master, Lord Jesus Christ our God, Wellspring of life and immortality, Maker of all creation seen and unseen, Son of the Father Who is without beginning, Thyself with Him everlasting and without beginning: in Thine exceeding goodness Thou didst clothe Thyself in flesh in the last days, and wast crucified and buried for us, thankless and ill-disposed as we are, and with Thy Blood didst make new our nature, which sin had corrupted. Do Thou Thyself, O immortal King, receive the repentance even of me, a sinner; incline Thine ear to me, and hear my words.',
      'For I have sinned, O Lord, I have sinned against heaven and before Thee, and am not worthy to look up to the height of Thy glory; for I have angered Thy goodness by breaking Thy commandments and not heeding Thy bidding. But Thou, O Lord, Who bearest no malice, Who art long-suffering and rich in mercy, hast not given me up to perish with my iniquities, but in every way awaitest my conversion.',
      'For Thou hast said by Thy prophet, O Lover of mankind: In no wise do I desire the death of the sinner, but that he should turn and live. For it is not Thy will, O Master, to destroy what Thy hands have formed, nor hast Thou pleasure in the ruin of men; but Thou willest that all should be saved and come to the knowledge of the truth.',
      'Therefore, although I am unworthy of heaven and earth, and of this passing life, having made myself wholly subject to sin and a slave to pleasures, and having defiled Thine image, yet, being Thy work and Thy creature, I do not despair of my salvation, wretched as I am, but take courage from Thy measureless tender mercy, and I come.',
      'Receive me also, then, O Lord, Lover of mankind, as Thou didst the harlot, the thief, the publican and the prodigal; and take away the heavy burden of my sins, Thou Who takest away the sin of the world and healest the infirmities of men, Who callest to Thyself those who labour and are burdened and givest them rest, Who camest to call not the righteous but sinners to repentance.',
      'Cleanse me from every stain of flesh and spirit, and teach me to bring holiness to perfection in the fear of Thee; that receiving a portion of Thy holy things with the clear witness of my conscience, I may be joined to Thy holy Body and Blood, and may have Thee living and abiding in me, with the Father and Thy Holy Spirit.',
      'Yea, O Lord Jesus Christ my God, let not the communion of Thy most pure and life-giving Mysteries be for my judgement, nor let me grow weak in soul and body by partaking of them unworthily. But grant me, even to my last breath, to receive a portion of Thy holy things without condemnation, for fellowship with the Holy Spirit, as provision for the way to eternal life, and for an acceptable answer at Thy dread judgement seat; that I too, with all Thy chosen, may be a sharer in the incorruptible good things which Thou, O Lord, hast prepared for those who love Thee, in whom Thou art glorified above all unto the ages. Amen.',
    ),
  },
  {
    id: 'prayer-2',
    title: 'Second prayer',
    subtitle: 'Of St John Chrysostom',
    blocks: passage(
      'O Lord my God, I know that I am neither worthy nor fit that Thou shouldest come under the roof of the house of my soul, for it is all empty and fallen down, and Thou hast in me no worthy place to lay Thy head. But as Thou didst humble Thyself from on high for our sake, so humble Thyself now to my lowliness. And as Thou didst consent to lie in a cave and in a manger of unreasoning beasts, so consent also to enter the manger of my unreasoning soul, and my defiled body.',
      'And as Thou didst not think it beneath Thee to go in and sup with sinners in the house of Simon the leper, so be pleased to enter also the house of my lowly soul, leprous and sinful as it is. And as Thou didst not thrust away the harlot, a sinner like me, when she came and touched Thee, so take pity also on me, a sinner, as I come and touch Thee. And as Thou didst not loathe her stained and unclean mouth when it kissed Thee, so do not loathe my mouth, more stained and unclean than hers, nor my foul and unclean lips, nor my stained and most unclean tongue.',
      'But let the live coal of Thy most holy Body and Thy precious Blood be to me for the hallowing, the enlightening and the health of my lowly soul and body; for the easing of the weight of my many sins; for a guard against every working of the devil; for the driving away and restraining of my evil and wicked habits; for the putting to death of the passions; for the keeping of Thy commandments; for the increase of Thy divine grace; and for the gaining of Thy Kingdom.',
      'For I come to Thee, O Christ God, not in contempt, but taking courage from Thine unutterable goodness, and lest by keeping long away from Thy communion I be caught as prey by the wolf that hunteth souls. Therefore I pray Thee, O Master, Who alone art holy: hallow my soul and body, my mind and heart, my belly and my inmost parts, and make me wholly new. Root the fear of Thee in my members, and let Thy hallowing never be taken from me.',
      'Be my helper and defender, steering my life in peace, and counting me worthy to stand at Thy right hand with Thy saints; through the prayers and supplications of Thy most pure Mother, of Thine immaterial ministers and most pure hosts, and of all the saints who have been pleasing to Thee from the beginning of the world. Amen.',
    ),
  },
  {
    id: 'prayer-3',
    title: 'Third prayer',
    subtitle: 'Of St Symeon Metaphrastes',
    blocks: passage(
      'O Lord, Who alone art pure and incorruptible, in the unutterable mercy of Thy love for mankind Thou didst take on our whole frame from the pure and virgin blood of her who bore Thee beyond nature, by the coming of the Divine Spirit and the good will of the everlasting Father, O Christ Jesus, Wisdom and Peace and Power of God.',
      'Thou Who didst take flesh, and in it didst accept the life-giving and saving sufferings, the Cross, the nails, the spear and death: put to death the passions of my body, which corrupt the soul. Thou Who by Thy burial didst take captive the kingdom of Hades: bury my evil counsels under good thoughts, and overthrow the spirits of wickedness.',
      'Thou Who by Thy life-bearing Resurrection on the third day didst raise up our fallen forefather: raise me up, who have slipped through sin, and set before me the ways of repentance. Thou Who by Thy most glorious Ascension didst deify the flesh that Thou tookest, and didst honour it with a seat at the right hand of the Father: count me worthy, by the communion of Thy holy Mysteries, to gain a place on the right hand with those who are saved.',
      'Thou Who by the descent of Thy Spirit, the Comforter, didst make Thy sacred disciples precious vessels: show me also to be a vessel of His coming. Thou Who art to come again to judge the world in righteousness: be pleased that I too may meet Thee on the clouds, my Judge and Maker, with all Thy saints; that without end I may glorify Thee and sing Thy praise, with Thy Father Who is without beginning, and Thy most holy and good and life-giving Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-4',
    title: 'Fourth prayer',
    subtitle: 'Of St Symeon Metaphrastes',
    blocks: passage(
      'As though I stood at Thy dread and impartial judgement seat, O Christ God, receiving my sentence and giving account of the evils I have done, so today, before the day of my condemnation cometh, I stand at Thy holy altar before Thee and before Thy dread and holy angels, and bowed down by my own conscience I bring forward my evil and lawless deeds, laying them open and accusing them. See my lowliness, O Lord, and remit all my sins; see how my iniquities have grown to be more than the hairs of my head.',
      'For what evil have I not done? What sin have I not committed? What evil have I not pictured in my soul? Already in very deed I have committed fornication, adultery, pride, conceit, reviling, blasphemy, idle talk, unseemly laughter, drunkenness, greed of the palate, gluttony, hatred, envy, love of money, love of possessions, extortion, self-love, love of glory, theft, injustice, ill-gotten gain, jealousy, slander and lawlessness. Every sense and every member I have defiled, corrupted and made useless, and I have become in every way a workshop of the devil.',
      'And I know, O Lord, that my iniquities have risen above my head; but the abundance of Thy compassions is without measure, and the mercy of Thy goodness, which beareth no malice, is beyond telling, and there is no sin that conquereth Thy love for mankind. Therefore, O most wondrous King, O Lord Who bearest no malice, make Thy mercies wonderful even in me, a sinner; show the power of Thy goodness, make known the strength of Thy tender mercy, and receive me, a sinner, as I turn to Thee.',
      'Receive me as Thou didst receive the prodigal, the thief and the harlot. Receive me, who have sinned against Thee beyond all measure in word and deed, in unseemly desire and senseless thought. And as Thou didst receive those who came at the eleventh hour and had done nothing worthy, so receive me also, a sinner; for I have greatly sinned and been defiled, and have grieved Thy Holy Spirit, and have saddened Thy heart that loveth mankind, in deed and word and thought, by night and by day, openly and in secret, willingly and unwillingly.',
      'And I know that Thou wilt set my sins before me just as I committed them, and wilt call me to account for those in which I sinned knowingly and beyond excuse. But, O Lord, O Lord, rebuke me not with Thy righteous judgement, nor in Thy wrath, neither chasten me in Thine anger. Have mercy on me, O Lord, for I am not only weak, but am also Thy creature. Thou, O Lord, hast established the fear of Thee in me, and yet I have done what is evil in Thy sight. Against Thee alone have I sinned; but I pray Thee, enter not into judgement with Thy servant. For if Thou shouldest mark iniquities, O Lord, O Lord, who shall stand?',
      'For I am a deep sea of sin, and am neither worthy nor fit to look up and see the height of heaven, because of the multitude of my sins, which cannot be numbered; for every misdeed, every deceit and device of Satan, corruption, the remembrance of wrongs, the counselling of sin, and ten thousand other passions have never been lacking in me. By what sins have I not been corrupted? By what evils have I not been held fast? I have committed every sin, and have laid up every uncleanness in my soul; I have become useless to Thee, my God, and to men. Who shall raise me up, who am fallen into such evils and so many sins?',
      'O Lord my God, in Thee have I put my trust. If there is any hope of salvation for me, if Thy love for mankind conquereth the multitude of my iniquities, be my Saviour; and according to Thy compassions and Thy mercies loose, remit and forgive all wherein I have sinned against Thee; for my soul is filled with many evils, and in myself there is no hope of salvation. Have mercy on me, O God, according to Thy great mercy; repay me not according to my works, nor condemn me according to my deeds, but turn me, defend me, and deliver my soul from the evils that have grown up with it and the grievous things it hath taken in.',
      "Save me for Thy mercy's sake, that where sin hath multiplied, Thy grace may abound yet more; and I will praise and glorify Thee always, all the days of my life. For Thou art the God of those who repent and the Saviour of those who sin, and to Thee we send up glory, with Thy Father Who is without beginning, and Thy most holy and good and life-giving Spirit, now and ever, and unto the ages of ages. Amen.",
    ),
  },
  {
    id: 'prayer-5',
    title: 'Fifth prayer',
    subtitle: 'Of St John of Damascus',
    blocks: passage(
      'O Master, Lord Jesus Christ our God, Who alone hast authority to remit the sins of men, since Thou art good and the Lover of mankind, pass over all my offences, of knowledge and of ignorance, and count me worthy to partake without condemnation of Thy divine, most glorious, most pure and life-giving Mysteries:',
      'Not for a burden, nor for torment, nor for the increase of sins, but for cleansing and hallowing, and as a pledge of the life and the Kingdom to come; as a rampart and a help, for the turning back of my adversaries, and for the destroying of my many sins. For Thou art the God of mercy, of compassions and of love for mankind, and to Thee we send up glory, with the Father and the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-6',
    title: 'Sixth prayer',
    subtitle: 'Of St Basil the Great',
    blocks: passage(
      'I know, O Lord, that I partake unworthily of Thy most pure Body and Thy precious Blood, and that I am guilty, and eat and drink judgement to myself, not discerning Thy Body and Blood, O my Christ and God. But taking courage from Thy compassions I come to Thee, Who hast said: He that eateth My flesh and drinketh My blood abideth in Me, and I in him. Take pity, therefore, O Lord, and expose me not, a sinner, but deal with me according to Thy mercy.',
      'And let these holy things be to me for healing and cleansing, for enlightening and safekeeping, for salvation and the hallowing of soul and body; for the driving away of every fantasy, every evil deed, and every working of the devil that stirreth through thought in my members; for boldness and love toward Thee; for the amending and steadying of my life; for growth in virtue and perfection; for the fulfilling of the commandments; for fellowship with the Holy Spirit; as provision for the way to eternal life, and for an acceptable answer at Thy dread judgement seat; and not for judgement or for condemnation.',
    ),
  },
  {
    id: 'prayer-7',
    title: 'Seventh prayer',
    subtitle: 'Of St Symeon the New Theologian',
    blocks: passage(
      'From lips that are stained, from a heart that is foul, from an unclean tongue, from a soul defiled, receive my supplication, O my Christ; and despise neither my words, nor my ways, nor my shamelessness. Give me boldness to say what I would, O my Christ; or rather, teach me what I ought to do and to say.',
      'I have sinned more than the harlot, who learned where Thou wast lodging, and bought myrrh, and came boldly to anoint Thy feet, the feet of my God, my Master and my Christ. As Thou didst not thrust her away when she came with all her heart, so do not loathe me, O Word; but give me Thy feet, to hold and to kiss, and boldly to anoint them with streams of tears, as with myrrh of great price. Wash me with my tears; cleanse me with them, O Word. Remit my offences also, and grant me forgiveness.',
      'Thou knowest the multitude of my evils; Thou knowest my sores, and Thou seest my wounds. But Thou knowest also my faith, and seest my intent, and hearest my sighing. Nothing is hidden from Thee, my God, my Creator, my Deliverer: not one falling tear, nor any part of a tear. Thine eyes have seen what I have not yet wrought, and in Thy book the things still undone are already written before Thee.',
      'See my lowliness, see how great is my toil, and remit all my sins, O God of all; that with a pure heart, a trembling mind and a contrite soul I may partake of Thine unstained and most holy Mysteries, by which everyone who eateth and drinketh with a pure heart is given life and is deified. For Thou hast said, O my Master: Everyone who eateth My Flesh and drinketh My Blood abideth in Me, and in him am I also.',
      'Wholly true is the word of my Master and God; for when I partake of the divine and deifying graces, I am no more alone, but am with Thee, my Christ, the Light of the threefold Sun that enlighteneth the world. Let me not, then, remain alone, apart from Thee, the Giver of life, my breath, my life, my joy, the salvation of the world.',
      'For this cause I have drawn near to Thee, as Thou seest, with tears and with a contrite soul, asking to receive deliverance from my offences, and to partake without condemnation of Thy life-giving and blameless Mysteries; that Thou mayest abide, as Thou hast said, with me who am thrice wretched; lest the deceiver, finding me without Thy grace, seize me by his guile, and having deceived me lead me away from Thy deifying words.',
      'For this cause I fall at Thy feet and cry to Thee with fervour: As Thou didst receive the prodigal, and the harlot when she came, so receive me, prodigal and stained, O Compassionate One, as I come to Thee now with a contrite soul. I know, O Saviour, that no other hath sinned against Thee as I have, nor done the deeds that I have done.',
      'But this again I know: that neither the greatness of offences nor the multitude of sins surpasseth the great long-suffering of my God and His utmost love for mankind. Those who repent with fervour Thou dost cleanse and make bright with the mercy of Thy compassion, and makest them partakers of light, ungrudgingly making them sharers in Thy Godhead; and, a thing strange to angels and to the thoughts of men, Thou speakest with them often, as with Thy true friends.',
      'These things make me bold; these things give me wings, O my Christ. And taking courage from the wealth of Thy kindness to us, rejoicing and trembling at once, I who am grass partake of fire; and, O strange wonder, I am bedewed and not burned, even as the bush of old was aflame and was not consumed.',
      'Now with a thankful mind and a thankful heart, with thankfulness in all the members of my soul and body, I worship and magnify and glorify Thee, my God, for Thou art blessed, both now and unto the ages.',
    ),
  },
  {
    id: 'prayer-8',
    title: 'Eighth prayer',
    subtitle: 'Of St John Chrysostom',
    blocks: passage(
      'O God, loose, remit and forgive me the sins that I have committed against Thee, whether in word, or in deed, or in thought, willingly or unwillingly, with understanding or without it. Forgive me them all, for Thou art good and the Lover of mankind.',
      'And through the prayers of Thy most pure Mother, of Thy spiritual ministers and holy hosts, and of all the saints who have been pleasing to Thee from the beginning of the world, be pleased that I may receive without condemnation Thy holy and most pure Body and precious Blood, for the healing of soul and body, and for the cleansing of my evil thoughts. For Thine is the Kingdom, and the power, and the glory, with the Father and the Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-9',
    title: 'Ninth prayer',
    subtitle: 'Of St John Chrysostom',
    blocks: passage(
      'I am not fit, O Master and Lord, that Thou shouldest come under the roof of my soul; but since Thou, as the Lover of mankind, desirest to live in me, I take courage and draw near. Thou biddest me open the doors that Thou alone hast made, and Thou wilt enter with that love for mankind which is Thy nature; Thou wilt enter, and give light to my darkened thought.',
      'I believe that Thou wilt do this; for Thou didst not drive away the harlot who came to Thee with tears, nor cast off the publican who repented, nor drive away the thief who acknowledged Thy Kingdom, nor leave the persecutor, when he repented, to remain what he had been. But all who came to Thee by repentance Thou hast placed in the company of Thy friends, O Thou Who alone art blessed always, now and unto endless ages. Amen.',
    ),
  },
  {
    id: 'prayer-10',
    title: 'Tenth prayer',
    subtitle: 'Of St John Chrysostom',
    blocks: passage(
      'O Lord Jesus Christ my God, loose, remit, cleanse and forgive me, Thy sinful, unprofitable and unworthy servant, the offences, the sins and the falls by which I have sinned against Thee from my youth even to this present day and hour, whether with understanding or without it, whether in words or deeds, in thoughts and intentions and undertakings, and with all my senses.',
      'And through the prayers of her who bore Thee without seed, the most pure and Ever-Virgin Mary, Thy Mother, my only hope that is not put to shame, my advocate and my salvation, count me worthy to partake without condemnation of Thy most pure, immortal, life-giving and dread Mysteries, for the remission of sins and for life eternal;',
      'For hallowing and enlightening, for strength, healing and health of soul and body; and for the consuming and utter destroying of my evil thoughts, imaginings and designs, and of the fantasies of the night that come from dark and evil spirits. For Thine is the Kingdom, and the power, and the glory, and the honour, and the worship, with the Father and Thy Holy Spirit, now and ever, and unto the ages of ages. Amen.',
    ),
  },
  {
    id: 'prayer-11',
    title: 'Eleventh prayer',
    subtitle: 'Of St John of Damascus',
    blocks: passage(
      'Before the doors of Thy temple I stand, and still I do not leave my grievous thoughts. But Thou, O Christ God, Who didst justify the publican, and show mercy to the woman of Canaan, and open the doors of paradise to the thief, open to me the depths of Thy love for mankind, and receive me as I come and touch Thee, like the harlot and like the woman with the flow of blood. For the one touched the hem of Thy robe and readily received healing; and the other held Thy most pure feet and bore away release from her sins.',
      'And I, wretched as I am, dare to receive Thy whole Body: let me not be burned, but receive me as Thou didst them, and give light to the senses of my soul, burning up the guilt of my sins, through the prayers of her who bore Thee without seed, and of the hosts of heaven; for blessed art Thou unto the ages of ages. Amen.',
    ),
  },
];
