export const fontFamilies = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansBold: 'Inter_600SemiBold',
} as const;

/** Limits on the product of the app's and the system's font scales. */
export const maxTextScales = {
  reading: 3,
  interface: 2,
  title: 1.6,
  caption: 1.5,
  tab: 1.2,
} as const;

/** From this text scale, side-by-side controls stack. */
export const STACKED_LAYOUT_SCALE = 1.3;

export const RAISED_INITIAL_SCALE = 1.9;

export interface TextToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  maxScale?: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const { serif, serifItalic, serifBold, sans, sansBold } = fontFamilies;
const { reading, title, tab } = maxTextScales;

export const textTokens = {
  screenTitle: { fontFamily: serifBold, fontSize: 30, lineHeight: 38, maxScale: title },
  display: { fontFamily: serifBold, fontSize: 26, lineHeight: 32, maxScale: title },
  barTitle: { fontFamily: serifBold, fontSize: 20, lineHeight: 28, maxScale: title },
  itemTitle: { fontFamily: serifBold, fontSize: 18, lineHeight: 24 },
  prayer: { fontFamily: serif, fontSize: 20, lineHeight: 31, maxScale: reading },
  article: { fontFamily: serif, fontSize: 18, lineHeight: 28, maxScale: reading },
  rubric: { fontFamily: serifItalic, fontSize: 17, lineHeight: 25, maxScale: reading },
  serifBody: { fontFamily: serif, fontSize: 17, lineHeight: 24 },
  serifCaption: { fontFamily: serifItalic, fontSize: 15, lineHeight: 21 },
  name: { fontFamily: serifItalic, fontSize: 20, lineHeight: 28 },
  label: { fontFamily: sansBold, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: sansBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
  smallCaption: { fontFamily: sans, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: sansBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: sansBold, fontSize: 12, lineHeight: 16, maxScale: tab },
  eyebrow: {
    fontFamily: sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof textTokens;
