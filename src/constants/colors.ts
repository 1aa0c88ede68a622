export const lightColors = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F3EFE8',
  primaryContainer: '#FBF1D2',
  rubricContainer: '#FBEAE5',
  successContainer: '#E6F2E8',
  divider: '#E7E2DB',
  primaryOutline: '#E5D5A6',
  onSurface: '#302A26',
  onSurfaceVariant: '#675F58',
  primary: '#82620A',
  /** Rubrics, great feasts and errors. */
  rubric: '#AB2B1D',
  success: '#2C6A44',
  /** Text on `primary` and `rubric`. */
  onPrimary: '#FFFFFF',
  /** Borders only: its contrast is too low for text. */
  outline: '#8C847B',
  onImage: '#FFFFFF',
  onImageAccent: '#FBE3A4',
  /** The colour that pictures fade into under text. */
  imageScrim: '#12161F',
  /** Chips drawn over `imageScrim`. */
  imageChip: '#3F434B',
  /** The edge colour of the lamp artwork. */
  lampBackground: '#21110C',
  backdrop: 'rgba(18, 14, 12, 0.55)',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const nightColors: Palette = {
  ...lightColors,
  background: '#1C1917',
  surface: '#292524',
  surfaceVariant: '#36312E',
  primaryContainer: '#40311A',
  rubricContainer: '#46231D',
  successContainer: '#1F3627',
  divider: '#423D3A',
  primaryOutline: '#63502A',
  onSurface: '#ECE6DE',
  onSurfaceVariant: '#B5ADA5',
  primary: '#E8B84A',
  rubric: '#F4907C',
  success: '#8FD0A4',
  onPrimary: '#1C1917',
};

/** Accent colours, each with the container colour that it is legible on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  rubric: { foreground: 'rubric', background: 'rubricContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  onImage: { foreground: 'onImage', background: 'imageChip' },
  primaryFilled: { foreground: 'onPrimary', background: 'primary' },
  rubricFilled: { foreground: 'onPrimary', background: 'rubric' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const NIGHT_IMAGE_OPACITY = 0.85;
